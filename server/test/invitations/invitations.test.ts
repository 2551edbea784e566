import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildJobInput,
  copyJob,
  countNotifications,
  createApplication,
  createDoneJob,
  createHire,
  createJob,
  getJob,
  JOB_EXPIRY_TIME,
} from '../support/jobs.ts';
import { runOperatorCommand } from '../support/moderation.ts';
import { fetchAllItems } from '../support/pagination.ts';
import { clock, context } from '../support/testServer.ts';
import { createEmployer, createWorker, type TestUser } from '../support/users.ts';

function inviteWorker(employer: TestUser, job: { id: string }, workerId: string) {
  return employer.post(`/jobs/${job.id}/invitations`, { workerId });
}

async function createInvitation() {
  const { employer, job } = await createJob();
  const worker = await createWorker();
  const response = await inviteWorker(employer, job, worker.id).expect(201);
  return { employer, job, worker, invitation: response.body };
}

type Fixture = Awaited<ReturnType<typeof createInvitation>>;

describe('POST /jobs/{id}/invitations', () => {
  it('shows the worker the job, ready to apply', async () => {
    const { job, worker, invitation } = await createInvitation();
    await createInvitation();

    expect(await fetchAllItems(worker, '/me/invitations')).toMatchObject([
      { id: invitation.id, job: { id: job.id, isInvited: true, allowedActions: ['apply'] } },
    ]);
  });

  it('returns the same invitation and notifies once when repeated', async () => {
    const { employer, job, worker, invitation } = await createInvitation();

    await inviteWorker(employer, job, worker.id).expect(201, invitation);

    expect(await countNotifications(worker, 'invitation_received')).toBe(1);
  });

  it('creates no conversation', async () => {
    const { worker } = await createInvitation();

    expect(await fetchAllItems(worker, '/conversations')).toEqual([]);
  });

  it('returns 403 for anyone but the employer', async () => {
    const { job, worker } = await createInvitation();

    await inviteWorker(await createEmployer(), job, worker.id).expect(403);
  });

  it("returns 403 for the employer's own id", async () => {
    const { employer, job } = await createJob();

    await inviteWorker(employer, job, employer.id).expect(403);
  });

  it('returns 403 for a suspended worker', async () => {
    const { employer, job } = await createJob();
    const worker = await createWorker();
    await runOperatorCommand('suspend', worker.id);

    await inviteWorker(employer, job, worker.id).expect(403);
  });

  it('returns 409 for a worker who has applied', async () => {
    const { employer, job, worker } = await createApplication();

    await inviteWorker(employer, job, worker.id).expect(409);
  });

  it('returns 409 for a filled job', async () => {
    const { employer, job } = await createHire();
    const worker = await createWorker();

    const response = await inviteWorker(employer, job, worker.id);

    expect(response.body).toMatchObject({ status: 409, code: 'job_filled' });
  });

  it('returns 409 once the date has passed', async () => {
    const { employer, job } = await createJob();
    const worker = await createWorker();
    clock.setTime(JOB_EXPIRY_TIME);

    const response = await inviteWorker(employer, job, worker.id);

    expect(response.body).toMatchObject({ status: 409, code: 'job_date_passed' });
  });

  it('accepts a repeat of the 100th invitation of a day', async () => {
    const { employer, job, worker } = await createInvitation();
    await context.rateLimiter.consumePoints('invitations', employer.id, 99);

    await inviteWorker(employer, job, worker.id).expect(201);
  });

  it('returns 429 for the 101st invitation of a day', async () => {
    const { employer, job } = await createInvitation();
    await context.rateLimiter.consumePoints('invitations', employer.id, 99);
    const worker = await createWorker();

    await inviteWorker(employer, job, worker.id).expect(429);
  });
});

describe('invitedWorkerIds of POST /jobs', () => {
  it('invites once for concurrent retries, and skips an unknown id', async () => {
    const { employer, worker } = await createDoneJob();
    const input = buildJobInput({ invitedWorkerIds: [worker.id, randomUUID()] });

    await Promise.all([1, 2].map(() => employer.post('/jobs', input).expect(201)));

    expect(await countNotifications(worker, 'invitation_received')).toBe(1);
  });

  it('counts each worker towards the daily limit', async () => {
    const employer = await createEmployer();
    await context.rateLimiter.consumePoints('invitations', employer.id, 99);

    await employer
      .post('/jobs', buildJobInput({ invitedWorkerIds: [randomUUID(), randomUUID()] }))
      .expect(429);
  });
});

describe('GET /me/invitations', () => {
  it('pages from the latest invitation to the oldest', async () => {
    const { employer, job, worker, invitation } = await createInvitation();
    clock.advanceTime({ minutes: 1 });
    const laterJobs = await copyJob(job, Array(20).fill({}));
    await Promise.all(laterJobs.map((laterJob) => inviteWorker(employer, laterJob, worker.id)));

    const invitations = await fetchAllItems(worker, '/me/invitations');

    expect(invitations.slice(20)).toMatchObject([{ id: invitation.id }]);
  });

  it.each<[string, (fixture: Fixture) => unknown]>([
    [
      'the worker dismisses it',
      ({ worker, invitation }) => worker.delete(`/invitations/${invitation.id}`).expect(204),
    ],
    ['the worker applies', createApplication],
    [
      'the worker blocks the employer',
      ({ employer, worker }) => worker.put(`/me/blocks/${employer.id}`).expect(204),
    ],
    ['the job fills', ({ employer, job }) => createHire({ employer, job })],
    ['the date passes', () => clock.setTime(JOB_EXPIRY_TIME)],
  ])('omits an invitation after %s', async (_name, runStep) => {
    const fixture = await createInvitation();

    await runStep(fixture);

    expect(await fetchAllItems(fixture.worker, '/me/invitations')).toEqual([]);
  });

  it('omits an invitation after the worker applies and withdraws', async () => {
    const { worker, application } = await createApplication(await createInvitation());

    await worker.post(`/applications/${application.id}/withdraw`).expect(200);

    expect(await fetchAllItems(worker, '/me/invitations')).toEqual([]);
  });
});

describe('DELETE /invitations/{id}', () => {
  it("clears the job's isInvited", async () => {
    const { job, worker, invitation } = await createInvitation();

    await worker.delete(`/invitations/${invitation.id}`).expect(204);

    expect(await getJob(worker, job)).toMatchObject({ isInvited: false });
  });

  it('returns 204 when repeated', async () => {
    const { worker, invitation } = await createInvitation();
    await worker.delete(`/invitations/${invitation.id}`).expect(204);

    await worker.delete(`/invitations/${invitation.id}`).expect(204);
  });

  it('returns 404 for anyone but the invited worker', async () => {
    const { employer, invitation } = await createInvitation();

    await employer.delete(`/invitations/${invitation.id}`).expect(404);
  });
});

describe('GET /me/invitation-states/{id}', () => {
  it("returns the worker's invitations and applications among the viewer's open jobs", async () => {
    const { employer, job, worker } = await createInvitation();
    const applied = await createApplication({ employer, worker });
    await createApplication({ employer });
    await createApplication({ worker });
    await createHire({ employer, worker });

    const response = await employer.get(`/me/invitation-states/${worker.id}`).expect(200);

    expect(response.body).toEqual({ invitedJobIds: [job.id], appliedJobIds: [applied.job.id] });
  });

  it('omits a job whose date has passed', async () => {
    const { employer, worker } = await createInvitation();
    clock.setTime(JOB_EXPIRY_TIME);

    const response = await employer.get(`/me/invitation-states/${worker.id}`).expect(200);

    expect(response.body.invitedJobIds).toEqual([]);
  });
});
