import { describe, expect, it } from 'vitest';
import {
  CHICAGO_CENTRE,
  countNotifications,
  createApplication,
  createDoneJob,
  createHire,
  createJob,
  getJob,
  JOB_START_TIME,
  listApplicants,
  searchJobs,
} from '../support/jobs.ts';
import { fetchAllItems } from '../support/pagination.ts';
import { clock } from '../support/testServer.ts';
import { createWorker, type TestUser } from '../support/users.ts';

describe.each([
  ['employer', 'worker', 'hire_undone'],
  ['worker', 'employer', 'hire_withdrawn'],
] as const)('after the %s blocks the %s', (blocker, blocked, notificationKind) => {
  function blockUser(users: Record<'employer' | 'worker', TestUser>) {
    return users[blocker].put(`/me/blocks/${users[blocked].id}`).expect(204);
  }

  async function createBlockedJob() {
    const fixture = { ...(await createJob()), worker: await createWorker() };
    await blockUser(fixture);
    return fixture;
  }

  it.each(['/jobs', '/jobs/pins'])('%s omits the job for the worker', async (path) => {
    const { worker } = await createBlockedJob();

    expect(await fetchAllItems(worker, path, CHICAGO_CENTRE)).toEqual([]);
  });

  it('the job stays listed for other workers', async () => {
    await createBlockedJob();

    expect(await searchJobs(await createWorker())).toHaveLength(1);
  });

  it("the job's detail returns 404 for a worker who has not applied", async () => {
    const { job, worker } = await createBlockedJob();

    await worker.get(`/jobs/${job.id}`).expect(404);
  });

  it('applying returns 403', async () => {
    const { job, worker } = await createBlockedJob();

    const response = await worker.post(`/jobs/${job.id}/applications`);

    expect(response.body).toMatchObject({ status: 403, code: 'user_unavailable' });
  });

  it('inviting returns 403', async () => {
    const { employer, job, worker } = await createBlockedJob();

    const response = await employer.post(`/jobs/${job.id}/invitations`, { workerId: worker.id });

    expect(response.body).toMatchObject({ status: 403, code: 'user_unavailable' });
  });

  it('only the application between them is withdrawn', async () => {
    const { employer, job, worker } = await createApplication();
    const otherApplicant = await createApplication({ employer, job });
    await createApplication({ worker });

    await blockUser({ employer, worker });

    expect(await listApplicants(employer, job)).toMatchObject([
      { id: otherApplicant.application.id },
    ]);
    expect(await fetchAllItems(worker, '/me/applications')).toMatchObject([
      { status: 'applied' },
      { status: 'withdrawn' },
    ]);
  });

  it('a declined application stays declined', async () => {
    const { employer, job, worker, application } = await createApplication();
    await employer.post(`/applications/${application.id}/decline`).expect(200);

    await blockUser({ employer, worker });

    expect(await getJob(worker, job)).toMatchObject({ application: { status: 'declined' } });
  });

  it('a hire for a job that has not started frees its slot', async () => {
    const hire = await createHire();

    await blockUser(hire);

    expect(await getJob(hire.employer, hire.job)).toMatchObject({ status: 'open', hiredCount: 0 });
  });

  it(`the ${blocked} is notified only of an ended hire`, async () => {
    const hire = await createHire();
    await createApplication({ employer: hire.employer, worker: hire.worker });

    await blockUser(hire);

    expect(await countNotifications(hire[blocked], notificationKind)).toBe(1);
  });

  it('a hire for a job that has started stays', async () => {
    const hire = await createHire();
    clock.setTime(JOB_START_TIME);

    await blockUser(hire);

    expect(await listApplicants(hire.employer, hire.job)).toMatchObject([{ status: 'hired' }]);
  });

  it('a job that was marked done before its start stays done', async () => {
    const hire = await createDoneJob({ startTime: '20:00' });

    await blockUser(hire);

    expect(await listApplicants(hire.employer, hire.job)).toMatchObject([
      { displayStatus: 'done' },
    ]);
  });

  it(`the ${blocked} can still rate a done job`, async () => {
    const hire = await createDoneJob();

    await blockUser(hire);

    await hire[blocked]
      .post(`/jobs/${hire.job.id}/ratings`, { rateeId: hire[blocker].id, stars: 1 })
      .expect(201);
  });
});
