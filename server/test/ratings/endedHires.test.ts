import { describe, expect, it } from 'vitest';
import { completeOverdueJobs } from '../../src/modules/jobs/tasks.ts';
import { countNotifications, createHire, HIRE_IN_PROGRESS_TIME } from '../support/jobs.ts';
import { rateEmployer, rateWorker, type Hire } from '../support/ratings.ts';
import { clock, context } from '../support/testServer.ts';

describe.each([
  ['undoes the hire', ({ application }: Hire) => `/applications/${application.id}/undo-hire`],
  ['cancels the job', ({ job }: Hire) => `/jobs/${job.id}/cancel`],
])('when the employer %s', (_name, getPath) => {
  async function createHireEndedAt(time: string) {
    const hire = await createHire();
    clock.setTime(time);
    await hire.employer.post(getPath(hire)).expect(200);
    return hire;
  }

  it('both sides can rate a hire in progress for 14 days', async () => {
    const hire = await createHireEndedAt(HIRE_IN_PROGRESS_TIME);
    clock.advanceTime({ days: 14, seconds: -1 });

    await rateEmployer(hire).expect(201);
    await rateWorker(hire).expect(201);
  });

  it('the worker of a hire in progress gets a rating request', async () => {
    const { worker } = await createHireEndedAt(HIRE_IN_PROGRESS_TIME);

    expect(await countNotifications(worker, 'rating_requested')).toBe(1);
  });

  it('a hire that was not yet in progress cannot be rated', async () => {
    const hire = await createHireEndedAt('2027-01-15T08:14:59-06:00');

    await rateEmployer(hire).expect(409);
  });
});

it('keeps the rating window when an ended hire is hired and undone again', async () => {
  const hire = await createHire();
  clock.setTime(HIRE_IN_PROGRESS_TIME);

  for (const action of ['undo-hire', 'hire', 'undo-hire']) {
    await hire.employer.post(`/applications/${hire.application.id}/${action}`).expect(200);
  }

  await rateEmployer(hire).expect(201);
});

describe('a hire that was undone, rated and made again', () => {
  async function createRatedRehire() {
    const hire = await createHire({ workersNeeded: 2 });
    clock.setTime(HIRE_IN_PROGRESS_TIME);
    await hire.employer.post(`/applications/${hire.application.id}/undo-hire`).expect(200);
    await rateEmployer(hire).expect(201);
    await rateWorker(hire).expect(201);
    await hire.employer.post(`/applications/${hire.application.id}/hire`).expect(200);
    clock.advanceTime({ minutes: 15 });
    return hire;
  }

  it.each([
    ['undoes it again', ({ application }: Hire) => `/applications/${application.id}/undo-hire`],
    ['cancels the job', ({ job }: Hire) => `/jobs/${job.id}/cancel`],
    ['marks the job done', ({ job }: Hire) => `/jobs/${job.id}/done`],
  ])('sends the worker no second rating request when the employer %s', async (_name, getPath) => {
    const hire = await createRatedRehire();

    await hire.employer.post(getPath(hire)).expect(200);

    expect(await countNotifications(hire.worker, 'rating_requested')).toBe(1);
  });

  it('sends the employer no rating request when the job is completed automatically', async () => {
    const { employer } = await createRatedRehire();
    clock.advanceTime({ days: 3 });

    await completeOverdueJobs(context);

    expect(await countNotifications(employer, 'rating_requested')).toBe(0);
  });

  it("still asks the employer to rate the job's other worker", async () => {
    const { employer, job } = await createRatedRehire();
    await createHire({ employer, job });
    clock.advanceTime({ days: 3 });

    await completeOverdueJobs(context);

    expect(await countNotifications(employer, 'rating_requested')).toBe(1);
  });
});
