import { ApiError, type ErrorCode } from '../../http/errors.ts';
import type { JobRecord } from './queries.ts';

/** A condition of an action, with the error of a request that does not meet it. */
export interface Precondition<State> {
  isMet: (state: State) => boolean;
  code: ErrorCode;
  message: string;
}

/** Answers `allowedActions` and guards the write routes from one table, so they cannot disagree. */
export interface ActionPolicy<Action, State> {
  listAllowedActions(state: State): Action[];
  /** Throws the error of the first precondition that is not met. */
  assertAllowed(action: Action, state: State): void;
}

export interface JobState<Job extends JobRecord = JobRecord> {
  job: Job;
  viewerId: string;
  now: Date;
}

export function assertPrecondition<State>(precondition: Precondition<State>, state: State): void {
  if (!precondition.isMet(state)) throw new ApiError(precondition.code, precondition.message);
}

export function createActionPolicy<Action extends string, State>(
  preconditions: Record<Action, Precondition<State>[]>,
): ActionPolicy<Action, State> {
  const actions = Object.keys(preconditions) as Action[];
  return {
    listAllowedActions(state) {
      return actions.filter((action) => preconditions[action].every(({ isMet }) => isMet(state)));
    },
    assertAllowed(action, state) {
      for (const precondition of preconditions[action]) assertPrecondition(precondition, state);
    },
  };
}

export function isJobActive(job: JobRecord): boolean {
  return job.status === 'open' || job.status === 'filled';
}

export function hasJobStarted(job: { startsAt: Date }, now: Date): boolean {
  return job.startsAt <= now;
}

export const VIEWER_IS_EMPLOYER: Precondition<JobState> = {
  isMet: ({ job, viewerId }) => job.employerId === viewerId,
  code: 'forbidden',
  message: "the user must be the job's employer",
};

export const JOB_IS_ACTIVE: Precondition<JobState> = {
  isMet: ({ job }) => isJobActive(job),
  code: 'job_closed',
  message: "the job's status must be open or filled",
};

export const DATE_HAS_NOT_PASSED: Precondition<JobState> = {
  isMet: ({ job, now }) => now < job.expiresAt,
  code: 'job_date_passed',
  message: "the job's date must be today or later in its timeZone",
};

export const JOB_HAS_FREE_SLOT: Precondition<JobState> = {
  isMet: ({ job }) => job.status === 'open',
  code: 'job_filled',
  message: 'hiredCount must be below workersNeeded',
};
