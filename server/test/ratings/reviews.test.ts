import { describe, expect, it } from 'vitest';
import { publishUnansweredRatings } from '../../src/modules/ratings/service.ts';
import { createDoneJob, createJob, getJob } from '../support/jobs.ts';
import { runOperatorCommand } from '../support/moderation.ts';
import { fetchAllItems } from '../support/pagination.ts';
import {
  createDoneJobWithTwoHires,
  getProfile,
  rateEmployer,
  rateWorker,
} from '../support/ratings.ts';
import { clock, context } from '../support/testServer.ts';
import { createEmployer, createWorker, type TestUser } from '../support/users.ts';

function listReviews(ratee: TestUser, viewer = ratee) {
  return fetchAllItems(viewer, `/users/${ratee.id}/ratings`);
}

describe('publication', () => {
  it('withholds the review and the pay answer while only one side has rated', async () => {
    const hire = await createDoneJob();

    await rateEmployer(hire, { wasPaidAsAgreed: false }).expect(201);

    expect(await listReviews(hire.employer)).toEqual([]);
    expect(await getProfile(hire.employer)).toMatchObject({ payAnswerCount: 0 });
  });

  it('publishes both reviews when both sides rate concurrently', async () => {
    const hire = await createDoneJob();

    await Promise.all([rateEmployer(hire).expect(201), rateWorker(hire).expect(201)]);

    expect(await listReviews(hire.employer)).toMatchObject([{ stars: 4 }]);
    expect(await listReviews(hire.worker)).toMatchObject([{ stars: 5 }]);
  });

  it("withholds a worker's review when the employer rates another worker", async () => {
    const { first, second } = await createDoneJobWithTwoHires();
    await rateEmployer(first).expect(201);

    await rateWorker(second).expect(201);

    expect(await listReviews(first.employer)).toEqual([]);
  });

  it("withholds a worker's review when the employer has rated them for another job", async () => {
    const earlierHire = await createDoneJob();
    await rateWorker(earlierHire).expect(201);
    const { employer, worker } = earlierHire;

    await rateEmployer(await createDoneJob({ employer, worker })).expect(201);

    expect(await listReviews(employer)).toEqual([]);
  });

  it.each([
    [{ days: 14, seconds: -1 }, 0],
    [{ days: 14 }, 1],
  ])(
    '%o after the job is done, two task runs publish %i unanswered ratings',
    async (delay, expectedCount) => {
      const hire = await createDoneJob();
      await rateEmployer(hire, { wasPaidAsAgreed: false }).expect(201);
      clock.advanceTime(delay);

      await publishUnansweredRatings(context);
      await publishUnansweredRatings(context);

      expect(await listReviews(hire.employer)).toHaveLength(expectedCount);
      expect(await getProfile(hire.employer)).toMatchObject({ payAnswerCount: expectedCount });
    },
  );

  it("shows the tally of published pay answers on the employer's jobs", async () => {
    const { employer, job } = await createJob();

    for (const wasPaidAsAgreed of [true, true, false, undefined]) {
      const hire = await createDoneJob({ employer });
      await rateEmployer(hire, { wasPaidAsAgreed }).expect(201);
      await rateWorker(hire).expect(201);
    }

    expect(await getJob(await createWorker(), job)).toMatchObject({
      employer: { paidAsAgreedCount: 2, payAnswerCount: 3 },
    });
  });
});

describe('GET /users/{id}/ratings', () => {
  async function createReviewOf(employer: TestUser, fields: object = {}) {
    const hire = await createDoneJob({ employer });
    await rateEmployer(hire, fields).expect(201);
    await rateWorker(hire).expect(201);
    return hire;
  }

  it("shows the rater's name, the category and the month, and nothing else of the job", async () => {
    const { employer } = await createReviewOf(await createEmployer(), {
      comment: 'Clear instructions.',
      wasPaidAsAgreed: true,
    });

    expect(await listReviews(employer)).toEqual([
      {
        id: expect.any(String),
        stars: 4,
        comment: 'Clear instructions.',
        wasPaidAsAgreed: true,
        rater: { displayName: 'Marco R.', isDeleted: false },
        isOwn: false,
        category: 'moving',
        month: '2027-01',
      },
    ]);
  });

  it("shows the job's month and not the rating's", async () => {
    clock.setTime('2027-01-31T12:00:00-06:00');
    const hire = await createDoneJob();
    clock.advanceTime({ days: 2 });

    await rateEmployer(hire).expect(201);
    await rateWorker(hire).expect(201);

    expect(await listReviews(hire.employer)).toMatchObject([{ month: '2027-01' }]);
  });

  it("marks the viewer's own review", async () => {
    const { employer, worker } = await createReviewOf(await createEmployer());

    expect(await listReviews(employer, worker)).toMatchObject([{ isOwn: true }]);
  });

  it('returns no reviews of a deleted user', async () => {
    const { employer, worker } = await createReviewOf(await createEmployer());

    await employer.delete('/me').expect(204);

    expect(await listReviews(employer, worker)).toEqual([]);
  });

  it('returns no reviews of a suspended user', async () => {
    const { employer, worker } = await createReviewOf(await createEmployer());

    await runOperatorCommand('suspend', employer.id);

    expect(await listReviews(employer, worker)).toEqual([]);
  });

  it('pages from the latest review to the oldest', async () => {
    const employer = await createEmployer();
    await createReviewOf(employer, { stars: 1 });
    clock.advanceTime({ minutes: 1 });
    await Promise.all(Array.from({ length: 20 }, () => createReviewOf(employer, { stars: 5 })));

    expect(await listReviews(employer)).toMatchObject([
      ...Array(20).fill({ stars: 5 }),
      { stars: 1 },
    ]);
  });
});
