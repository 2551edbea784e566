import type { Database } from '../../db/database.ts';
import { notifyOfEndedHires, notifyOfWithdrawals } from '../applications/notificationService.ts';
import { endHires, eraseApplicationNotes } from '../applications/writeQueries.ts';
import { deleteWorkerInvitations } from '../invitations/queries.ts';
import { cancelJobs, withdrawFromJobs } from './lifecycleService.ts';
import {
  acquireUserLocks,
  lockJob,
  lockJobsBetweenUsers,
  lockJobsOfUser,
} from './queries/lockQueries.ts';
import type { JobRecord } from './queries/recordQueries.ts';
import { eraseJobLocations, eraseJobText, updateStaffing } from './queries/writeQueries.ts';
import { isJobActive } from './rules/policy.ts';
import { hasJobStarted } from './rules/schedule.ts';
import { createJobNotFoundError } from './state.ts';

// What a block, a suspension, an account deletion and a removal do to jobs and applications.
// Each exported function takes its own locks, so it must come first in the caller's transaction.

function isJobUpcoming(job: JobRecord, now: Date): boolean {
  return isJobActive(job) && !hasJobStarted(job, now);
}

function getUpcomingJobIds(jobs: JobRecord[], now: Date): string[] {
  return jobs.filter((job) => isJobUpcoming(job, now)).map((job) => job.id);
}

/** The blocked user is told only of an ended hire, since they would otherwise count on it. */
export async function endApplicationsBetween(
  transaction: Database,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<void> {
  const userIds = [blockerId, blockedId];
  await acquireUserLocks(transaction, userIds);
  const jobs = await lockJobsBetweenUsers(transaction, userIds, now);

  const applications = await withdrawFromJobs(
    transaction,
    getUpcomingJobIds(jobs, now),
    userIds,
    now,
  );
  const hires = applications.filter((application) => application.wasHired);
  await notifyOfEndedHires(transaction, hires, blockerId, now);
}

/** For a suspension: nobody may be left expecting to meet the user. */
export async function endUpcomingHires(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await acquireUserLocks(transaction, [userId]);
  const jobs = await lockJobsOfUser(transaction, userId, now);

  const hires = await endHires(transaction, getUpcomingJobIds(jobs, now), userId);
  const jobIds = hires.map((hire) => hire.jobId);
  await updateStaffing(transaction, jobIds, now);
  await notifyOfEndedHires(transaction, hires, userId, now);
}

export async function closeUserJobsAndApplications(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await acquireUserLocks(transaction, [userId]);
  const jobs = await lockJobsOfUser(transaction, userId, now);

  const cancelledJobIds = jobs
    .filter(
      (job) => job.employerId === userId && (job.status === 'open' || isJobUpcoming(job, now)),
    )
    .map((job) => job.id);
  await cancelJobs(transaction, cancelledJobIds, 'account_deleted', now);

  const applications = await withdrawFromJobs(
    transaction,
    getUpcomingJobIds(jobs, now),
    [userId],
    now,
  );
  await notifyOfWithdrawals(transaction, applications, now);

  await eraseJobLocations(transaction, userId);
  await eraseApplicationNotes(transaction, userId);
  await deleteWorkerInvitations(transaction, userId);
}

/** Erases a job's text for an operator. A done job stays done, for its workers' records. */
export async function removeJob(transaction: Database, jobId: string, now: Date): Promise<void> {
  const job = await lockJob(transaction, jobId, now);
  if (!job) throw createJobNotFoundError(jobId);

  await eraseJobText(transaction, jobId, now);
  if (isJobActive(job)) await cancelJobs(transaction, [jobId], 'removed', now);
}
