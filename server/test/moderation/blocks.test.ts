import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { CHICAGO_CENTRE, createHire, createJob, getJob } from '../support/jobs.ts';
import { clock } from '../support/testServer.ts';
import { createEmployer, createWorker } from '../support/users.ts';

describe('PUT /me/blocks/{userId}', () => {
  it('lists a user once after two requests', async () => {
    const [worker, employer] = await Promise.all([createWorker(), createEmployer()]);

    await worker.put(`/me/blocks/${employer.id}`).expect(204);
    await worker.put(`/me/blocks/${employer.id}`).expect(204);

    expect((await worker.get('/me/blocks')).body.items).toMatchObject([{ id: employer.id }]);
  });

  it('ends a hire for a job that has not started', async () => {
    const { employer, worker, job } = await createHire();

    await worker.put(`/me/blocks/${employer.id}`).expect(204);

    expect(await getJob(employer, job)).toMatchObject({ status: 'open', hiredCount: 0 });
  });

  it('returns 400 for the signed-in user', async () => {
    const worker = await createWorker();

    await worker.put(`/me/blocks/${worker.id.toUpperCase()}`).expect(400);
  });

  it('returns 404 for an unknown user', async () => {
    const worker = await createWorker();

    await worker.put(`/me/blocks/${randomUUID()}`).expect(404);
  });
});

describe('DELETE /me/blocks/{userId}', () => {
  it("returns the user's jobs to the list", async () => {
    const { employer, job } = await createJob();
    const worker = await createWorker();
    await worker.put(`/me/blocks/${employer.id}`).expect(204);

    await worker.delete(`/me/blocks/${employer.id}`).expect(204);

    expect((await worker.get('/jobs', CHICAGO_CENTRE)).body.items).toMatchObject([{ id: job.id }]);
  });

  it("keeps the viewer's other blocks", async () => {
    const [viewer, first, second] = await Promise.all([
      createEmployer(),
      createWorker(),
      createWorker(),
    ]);
    await viewer.put(`/me/blocks/${first.id}`).expect(204);
    await viewer.put(`/me/blocks/${second.id}`).expect(204);

    await viewer.delete(`/me/blocks/${first.id}`).expect(204);

    expect((await viewer.get('/me/blocks')).body.items).toMatchObject([{ id: second.id }]);
  });

  it("keeps a third user's block of the same user", async () => {
    const [viewer, blocker, employer] = await Promise.all([
      createWorker(),
      createWorker(),
      createEmployer(),
    ]);
    await blocker.put(`/me/blocks/${employer.id}`).expect(204);

    await viewer.delete(`/me/blocks/${employer.id}`).expect(204);

    expect((await blocker.get('/me/blocks')).body.items).toMatchObject([{ id: employer.id }]);
  });

  it("does not remove the other user's block", async () => {
    const [worker, employer] = await Promise.all([createWorker(), createEmployer()]);
    await worker.put(`/me/blocks/${employer.id}`).expect(204);

    await employer.delete(`/me/blocks/${worker.id}`).expect(204);

    expect((await worker.get('/me/blocks')).body.items).toHaveLength(1);
  });
});

describe('GET /me/blocks', () => {
  it('does not list users who blocked the viewer', async () => {
    const [worker, employer] = await Promise.all([createWorker(), createEmployer()]);

    await worker.put(`/me/blocks/${employer.id}`).expect(204);

    expect((await employer.get('/me/blocks')).body.items).toEqual([]);
  });

  it('pages from the newest block to the oldest', async () => {
    const employer = await createEmployer();
    for (let index = 0; index < 21; index += 1) {
      const worker = await createWorker({ displayName: `Worker ${index}` });
      await employer.put(`/me/blocks/${worker.id}`).expect(204);
      clock.advanceTime({ seconds: 1 });
    }
    const { nextCursor } = (await employer.get('/me/blocks')).body;

    const response = await employer.get('/me/blocks', { cursor: nextCursor });

    expect(response.body).toMatchObject({ items: [{ displayName: 'Worker 0' }], nextCursor: null });
  });
});
