import type { Database } from '../../db/database.ts';
import type { CancelReason } from '../../db/schema.ts';
import { notifyWorkers, requestRatingsFromWorkers } from '../applications/notificationService.ts';
import { findParties } from '../applications/queries.ts';
import {
  openRatingWindows,
  withdrawApplications,
  type FinishedHire,
  type WithdrawnApplication,
} from '../applications/writeQueries.ts';
import { lockUserRows } from './queries/lockQueries.ts';
import { closeJobs, incrementJobsCompleted, updateStaffing } from './queries/writeQueries.ts';

// The caller has locked the jobs, and has checked that each is open or filled.

export async function cancelJobs(
  transaction: Database,
  jobIds: string[],
  cancelReason: CancelReason,
  now: Date,
): Promise<void> {
  if (jobIds.length === 0) return;
  await closeJobs(transaction, jobIds, { status: 'cancelled', cancelReason }, now);
  const applications = await findParties(transaction, jobIds, ['applied', 'hired']);
  await notifyWorkers(transaction, 'job_cancelled', applications, now);

  const endedHires = await openRatingWindows(transaction, jobIds, 'hires_in_progress', now);
  await requestRatingsFromWorkers(transaction, endedHires, now);
}

/** Returns the hires of the jobs. */
export async function completeJobs(
  transaction: Database,
  jobIds: string[],
  now: Date,
): Promise<FinishedHire[]> {
  const jobs = await closeJobs(transaction, jobIds, { status: 'done' }, now);
  const hires = await openRatingWindows(transaction, jobIds, 'all_hires', now);
  await requestRatingsFromWorkers(transaction, hires, now);

  const userIds = [...jobs.map((job) => job.employerId), ...hires.map((hire) => hire.workerId)];
  await lockUserRows(transaction, userIds);
  await incrementJobsCompleted(transaction, userIds);
  return hires;
}

async function releaseSlots(transaction: Database, jobIds: string[], now: Date): Promise<void> {
  if (jobIds.length === 0) return;
  const jobs = await updateStaffing(transaction, jobIds, now);

  // A job that had started when its employer's account was deleted must not return to the list.
  const orphanedJobIds = jobs
    .filter((job) => job.status === 'open' && job.isEmployerDeleted)
    .map((job) => job.id);
  await cancelJobs(transaction, orphanedJobIds, 'account_deleted', now);
}

/** Withdraws the workers' applications to the jobs, and frees the slots of those who were hired. */
export async function withdrawFromJobs(
  transaction: Database,
  jobIds: string[],
  workerIds: string[],
  now: Date,
): Promise<WithdrawnApplication[]> {
  const applications = await withdrawApplications(transaction, jobIds, workerIds);
  const hireJobIds = applications.filter(({ wasHired }) => wasHired).map(({ jobId }) => jobId);
  await releaseSlots(transaction, hireJobIds, now);
  return applications;
}
