import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { buildIdFilter } from '../../db/idFilter.ts';
import type { Ratings } from '../../db/schema.ts';
import type { RatingRow } from './queries.ts';

export function insertRating(db: Database, rating: Insertable<Ratings>): Promise<RatingRow> {
  return db.insertInto('ratings').values(rating).returningAll().executeTakeFirstOrThrow();
}

/** True for an unpublished row of `ratings` once both sides have rated or the window ends. */
function buildIsDueForPublication(now: Date): RawBuilder<boolean> {
  return sql`(ratings.published_at IS NULL AND (
    EXISTS (
      SELECT FROM ratings AS reply
      WHERE reply.job_id = ratings.job_id
        AND reply.rater_id = ratings.ratee_id
        AND reply.ratee_id = ratings.rater_id
    )
    OR ${now} >= (
      SELECT rating_deadline FROM applications
      WHERE job_id = ratings.job_id AND worker_id IN (ratings.rater_id, ratings.ratee_id)
    )
  ))`;
}

export function buildHasDueRatings(now: Date): RawBuilder<boolean> {
  return sql`jobs.id IN (SELECT job_id FROM ratings WHERE ${buildIsDueForPublication(now)})`;
}

export function publishDueRatings(db: Database, jobIds: string[], now: Date): Promise<RatingRow[]> {
  return db
    .updateTable('ratings')
    .set({ publishedAt: now })
    .where(buildIdFilter('jobId', jobIds))
    .where(buildIsDueForPublication(now))
    .returningAll()
    .execute();
}

export async function addToRatingTotals(db: Database, rating: RatingRow): Promise<void> {
  await db
    .updateTable('users')
    .set((eb) => ({
      ratingCount: eb('ratingCount', '+', 1),
      ratingSum: eb('ratingSum', '+', rating.stars),
    }))
    .where('id', '=', rating.rateeId)
    .execute();
}

/** Adds the wasPaidAsAgreed answers of `ratings` to the tallies of their ratees. */
export async function addToPayTallies(db: Database, ratings: RatingRow[]): Promise<void> {
  const ratingIds = ratings.filter((rating) => rating.wasPaidAsAgreed !== null).map(({ id }) => id);
  if (ratingIds.length === 0) return;
  await sql`
    UPDATE users SET
      pay_answer_count = pay_answer_count + answers.total_count,
      paid_as_agreed_count = paid_as_agreed_count + answers.paid_count
    FROM (
      SELECT ratee_id, count(*) AS total_count, count(*) FILTER (WHERE was_paid_as_agreed) AS paid_count
      FROM ratings
      WHERE ${buildIdFilter('id', ratingIds)}
      GROUP BY ratee_id
    ) AS answers
    WHERE users.id = answers.ratee_id
  `.execute(db);
}
