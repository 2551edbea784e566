import { sql, type NotNull, type Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Ratings } from '../../db/schema.ts';
import { PAGE_SIZE, type TimestampCursor } from '../../http/pagination.ts';
import type { Role } from '../../http/schemas.ts';
import { buildCounterpartId, buildIsRatingPending } from '../applications/statusQueries.ts';
import { selectJobSummary } from '../jobs/queries/summaryQueries.ts';
import { selectUserSummary } from '../users/summaryQueries.ts';
import type { PendingRating, PendingRatingQuery, Review } from './schemas.ts';

export type RatingRow = Selectable<Ratings>;

interface RatingKey {
  jobId: string;
  raterId: string;
  rateeId: string;
}

/** The id of the job's application whose two parties are the rater and the ratee. */
export async function findRatedApplicationId(
  db: Database,
  { jobId, raterId, rateeId }: RatingKey,
): Promise<string | undefined> {
  const application = await db
    .selectFrom('applications')
    .select('id')
    .where((eb) =>
      eb.or([
        eb.and({ jobId, workerId: raterId, employerId: rateeId }),
        eb.and({ jobId, workerId: rateeId, employerId: raterId }),
      ]),
    )
    .executeTakeFirst();
  return application?.id;
}

export function findRating(db: Database, key: RatingKey): Promise<RatingRow | undefined> {
  return db
    .selectFrom('ratings')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

export function findPendingRatings(
  db: Database,
  viewerId: string,
  { jobId, cursor }: PendingRatingQuery,
  now: Date,
): Promise<(PendingRating & { applicationId: string })[]> {
  let page = db
    .selectFrom('applications')
    .select([
      'id',
      'jobId',
      'workerId',
      'ratingDeadline',
      buildCounterpartId(viewerId).as('rateeId'),
    ])
    .where(buildIsRatingPending(viewerId, now))
    .orderBy('ratingDeadline', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (jobId) page = page.where('jobId', '=', jobId);
  if (cursor) {
    page = page.where((eb) => eb(eb.refTuple('ratingDeadline', 'id'), '<', eb.tuple(...cursor)));
  }

  const raterRole = sql<Role>`CASE page.worker_id WHEN ${viewerId} THEN 'worker' ELSE 'employer' END`;
  return db
    .selectFrom(page.as('page'))
    .select([
      'page.id as applicationId',
      'page.ratingDeadline as deadline',
      selectJobSummary('page.jobId').as('job'),
      selectUserSummary('page.rateeId').as('ratee'),
      raterRole.as('raterRole'),
    ])
    .orderBy('page.ratingDeadline', 'desc')
    .orderBy('page.id', 'desc')
    .$narrowType<{ deadline: NotNull }>()
    .execute();
}

export function findReviews(
  db: Database,
  viewerId: string,
  rateeId: string,
  cursor: TimestampCursor,
): Promise<(Review & { publishedAt: Date })[]> {
  let query = db
    .selectFrom('ratings')
    .innerJoin('jobs', 'jobs.id', 'ratings.jobId')
    .innerJoin('users as ratee', 'ratee.id', 'ratings.rateeId')
    .select([
      'ratings.id',
      'ratings.stars',
      'ratings.comment',
      'ratings.wasPaidAsAgreed',
      'ratings.publishedAt',
      'jobs.category',
      sql<string>`to_char(jobs.date, 'YYYY-MM')`.as('month'),
      selectUserSummary('ratings.raterId').as('rater'),
      sql<boolean>`ratings.rater_id = ${viewerId}`.as('isOwn'),
    ])
    .where('ratings.rateeId', '=', rateeId)
    .where('ratee.deletedAt', 'is', null)
    .where('ratee.suspendedAt', 'is', null)
    .where('ratings.publishedAt', 'is not', null)
    .orderBy('ratings.publishedAt', 'desc')
    .orderBy('ratings.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .$narrowType<{ publishedAt: NotNull }>();
  if (cursor) {
    query = query.where((eb) =>
      eb(eb.refTuple('ratings.publishedAt', 'ratings.id'), '<', eb.tuple(...cursor)),
    );
  }
  return query.execute();
}
