import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { buildBoundingBoxFilter, buildDistanceKm } from '../../db/geo.ts';
import type { DB } from '../../db/schema.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import { listBookableDates } from '../jobs/rules/schedule.ts';
import { SUSPENDED_USER_IDS } from '../moderation/interactionQueries.ts';
import type { JobFilters, JobPin, JobSearch } from './schemas.ts';

// Exact distances from three centres would locate the address, so no search reads lat or lng.
const APPROXIMATE_POINT = { lat: 'jobs.approxLat', lng: 'jobs.approxLng' };

// In a group of one row, min() returns that row's value.
const ONLY_JOB_OF_PIN = sql<JobPin['job']>`CASE WHEN count(*) = 1 THEN json_build_object(
  'category', min(category),
  'payCents', min(pay_cents),
  'payType', min(pay_type),
  'currency', min(currency)
) END`;

/** Uncorrelated, so that PostgreSQL hashes it once instead of probing it for each job. */
function selectHiddenEmployerIds(viewerId: string): RawBuilder<string> {
  return sql`(
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}
    UNION ALL ${SUSPENDED_USER_IDS}
  )`;
}

/** Applies every filter but the exact radius. jobs_search_index and jobs_pin_index cover it. */
function selectMatchingJobs(
  db: Database,
  viewerId: string,
  filters: JobFilters,
  now: Date,
): SelectQueryBuilder<DB, 'jobs', object> {
  const { dateFrom, dateTo, category } = filters;
  const dates = listBookableDates(now).filter(
    (date) => (!dateFrom || date >= dateFrom) && (!dateTo || date <= dateTo),
  );
  const query = db
    .selectFrom('jobs')
    .where('jobs.status', '=', 'open')
    // Unlike BETWEEN, ANY descends the index once per date and then seeks by latitude.
    .where('jobs.date', '=', db.fn.any(sql.val(dates)))
    .where(buildBoundingBoxFilter(APPROXIMATE_POINT, filters, filters.radiusKm))
    .where('jobs.expiresAt', '>', now)
    .where('jobs.employerId', 'not in', selectHiddenEmployerIds(viewerId));
  return category ? query.where('jobs.category', 'in', category) : query;
}

/** Selects one page plus one row. The scan ends with the date that fills the page. */
export function findNearbyJobIds(
  db: Database,
  viewerId: string,
  search: JobSearch,
  now: Date,
): Promise<{ jobId: string; date: string; distanceKm: number }[]> {
  const { pinLat, pinLng, cursor } = search;
  let matches = selectMatchingJobs(db, viewerId, search, now)
    .select(['id as jobId', 'date', buildDistanceKm(APPROXIMATE_POINT, search).as('distanceKm')])
    .orderBy('date')
    // Without OFFSET, PostgreSQL inlines this subquery and computes distanceKm again for each use.
    .offset(0);
  if (pinLat !== undefined) matches = matches.where('approxLat', '=', pinLat);
  if (pinLng !== undefined) matches = matches.where('approxLng', '=', pinLng);
  // The scan starts at the cursor's date.
  if (cursor) matches = matches.where('date', '>=', cursor[0]);

  let page = db
    .selectFrom(matches.as('matches'))
    .selectAll()
    .where('distanceKm', '<=', search.radiusKm)
    .orderBy('date')
    .orderBy('distanceKm')
    .orderBy('jobId')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    page = page.where((eb) =>
      eb(eb.refTuple('date', 'distanceKm', 'jobId'), '>', eb.tuple(...cursor)),
    );
  }
  return page.execute();
}

export function findJobPins(
  db: Database,
  viewerId: string,
  filters: JobFilters,
  now: Date,
): Promise<JobPin[]> {
  const pins = selectMatchingJobs(db, viewerId, filters, now)
    .select([
      'approxLat as lat',
      'approxLng as lng',
      db.fn.countAll<number>().as('jobCount'),
      ONLY_JOB_OF_PIN.as('job'),
    ])
    // True of every open job, and required by jobs_pin_index.
    .whereRef('hiredCount', '<', 'workersNeeded')
    .groupBy(['approxLat', 'approxLng'])
    .orderBy('approxLat')
    .orderBy('approxLng');

  // Materialized, so that the radius is tested once for each pin and not for each job.
  return db
    .with(
      (cte) => cte('pins').materialized(),
      () => pins,
    )
    .selectFrom('pins')
    .selectAll()
    .where(buildDistanceKm({ lat: 'lat', lng: 'lng' }, filters), '<=', filters.radiusKm)
    .execute();
}
