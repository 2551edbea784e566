import type { AppContext } from '../../context.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { buildPage, type Page, type TimestampCursor } from '../../http/pagination.ts';
import { applicationPolicy } from '../applications/policy.ts';
import { lockApplicationState } from '../applications/state.ts';
import { processJobsInBatches } from '../jobs/lockQueries.ts';
import { incrementUserCounters, type CounterIncrement } from './counterQueries.ts';
import {
  buildHasDueRatings,
  findPendingRatings,
  findRatedApplicationId,
  findRating,
  findReviews,
  insertRating,
  publishDueRatings,
  type RatingRow,
} from './queries.ts';
import type { PendingRating, PendingRatingQuery, Rating, RatingInput, Review } from './schemas.ts';

function buildPayTallyIncrements(publishedRatings: RatingRow[]): CounterIncrement[] {
  return publishedRatings
    .filter((rating) => rating.wasPaidAsAgreed !== null)
    .map((rating) => ({
      userId: rating.rateeId,
      payAnswerCount: 1,
      paidAsAgreedCount: rating.wasPaidAsAgreed ? 1 : 0,
    }));
}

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
    applicationPolicy.assertAllowed('rate', state);
    if (raterId === state.job.employerId && input.wasPaidAsAgreed !== undefined) {
      throw createFieldError('wasPaidAsAgreed', 'invalid', 'must be omitted by an employer');
    }

    const rating = await insertRating(transaction, { ...input, ...key, createdAt: now });
    const publishedRatings = await publishDueRatings(transaction, [jobId], now);
    await incrementUserCounters(transaction, [
      { userId: rating.rateeId, ratingCount: 1, ratingSum: rating.stars },
      ...buildPayTallyIncrements(publishedRatings),
    ]);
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
      await incrementUserCounters(transaction, buildPayTallyIncrements(publishedRatings));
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
