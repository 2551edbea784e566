import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { buildDistanceKm, type Point } from '../../db/geo.ts';
import { buildIdFilter } from '../../db/idFilter.ts';
import type { DB } from '../../db/schema.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import { buildHasApplied } from '../applications/queries.ts';
import type { JobRecord } from '../jobs/queries/recordQueries.ts';
import { findDirectoryWorkers } from '../users/directoryQueries.ts';
import type { DirectoryWorker } from '../users/schemas.ts';
import { selectUserSummary } from '../users/summaryQueries.ts';
import { buildIsInvitable, buildIsInvited } from './queries.ts';
import type { CandidateSortKey } from './schemas.ts';

const DIRECTORY_RADIUS_KM = 50;

export interface CandidateRow {
  worker: DirectoryWorker;
  sortKey: CandidateSortKey;
}

function getJobPoint(job: JobRecord): Point {
  return { lat: job.approxLat, lng: job.approxLng };
}

function selectEarlierHires(
  db: Database,
  job: JobRecord,
): SelectQueryBuilder<DB, 'applications', { workerId: string }> {
  return db
    .selectFrom('applications')
    .select('workerId')
    .where('employerId', '=', job.employerId)
    .where('status', '=', 'hired')
    .where('jobId', '<>', job.id);
}

/** Workers whom the job's employer hired for another job, the latest hire first. */
export async function findEarlierHires(
  db: Database,
  job: JobRecord,
  cursor?: [lastHiredAt: Date, workerId: string],
): Promise<CandidateRow[]> {
  let hires = selectEarlierHires(db, job)
    .select(sql<Date>`max(hired_at)`.as('lastHiredAt'))
    .groupBy('workerId')
    // Sorted before the joins, so that they stop after one page.
    .orderBy('lastHiredAt', 'desc')
    .orderBy('workerId', 'desc');
  if (cursor) {
    hires = hires.having(sql<boolean>`(max(hired_at), worker_id) < (${sql.join(cursor)})`);
  }

  const rows = await db
    .selectFrom(hires.as('hires'))
    .innerJoin('users', 'users.id', 'hires.workerId')
    .innerJoin('places', 'places.id', 'users.homePlaceId')
    .select([
      selectUserSummary('users.id').as('summary'),
      'hires.lastHiredAt',
      'users.skills',
      'users.yearsExperience',
      'users.languages',
      'places.label as homeLabel',
      buildDistanceKm({ lat: 'places.lat', lng: 'places.lng' }, getJobPoint(job)).as('distanceKm'),
    ])
    .where(buildIsInvitable(job.employerId))
    .orderBy('hires.lastHiredAt', 'desc')
    .orderBy('hires.workerId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return rows.map(({ summary, lastHiredAt, distanceKm, ...profile }) => ({
    worker: { ...summary, ...profile, distanceKm: Math.round(distanceKm) },
    sortKey: ['hired_before', lastHiredAt, summary.id],
  }));
}

/** Directory workers other than the earlier hires, nearest to the job first. */
export async function findNearbyCandidates(
  db: Database,
  job: JobRecord,
  cursor?: [distanceKm: number, workerId: string],
): Promise<CandidateRow[]> {
  const rows = await findDirectoryWorkers(db, {
    viewerId: job.employerId,
    centre: getJobPoint(job),
    radiusKm: DIRECTORY_RADIUS_KM,
    filter: sql<boolean>`users.id NOT IN ${selectEarlierHires(db, job)}`,
    cursor,
  });
  return rows.map(({ worker, exactDistanceKm }) => ({
    worker,
    sortKey: ['nearby', exactDistanceKm, worker.id],
  }));
}

export function findCandidateFlags(
  db: Database,
  jobId: string,
  workerIds: string[],
): Promise<{ id: string; isInvited: boolean; hasApplied: boolean }[]> {
  return db
    .selectFrom('users')
    .select([
      'id',
      buildIsInvited(jobId, sql.ref('users.id')).as('isInvited'),
      buildHasApplied(jobId, sql.ref('users.id')).as('hasApplied'),
    ])
    .where(buildIdFilter('id', workerIds))
    .execute();
}
