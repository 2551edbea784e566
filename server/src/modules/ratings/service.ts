import type { AppContext } from '../../context.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { buildPage, type Page, type TimestampCursor } from '../../http/pagination.ts';
import { assertPreconditions } from '../../http/policy.ts';
import { APPLICATION_POLICY } from '../applications/policy.ts';
import { lockApplicationState } from '../applications/state.ts';
import { lockUserRows, processJobsInBatches } from '../jobs/queries/lockQueries.ts';
import { findPendingRatings, findRatedApplicationId, findRating, findReviews } from './queries.ts';
import type { PendingRating, PendingRatingQuery, Rating, RatingInput, Review } from './schemas.ts';
import {
  addToPayTallies,
  addToRatingTotals,
  buildHasDueRatings,
  insertRating,
  publishDueRatings,
} from './writeQueries.ts';

export function createRating(
  { preparedDb, clock }: AppContext,
  raterId: string,
  jobId: string,
  input: RatingInput,
): Promise<Rating> {
  const now = clock.now();
  const key = { jobId, raterId, rateeId: input.rateeId };

  return preparedDb.transaction().execute(async (transaction) => {
    const applicationId = await findRatedApplicationId(transaction, key);
    if (!applicationId) {
      throw new ApiError(
        'forbidden',
        "the user and rateeId must be the job's employer and one of its workers",
      );
    }
    const state = await lockApplicationState(transaction, raterId, applicationId, now);
    const existingRating = await findRating(transaction, key);
    if (existingRating) return existingRating;
    assertPreconditions(APPLICATION_POLICY.rate, state);
    if (raterId === state.job.employerId && input.wasPaidAsAgreed !== undefined) {
      throw createFieldError('wasPaidAsAgreed', 'invalid', 'must be omitted by an employer');
    }

    const rating = await insertRating(transaction, { ...input, ...key, createdAt: now });
    const publishedRatings = await publishDueRatings(transaction, [jobId], now);
    const rateeIds = [rating, ...publishedRatings].map(({ rateeId }) => rateeId);
    await lockUserRows(transaction, rateeIds);
    await addToRatingTotals(transaction, rating);
    await addToPayTallies(transaction, publishedRatings);
    return rating;
  });
}

/** Publishes the ratings whose window ended without a rating from the other side. */
export function publishUnansweredRatings({ db, clock }: AppContext): Promise<void> {
  const now = clock.now();
  return processJobsInBatches(
    db,
    (query) => query.where(buildHasDueRatings(now)),
    async (transaction, jobIds) => {
      const publishedRatings = await publishDueRatings(transaction, jobIds, now);
      const rateeIds = publishedRatings.map(({ rateeId }) => rateeId);
      await lockUserRows(transaction, rateeIds);
      await addToPayTallies(transaction, publishedRatings);
    },
  );
}

export async function listPendingRatings(
  { db, clock }: AppContext,
  viewerId: string,
  query: PendingRatingQuery,
): Promise<Page<PendingRating>> {
  return buildPage(
    await findPendingRatings(db, viewerId, query, clock.now()),
    (row) => [row.deadline, row.applicationId],
    (row) => row,
  );
}

export async function listReviews(
  { db }: AppContext,
  viewerId: string,
  rateeId: string,
  cursor: TimestampCursor,
): Promise<Page<Review>> {
  return buildPage(
    await findReviews(db, viewerId, rateeId, cursor),
    (row) => [row.publishedAt, row.id],
    (row) => row,
  );
}
