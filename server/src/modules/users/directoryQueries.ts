import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';
import { buildDistanceKm, buildRadiusFilter, type Point } from '../../db/geo.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import type { Category } from '../../http/schemas.ts';
import { buildBlockExists } from '../moderation/blockQueries.ts';
import type { DirectoryWorker } from './schemas.ts';
import { selectUserSummary } from './summaryQueries.ts';

const PLACE_POINT = { lat: 'places.lat', lng: 'places.lng' };
const MIN_UUID = '00000000-0000-0000-0000-000000000000';

interface DirectorySearch {
  viewerId: string;
  centre: Point;
  radiusKm: number;
  /** Matches workers who have any of these skills. */
  skills?: Category[];
  /** A further condition on the `users` table. */
  filter?: Expression<SqlBool>;
  cursor?: [exactDistanceKm: number, userId: string];
}

interface DirectoryRow {
  worker: DirectoryWorker;
  exactDistanceKm: number;
}

/** The ids of the first matching workers of the place in the enclosing statement's `homes`. */
function selectResidentIds(
  { viewerId, skills, filter }: DirectorySearch,
  afterUserId: Expression<string>,
): RawBuilder<{ id: string }> {
  // One scan for each skill, since each has its own partial index.
  const skillFilters = skills?.map((skill) => sql`${skill} = ANY (users.skills)`) ?? [sql`true`];
  const scans = skillFilters.map(
    (skillFilter) => sql`(
      SELECT users.id FROM users
      WHERE users.home_place_id = homes.id AND users.id > ${afterUserId}
        AND users.is_listed_in_directory AND 'worker' = ANY (users.roles)
        AND users.suspended_at IS NULL AND ${skillFilter}
        AND users.id <> ${viewerId}
        AND NOT ${buildBlockExists(viewerId, sql.ref('users.id'))}
        AND (${filter ?? sql`true`})
      ORDER BY users.id
      LIMIT ${PAGE_SIZE + 1}
    )`,
  );
  return sql`(${sql.join(scans, sql` UNION `)})`;
}

/**
 * Selects one page plus one row, by distance and id. A home is a gazetteer place, so the query
 * visits the places in range, nearest first, and stops once the page is full. It never sorts all
 * the workers in range.
 */
export async function findDirectoryWorkers(
  db: Database,
  search: DirectorySearch,
): Promise<DirectoryRow[]> {
  const [cursorDistanceKm, cursorUserId] = search.cursor ?? [0, MIN_UUID];
  const distanceKm = buildDistanceKm(PLACE_POINT, search.centre);
  const homes = db
    .selectFrom('places')
    .select(['id', 'label', distanceKm.as('distanceKm')])
    .where(buildRadiusFilter(PLACE_POINT, search.centre, search.radiusKm))
    .where(distanceKm, '>=', cursorDistanceKm)
    .orderBy('distanceKm');
  const afterUserId = sql<string>`
    CASE WHEN homes.distance_km = ${cursorDistanceKm} THEN ${cursorUserId}::uuid ELSE ${MIN_UUID} END
  `;

  const page = db
    .selectFrom(homes.as('homes'))
    .crossJoinLateral(selectResidentIds(search, afterUserId).as('residents'))
    .select(['residents.id', 'homes.label', 'homes.distanceKm'])
    // homes is already in this order, so the scan stops at the place that fills the page. Ordering
    // by id here too would make PostgreSQL read every place and sort.
    .orderBy('homes.distanceKm')
    .fetch(PAGE_SIZE + 1, 'with ties');

  const rows = await db
    .selectFrom(page.as('page'))
    .innerJoin('users', 'users.id', 'page.id')
    .select([
      selectUserSummary('page.id').as('summary'),
      'users.skills',
      'users.yearsExperience',
      'users.languages',
      'page.label as homeLabel',
      'page.distanceKm as exactDistanceKm',
    ])
    .orderBy('page.distanceKm')
    .orderBy('page.id')
    .limit(PAGE_SIZE + 1)
    .execute();
  return rows.map(({ summary, exactDistanceKm, ...fields }) => ({
    worker: { ...summary, ...fields, distanceKm: Math.round(exactDistanceKm) },
    exactDistanceKm,
  }));
}
