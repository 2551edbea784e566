import type { AppContext } from '../../context.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import { attachJobs } from '../jobs/response.ts';
import type { Job } from '../jobs/schemas.ts';
import { findJobPins, findNearbyJobIds } from './queries.ts';
import type { JobFilters, JobPin, JobSearch } from './schemas.ts';

export async function searchJobs(
  { db, preparedDb, clock }: AppContext,
  viewerId: string,
  search: JobSearch,
): Promise<Page<Job>> {
  const now = clock.now();
  // Not prepared: a plan that ignores the centre reads every date of a dense area.
  const matches = await findNearbyJobIds(db, viewerId, search, now);
  return buildPage(
    await attachJobs(preparedDb, viewerId, matches, now),
    (match) => [match.date, match.distanceKm, match.jobId],
    (match) => match.job,
  );
}

export async function listJobPins(
  { db, clock }: AppContext,
  viewerId: string,
  filters: JobFilters,
): Promise<Page<JobPin>> {
  // The radius bounds the number of rounded points, so one page holds them all.
  return { items: await findJobPins(db, viewerId, filters, clock.now()), nextCursor: null };
}
