import { buildApplication } from '../applications/response.ts';
import { jobPolicy } from './policy.ts';
import type { JobState } from './preconditions.ts';
import { getPrivateFields } from './privacy.ts';
import type { JobRow } from './queries.ts';
import type { Job } from './schemas.ts';

/** The route's response schema removes the row's internal columns. */
export function buildJob(state: JobState<JobRow>): Job {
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
    allowedActions: jobPolicy.listAllowedActions(state),
    application: job.application && buildApplication({ ...state, application: job.application }),
  };
}
