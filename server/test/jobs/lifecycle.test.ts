import { describe, expect, it } from 'vitest';
import { completeOverdueJobs, expireJobs } from '../../src/modules/jobs/tasks.ts';
import { scheduledTasks } from '../../src/tasks/taskList.ts';
import {
  copyJob,
  countNotifications,
  createApplication,
  createDoneJob,
  createHire,
  createJob,
  getJob,
  JOB_EXPIRY_TIME,
  JOB_START_TIME,
  LOS_ANGELES_PLACE_ID,
} from '../support/jobs.ts';
import { clock, context, db } from '../support/testServer.ts';
import type { TestUser } from '../support/users.ts';

const COMPLETION_TIME = '2027-01-18T00:00:00-06:00';

async function getJobsCompleted(user: TestUser) {
  const response = await user.get('/me').expect(200);
  return response.body.jobsCompleted;
}

/** Responses derive expiry from the clock, so only the table shows what the task has done. */
function readStoredStatuses() {
  return db.selectFrom('jobs').select(['status', 'cancelReason']).execute();
}

describe('POST /jobs/{id}/cancel', () => {
  it('shows the job as cancelled to an applicant', async () => {
    const { employer, job, worker } = await createApplication();

    await employer.post(`/jobs/${job.id}/cancel`).expect(200);

    expect(await getJob(worker, job)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'employer',
      application: { displayStatus: 'cancelled' },
    });
  });

  it('notifies waiting and hired workers once when repeated', async () => {
    const { employer, job, worker } = await createApplication();
    const hire = await createHire({ employer, job });

    await employer.post(`/jobs/${job.id}/cancel`).expect(200);
    await employer.post(`/jobs/${job.id}/cancel`).expect(200);

    expect(await countNotifications(worker, 'job_cancelled')).toBe(1);
    expect(await countNotifications(hire.worker, 'job_cancelled')).toBe(1);
  });

  it.each([
    ['employer', 'decline'],
    ['worker', 'withdraw'],
  ] as const)('does not notify a worker after the %s has sent %s', async (actor, action) => {
    const fixture = await createApplication();
    await fixture[actor].post(`/applications/${fixture.application.id}/${action}`).expect(200);

    await fixture.employer.post(`/jobs/${fixture.job.id}/cancel`).expect(200);

    expect(await countNotifications(fixture.worker, 'job_cancelled')).toBe(0);
  });

  it('returns 409 for a done job', async () => {
    const { employer, job } = await createDoneJob();

    await employer.post(`/jobs/${job.id}/cancel`).expect(409);
  });

  it('returns 403 for a hired worker', async () => {
    const { job, worker } = await createHire();

    await worker.post(`/jobs/${job.id}/cancel`).expect(403);
  });
});

describe('POST /jobs/{id}/done', () => {
  it('completes a partly filled job from the first minute of its date', async () => {
    const { employer, job } = await createHire({ workersNeeded: 4 });
    clock.setTime('2027-01-15T00:00:00-06:00');

    const response = await employer.post(`/jobs/${job.id}/done`);

    expect(response.body.status).toBe('done');
  });

  it("returns 409 while it is the job's date only in UTC", async () => {
    const { employer, job } = await createHire();
    clock.setTime('2027-01-14T23:59:59-06:00');

    const response = await employer.post(`/jobs/${job.id}/done`);

    expect(response.body).toMatchObject({ status: 409, code: 'job_not_due' });
  });

  it('returns 409 without a hire', async () => {
    const { employer, job } = await createApplication();
    clock.setTime(JOB_START_TIME);

    const response = await employer.post(`/jobs/${job.id}/done`);

    expect(response.body).toMatchObject({ status: 409, code: 'job_has_no_hire' });
  });

  it('adds one to jobsCompleted for the employer and each hired worker only', async () => {
    const { employer, job, worker: applicant } = await createApplication({ workersNeeded: 2 });
    const first = await createHire({ employer, job });
    const second = await createHire({ employer, job });
    clock.setTime(JOB_START_TIME);

    await employer.post(`/jobs/${job.id}/done`).expect(200);

    const users = [employer, first.worker, second.worker, applicant];
    expect(await Promise.all(users.map(getJobsCompleted))).toEqual([1, 1, 1, 0]);
  });

  it('counts and notifies once for concurrent requests', async () => {
    const { employer, job, worker } = await createHire();
    clock.setTime(JOB_START_TIME);

    await Promise.all([1, 2].map(() => employer.post(`/jobs/${job.id}/done`).expect(200)));

    expect(await getJobsCompleted(worker)).toBe(1);
    expect(await countNotifications(worker, 'rating_requested')).toBe(1);
  });

  it('returns 403 for a hired worker, also once the job is done', async () => {
    const { job, worker } = await createDoneJob();

    await worker.post(`/jobs/${job.id}/done`).expect(403);
  });
});

describe('expireJobs', () => {
  it('is scheduled every hour', () => {
    expect(scheduledTasks.expireJobs).toEqual({ schedule: '0 * * * *', runTask: expireJobs });
  });

  it('cancels a past open job without a hire', async () => {
    await createApplication();
    clock.setTime(JOB_EXPIRY_TIME);

    await expireJobs(context);

    expect(await readStoredStatuses()).toEqual([{ status: 'cancelled', cancelReason: 'expired' }]);
  });

  it('fills a past open job with a hire', async () => {
    await createHire({ workersNeeded: 4 });
    clock.setTime(JOB_EXPIRY_TIME);

    await expireJobs(context);

    expect(await readStoredStatuses()).toEqual([{ status: 'filled', cancelReason: null }]);
  });

  it("keeps a job open until midnight in the job's time zone", async () => {
    await createJob({ placeId: LOS_ANGELES_PLACE_ID });
    clock.setTime('2027-01-15T23:59:59-08:00');

    await expireJobs(context);

    expect(await readStoredStatuses()).toEqual([{ status: 'open', cancelReason: null }]);
  });

  it.each([
    ['an applicant', createApplication],
    ['a hired worker', createHire],
  ])('changes nothing that %s sees', async (_viewer, createFixture) => {
    const { job, worker } = await createFixture({ workersNeeded: 2 });
    clock.setTime(JOB_EXPIRY_TIME);
    const jobBeforeRun = await getJob(worker, job);

    await expireJobs(context);

    expect(await getJob(worker, job)).toEqual({ ...jobBeforeRun, updatedAt: JOB_EXPIRY_TIME });
  });

  it('notifies the employer only of a job without a hire', async () => {
    const { employer } = await createJob();
    await createHire({ employer, workersNeeded: 2 });
    clock.setTime(JOB_EXPIRY_TIME);

    await expireJobs(context);

    expect(await countNotifications(employer, 'job_expired')).toBe(1);
  });

  it('expires several batches once each in concurrent runs after downtime', async () => {
    const { employer, job } = await createJob();
    await copyJob(job, Array(249).fill({}));
    clock.advanceTime({ days: 30 });

    await Promise.all([expireJobs(context), expireJobs(context)]);

    expect(await countNotifications(employer, 'job_expired')).toBe(250);
  });
});

describe('completeOverdueJobs', () => {
  it.each([
    ['2027-01-17T23:59:59-06:00', 1, 'filled'],
    [COMPLETION_TIME, 1, 'done'],
    [COMPLETION_TIME, 2, 'done'],
  ])(
    'at %s leaves a job of the 15th with 1 of %i hired %s',
    async (time, workersNeeded, status) => {
      const { employer, job } = await createHire({ workersNeeded });
      clock.setTime(time);

      await completeOverdueJobs(context);

      expect(await getJob(employer, job)).toMatchObject({ status });
    },
  );

  it('skips cancelled jobs and jobs without a hire', async () => {
    const { employer, job } = await createHire();
    await employer.post(`/jobs/${job.id}/cancel`).expect(200);
    await createApplication({ employer });
    clock.setTime(COMPLETION_TIME);

    await completeOverdueJobs(context);

    expect(await getJobsCompleted(employer)).toBe(0);
  });

  it("counts each of a user's jobs once in concurrent runs", async () => {
    const { employer, worker } = await createHire();
    await createHire({ employer, worker });
    clock.setTime(COMPLETION_TIME);

    await Promise.all([completeOverdueJobs(context), completeOverdueJobs(context)]);

    expect(await Promise.all([employer, worker].map(getJobsCompleted))).toEqual([2, 2]);
  });

  it('sends one rating request to the employer and to each worker', async () => {
    const { employer, job, worker } = await createHire({ workersNeeded: 2 });
    await createHire({ employer, job });
    clock.setTime(COMPLETION_TIME);

    await completeOverdueJobs(context);

    expect(await countNotifications(employer, 'rating_requested')).toBe(1);
    expect(await countNotifications(worker, 'rating_requested')).toBe(1);
  });
});
