import type { Policy, Precondition } from '../../../http/policy.ts';
import type { JobRecord } from '../queries/recordQueries.ts';
import type { JobView } from '../queries/viewQueries.ts';
import type { JobAction } from '../schemas.ts';
import { getLocalDate, hasJobStarted } from './schedule.ts';

/** What a rule reads. Most need only the job's own columns, and the others its JobView. */
export interface JobState<Job extends JobRecord = JobRecord> {
  job: Job;
  viewerId: string;
  now: Date;
}

type RecordPrecondition = Precondition<JobState>;
type ViewPrecondition = Precondition<JobState<JobView>>;

export function isJobActive(job: JobRecord): boolean {
  return job.status === 'open' || job.status === 'filled';
}

export const VIEWER_IS_EMPLOYER: RecordPrecondition = {
  isMet: ({ job, viewerId }) => job.employerId === viewerId,
  code: 'forbidden',
  message: "the user must be the job's employer",
};

export const JOB_IS_ACTIVE: RecordPrecondition = {
  isMet: ({ job }) => isJobActive(job),
  code: 'job_closed',
  message: "the job's status must be open or filled",
};

export const DATE_HAS_NOT_PASSED: RecordPrecondition = {
  isMet: ({ job, now }) => now < job.expiresAt,
  code: 'job_date_passed',
  message: "the job's date must be today or later in its timeZone",
};

export const JOB_HAS_FREE_SLOT: RecordPrecondition = {
  isMet: ({ job }) => job.status === 'open',
  code: 'job_filled',
  message: 'hiredCount must be below workersNeeded',
};

const VIEWER_IS_NOT_EMPLOYER: RecordPrecondition = {
  isMet: ({ job, viewerId }) => job.employerId !== viewerId,
  code: 'own_job',
  message: "the user must not be the job's employer",
};

const EMPLOYER_IS_AVAILABLE: ViewPrecondition = {
  isMet: ({ job }) => job.canInteract,
  code: 'user_unavailable',
  message: 'the employer must not be blocked, suspended or deleted',
};

const VIEWER_HAS_NOT_APPLIED: ViewPrecondition = {
  isMet: ({ job }) => job.application === null || job.application.status === 'withdrawn',
  code: 'application_status_conflict',
  message: "the user's application must be absent or withdrawn",
};

const TERMS_ARE_NOT_FINAL: ViewPrecondition = {
  // A hire that was ended after work began is in the worker's record, so it also fixes the terms.
  isMet: ({ job, now }) =>
    !job.employerDetails?.hasFinishedHire && !(job.hiredCount > 0 && hasJobStarted(job, now)),
  code: 'job_started',
  message: 'a job with a hire cannot be edited after its start',
};

const DATE_HAS_BEGUN: RecordPrecondition = {
  isMet: ({ job, now }) => getLocalDate(now, job.timeZone) >= job.date,
  code: 'job_not_due',
  message: "the job's date must be today or earlier in its timeZone",
};

const JOB_HAS_HIRE: RecordPrecondition = {
  isMet: ({ job }) => job.hiredCount > 0,
  code: 'job_has_no_hire',
  message: 'hiredCount must be at least 1',
};

const VIEWER_HAS_PENDING_RATING: ViewPrecondition = {
  isMet: ({ job }) =>
    job.employerDetails?.hasPendingRating ?? job.application?.isRatingPending ?? false,
  code: 'rating_window_closed',
  message: 'the user must have an open rating window on the job',
};

const JOB_IS_REPEATABLE: RecordPrecondition = {
  isMet: ({ job }) => !isJobActive(job) && job.cancelReason !== 'removed',
  code: 'forbidden',
  message: 'the job must be done or cancelled, and not removed by an operator',
};

export const JOB_POLICY = {
  apply: [
    VIEWER_IS_NOT_EMPLOYER,
    VIEWER_HAS_NOT_APPLIED,
    DATE_HAS_NOT_PASSED,
    JOB_IS_ACTIVE,
    EMPLOYER_IS_AVAILABLE,
    JOB_HAS_FREE_SLOT,
  ],
  edit: [VIEWER_IS_EMPLOYER, JOB_IS_ACTIVE, TERMS_ARE_NOT_FINAL],
  cancel: [VIEWER_IS_EMPLOYER, JOB_IS_ACTIVE],
  view_applicants: [VIEWER_IS_EMPLOYER],
  invite: [VIEWER_IS_EMPLOYER, DATE_HAS_NOT_PASSED, JOB_IS_ACTIVE, JOB_HAS_FREE_SLOT],
  mark_done: [VIEWER_IS_EMPLOYER, JOB_IS_ACTIVE, JOB_HAS_HIRE, DATE_HAS_BEGUN],
  rate: [VIEWER_HAS_PENDING_RATING],
  repost: [VIEWER_IS_EMPLOYER, JOB_IS_REPEATABLE],
} satisfies Policy<JobAction, JobState<JobView>>;
