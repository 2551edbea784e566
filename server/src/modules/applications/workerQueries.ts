import { sql, type AliasedSelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { applicationGroupSchema, type ApplicationGroup } from './schemas.ts';
import { buildApplicationGroup } from './statusQueries.ts';
import type { WorkerApplicationQuery } from './workerSchemas.ts';

// An item is an application and a whole job, so 20 of them would exceed 4 KB gzipped.
export const APPLICATION_PAGE_SIZE = 12;

interface GroupedApplication {
  jobId: string;
  startsAt: Date;
  applicationGroup: ApplicationGroup;
}

interface AppliedJobRow {
  jobId: string;
  applicationGroup: ApplicationGroup;
  groupIndex: number;
  sortValue: number;
}

const GROUP_INDEX = sql<number>`array_position(
  ${applicationGroupSchema.options}::text[], application_group
)`;

// Negating the start time of past work lets one ascending cursor serve both directions.
const SORT_VALUE = sql<number>`(
  date_part('epoch', starts_at)
  * CASE WHEN application_group IN ('hired', 'waiting') THEN 1 ELSE -1 END
)`;

function selectGroupedApplications(
  db: Database,
  workerId: string,
  now: Date,
): AliasedSelectQueryBuilder<GroupedApplication, 'grouped'> {
  return db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .select([
      'applications.jobId',
      'jobs.startsAt',
      buildApplicationGroup(now).as('applicationGroup'),
    ])
    .where('applications.workerId', '=', workerId)
    .as('grouped');
}

/** Selects one page plus one row. */
export function findAppliedJobIds(
  db: Database,
  workerId: string,
  { group, cursor }: WorkerApplicationQuery,
  now: Date,
): Promise<AppliedJobRow[]> {
  let page = db
    .selectFrom(selectGroupedApplications(db, workerId, now))
    .select(['jobId', 'applicationGroup', GROUP_INDEX.as('groupIndex'), SORT_VALUE.as('sortValue')])
    .orderBy('groupIndex')
    .orderBy('sortValue')
    .orderBy('jobId')
    .limit(APPLICATION_PAGE_SIZE + 1);
  if (group) page = page.where('applicationGroup', '=', group);
  if (cursor) {
    page = page.where(
      sql<boolean>`(${GROUP_INDEX}, ${SORT_VALUE}, job_id) > (${sql.join(cursor)})`,
    );
  }
  return page.execute();
}

export async function countApplicationsByGroup(
  db: Database,
  workerId: string,
  now: Date,
): Promise<Record<ApplicationGroup, number>> {
  const rows = await db
    .selectFrom(selectGroupedApplications(db, workerId, now))
    .select(['applicationGroup', db.fn.countAll<number>().as('applicationCount')])
    .groupBy('applicationGroup')
    .execute();

  const counts = { hired: 0, waiting: 0, done: 0, closed: 0 };
  for (const row of rows) counts[row.applicationGroup] = row.applicationCount;
  return counts;
}
