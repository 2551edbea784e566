import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { buildDistanceKm, buildRadiusFilter, type Point } from '../../db/geo.ts';
import { radiusKmSchema, type Category } from '../../http/schemas.ts';
import { buildCurrentStatus } from '../jobs/queries/statusQueries.ts';
import { buildCanInteract } from '../moderation/interactionQueries.ts';

const HOME_COLUMNS = { lat: 'users.homeLat', lng: 'users.homeLng' };
const MAX_RADIUS_KM = Math.max(...radiusKmSchema.values);

/** The point is the approximate one, so that an alert says no more than the job list does. */
interface OpenJob extends Point {
  employerId: string;
  category: Category;
}

export function findOpenJob(db: Database, jobId: string, now: Date): Promise<OpenJob | undefined> {
  return db
    .selectFrom('jobs')
    .select(['employerId', 'category', 'approxLat as lat', 'approxLng as lng'])
    .where('id', '=', jobId)
    .where(buildCurrentStatus(now), '=', 'open')
    .executeTakeFirst();
}

export async function findSubscriberIds(db: Database, job: OpenJob): Promise<string[]> {
  const subscribers = await db
    .selectFrom('users')
    .select('id')
    // The index serves the largest radius; each subscriber's own radius then narrows the result.
    .where(buildRadiusFilter(HOME_COLUMNS, job, MAX_RADIUS_KM))
    .where('alertRadiusKm', 'is not', null)
    .where('alertRadiusKm', '>=', buildDistanceKm(HOME_COLUMNS, job))
    .where(sql<boolean>`(alert_categories = '{}' OR ${job.category} = ANY (alert_categories))`)
    .where('id', '<>', job.employerId)
    .where(buildCanInteract(job.employerId, sql.ref('users.id')))
    .execute();
  return subscribers.map(({ id }) => id);
}

interface AlertHistory {
  userId: string;
  alertCount: number;
  /** The user has a notification of any kind about the job, such as an invitation. */
  isNotifiedOfJob: boolean;
}

export function findAlertHistories(
  db: Database,
  userIds: string[],
  jobId: string,
  since: Date,
): Promise<AlertHistory[]> {
  const alertCount = sql<number>`(
    SELECT count(*) FROM notifications
    WHERE user_id = users.id AND kind = 'job_alert' AND created_at > ${since}
  )`;
  const isNotifiedOfJob = sql<boolean>`EXISTS (
    SELECT FROM notifications WHERE user_id = users.id AND job_id = ${jobId}
  )`;
  return db
    .selectFrom('users')
    .select(['id as userId', alertCount.as('alertCount'), isNotifiedOfJob.as('isNotifiedOfJob')])
    .where('id', 'in', userIds)
    .execute();
}
