import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { lockJob } from './lockQueries.ts';
import type { JobState } from './preconditions.ts';
import { findJob, type JobRow } from './queries.ts';

export function createJobNotFoundError(jobId: string): ApiError {
  return new ApiError('not_found', `job ${jobId} does not exist`);
}

export async function loadJobState(
  db: Database,
  viewerId: string,
  jobId: string,
  now: Date,
): Promise<JobState<JobRow>> {
  const job = await findJob(db, viewerId, jobId, now);
  if (!job) throw createJobNotFoundError(jobId);
  return { job, viewerId, now };
}

export async function lockJobState(
  transaction: Database,
  viewerId: string,
  jobId: string,
  now: Date,
): Promise<JobState<JobRow>> {
  // A statement that waits for a lock keeps its earlier snapshot, so a second one reads the state.
  await lockJob(transaction, jobId, now);
  return loadJobState(transaction, viewerId, jobId, now);
}
