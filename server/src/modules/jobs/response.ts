import type { Database } from '../../db/database.ts';
import { listAllowedActions } from '../../http/policy.ts';
import { buildApplication } from '../applications/response.ts';
import { findJobViews, type JobView } from './queries/viewQueries.ts';
import { JOB_POLICY, type JobState } from './rules/policy.ts';
import { getPrivateFields } from './rules/privacy.ts';
import type { Job } from './schemas.ts';

/** The route's response schema removes the view's internal fields. */
export function buildJob(state: JobState<JobView>): Job {
  const { job, viewerId } = state;
  const { address, lat, lng, arrivalNotes, counterpartPhone } = getPrivateFields(
    job,
    job.application,
    viewerId,
  );
  return {
    ...job,
    ...job.employerDetails,
    address,
    lat,
    lng,
    arrivalNotes,
    employerPhone: counterpartPhone,
    hasExactLocation: job.lat !== null,
    allowedActions: listAllowedActions(JOB_POLICY, state),
    application: job.application && buildApplication({ ...state, application: job.application }),
  };
}

/** Adds its job to each row of a list whose own statement selects only ids and sort keys. */
export async function attachJobs<Row extends { jobId: string }>(
  preparedDb: Database,
  viewerId: string,
  rows: Row[],
  now: Date,
): Promise<(Row & { job: Job })[]> {
  if (rows.length === 0) return [];
  const jobIds = rows.map((row) => row.jobId);
  const jobs = await findJobViews(preparedDb, viewerId, jobIds, now);
  const jobById = new Map(jobs.map((job) => [job.id, job]));
  return rows.map((row) => {
    const job = jobById.get(row.jobId);
    if (!job) throw new Error(`job ${row.jobId} was listed but does not exist`);
    return { ...row, job: buildJob({ job, viewerId, now }) };
  });
}
