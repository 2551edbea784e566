import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { lockJob } from './queries/lockQueries.ts';
import { findJobRecord } from './queries/recordQueries.ts';
import { findJobViews, type JobView } from './queries/viewQueries.ts';
import type { JobState } from './rules/policy.ts';

export function createJobNotFoundError(jobId: string): ApiError {
  return new ApiError('not_found', `job ${jobId} does not exist`);
}

export async function loadJobState(
  db: Database,
  viewerId: string,
  jobId: string,
  now: Date,
): Promise<JobState> {
  const job = await findJobRecord(db, jobId, now);
  if (!job) throw createJobNotFoundError(jobId);
  return { job, viewerId, now };
}

export async function lockJobState(
  transaction: Database,
  viewerId: string,
  jobId: string,
  now: Date,
): Promise<JobState> {
  const job = await lockJob(transaction, jobId, now);
  if (!job) throw createJobNotFoundError(jobId);
  return { job, viewerId, now };
}

export async function loadJobViewState(
  preparedDb: Database,
  viewerId: string,
  jobId: string,
  now: Date,
): Promise<JobState<JobView>> {
  const [job] = await findJobViews(preparedDb, viewerId, [jobId], now);
  if (!job) throw createJobNotFoundError(jobId);
  return { job, viewerId, now };
}
