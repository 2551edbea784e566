import type { Job } from '../src/lib/api/models';
import { buildJob, buildPlace } from './builders';

/** Builds an open job as its employer receives it. */
export function buildEmployerJob(overrides: Partial<Job> = {}): Job {
  return buildJob({
    allowedActions: ['edit', 'cancel', 'view_applicants', 'invite'],
    place: buildPlace({ id: 'logan-square', label: 'Logan Square, IL', lat: 41.92, lng: -87.7 }),
    address: '2500 N Kedzie Blvd',
    lat: 41.9265,
    lng: -87.7074,
    applicantCount: 0,
    newApplicantCount: 0,
    confirmedCount: 0,
    ...overrides,
  });
}
