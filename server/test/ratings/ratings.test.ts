import { describe, expect, it } from 'vitest';
import {
  createApplication,
  createDoneJob,
  createHire,
  HIRE_IN_PROGRESS_TIME,
} from '../support/jobs.ts';
import { fetchAllItems } from '../support/pagination.ts';
import {
  createDoneJobWithTwoHires,
  getProfile,
  rateEmployer,
  rateWorker,
} from '../support/ratings.ts';
import { clock } from '../support/testServer.ts';
import { createEmployer, createWorker } from '../support/users.ts';

describe('POST /jobs/{id}/ratings', () => {
  it('enters ratingCount and ratingAvg at once', async () => {
    const hire = await createDoneJob();

    await rateEmployer(hire, { stars: 4 }).expect(201);

    expect(await getProfile(hire.employer)).toMatchObject({ ratingCount: 1, ratingAvg: 4 });
  });

  it('rounds an average of 4.25 up to 4.3', async () => {
    const worker = await createWorker();

    for (const stars of [4, 4, 4, 5]) {
      await rateWorker(await createDoneJob({ worker }), { stars }).expect(201);
    }

    expect(await getProfile(worker)).toMatchObject({ ratingCount: 4, ratingAvg: 4.3 });
  });

  it('counts concurrent repeats once', async () => {
    const hire = await createDoneJob();

    await Promise.all([1, 2].map(() => rateEmployer(hire).expect(201)));

    expect(await getProfile(hire.employer)).toMatchObject({ ratingCount: 1 });
  });

  it('returns the first rating unchanged for a different second one', async () => {
    const hire = await createDoneJob();
    const first = await rateEmployer(hire, { stars: 4 }).expect(201);

    await rateEmployer(hire, { stars: 1, comment: 'I changed my mind.' }).expect(201, first.body);
  });

  it.each([
    [{ days: 14, seconds: -1 }, 201],
    [{ days: 14 }, 409],
  ])('%o after the job is done returns %i', async (delay, expectedStatus) => {
    const hire = await createDoneJob();
    clock.advanceTime(delay);

    await rateEmployer(hire).expect(expectedStatus);
  });

  it('returns 409 before the job is done', async () => {
    const hire = await createHire();
    clock.setTime(HIRE_IN_PROGRESS_TIME);

    const response = await rateWorker(hire);

    expect(response.body).toMatchObject({ status: 409, code: 'rating_window_closed' });
  });

  it('returns 409 for an applicant who was not hired', async () => {
    const applicant = await createApplication({ date: '2027-01-14' });
    await createDoneJob({ employer: applicant.employer, job: applicant.job });

    await rateEmployer(applicant).expect(409);
  });

  it('returns 403 for a stranger', async () => {
    const hire = await createDoneJob();

    await rateEmployer({ ...hire, worker: await createWorker() }).expect(403);
  });

  it('returns 403 for a worker who rates a co-worker', async () => {
    const { first, second } = await createDoneJobWithTwoHires();

    await rateEmployer(first, { rateeId: second.worker.id }).expect(403);
  });

  it('returns 403 for a user who rates themselves', async () => {
    const hire = await createDoneJob();

    await rateEmployer(hire, { rateeId: hire.worker.id }).expect(403);
  });

  it.each([
    ['stars', 'too_small', 0],
    ['stars', 'too_large', 6],
    ['stars', 'invalid', 4.5],
    ['comment', 'too_long', 'a'.repeat(501)],
    ['comment', 'profanity', 'Fucking late'],
    ['wasPaidAsAgreed', 'invalid', true],
  ])("returns 400 for an employer's %s with the code %s", async (field, code, value) => {
    const response = await rateWorker(await createDoneJob(), { [field]: value }).expect(400);

    expect(response.body.errors).toMatchObject({ [field]: { code } });
  });
});

describe('GET /me/pending-ratings', () => {
  it.each([
    ['worker', 'employer'],
    ['employer', 'worker'],
  ] as const)('prompts the %s to rate the %s', async (raterRole, rateeRole) => {
    const hire = await createDoneJob();
    await createDoneJob();

    expect(await fetchAllItems(hire[raterRole], '/me/pending-ratings')).toMatchObject([
      {
        job: { id: hire.job.id },
        ratee: { id: hire[rateeRole].id },
        raterRole,
        deadline: '2027-01-28T15:00:00.000Z',
      },
    ]);
  });

  it('keeps only the workers whom the employer has not rated', async () => {
    const { first, second } = await createDoneJobWithTwoHires();

    await rateWorker(first).expect(201);

    expect(await fetchAllItems(first.employer, '/me/pending-ratings')).toMatchObject([
      { ratee: { id: second.worker.id } },
    ]);
  });

  it('filters by jobId', async () => {
    const { employer, job } = await createDoneJob();
    await createDoneJob({ employer });

    expect(await fetchAllItems(employer, '/me/pending-ratings', { jobId: job.id })).toHaveLength(1);
  });

  it('pages through ratings with one deadline', async () => {
    const employer = await createEmployer();
    await Promise.all(Array.from({ length: 21 }, () => createDoneJob({ employer })));

    expect(await fetchAllItems(employer, '/me/pending-ratings')).toHaveLength(21);
  });
});
