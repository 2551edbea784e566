import { describe, expect, it } from 'vitest';
import { createDoneJob } from '../support/jobs.ts';
import { runOperatorCommand } from '../support/moderation.ts';
import { db } from '../support/testServer.ts';
import { createEmployer, createWorker, type TestUser } from '../support/users.ts';

async function getProfile(viewer: TestUser, user: TestUser) {
  return (await viewer.get(`/users/${user.id}`).expect(200)).body;
}

describe('GET /users/{id}', () => {
  it('returns exactly the public fields', async () => {
    const worker = await createWorker({ displayName: 'Marco R.', phone: '2125550123' });
    await worker.patch('/me', {
      bio: 'On time.',
      skills: ['moving'],
      yearsExperience: 6,
      languages: ['es'],
    });

    expect(await getProfile(await createEmployer(), worker)).toEqual({
      id: worker.id,
      displayName: 'Marco R.',
      photoUrl: null,
      bio: 'On time.',
      skills: ['moving'],
      yearsExperience: 6,
      languages: ['es'],
      homeLabel: 'Chicago, IL',
      roles: ['worker'],
      ratingAvg: 0,
      ratingCount: 0,
      starCounts: [0, 0, 0, 0, 0],
      jobsCompleted: 0,
      paidAsAgreedCount: 0,
      payAnswerCount: 0,
      isDeleted: false,
      createdAt: '2027-01-14T15:00:00.000Z',
      allowedActions: ['invite', 'report', 'block'],
    });
  });

  it.each([
    [17, 4, 4.3],
    [87, 20, 4.4],
    [13, 3, 4.3],
  ])('rounds %i stars over %i ratings to %d', async (ratingSum, ratingCount, expectedAverage) => {
    const worker = await createWorker();
    await db.updateTable('users').set({ ratingSum, ratingCount }).execute();

    expect((await getProfile(worker, worker)).ratingAvg).toBe(expectedAverage);
  });

  it('omits an unpublished rating from the star breakdown', async () => {
    const { employer, worker, job } = await createDoneJob();

    await employer.post(`/jobs/${job.id}/ratings`, { rateeId: worker.id, stars: 4 });

    expect(await getProfile(worker, worker)).toMatchObject({
      ratingCount: 1,
      starCounts: [0, 0, 0, 0, 0],
    });
  });

  it('counts a published rating in the star breakdown', async () => {
    const { employer, worker, job } = await createDoneJob();

    await employer.post(`/jobs/${job.id}/ratings`, { rateeId: worker.id, stars: 4 });
    await worker.post(`/jobs/${job.id}/ratings`, { rateeId: employer.id, stars: 5 });

    expect((await getProfile(worker, worker)).starCounts).toEqual([0, 0, 0, 1, 0]);
  });

  it("allows only editing on the viewer's own profile", async () => {
    const worker = await createWorker();

    expect((await getProfile(worker, worker)).allowedActions).toEqual(['edit']);
  });

  it('does not allow inviting a user without the worker role', async () => {
    const profile = await getProfile(await createWorker(), await createEmployer());

    expect(profile.allowedActions).toEqual(['report', 'block']);
  });

  it('allows reporting and unblocking a blocked user', async () => {
    const [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
    await employer.put(`/me/blocks/${worker.id}`);

    expect((await getProfile(employer, worker)).allowedActions).toEqual(['report', 'unblock']);
  });

  it('does not allow inviting a worker who blocked the viewer', async () => {
    const [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
    await worker.put(`/me/blocks/${employer.id}`);

    expect((await getProfile(employer, worker)).allowedActions).toEqual(['report', 'block']);
  });

  it.each<[string, (user: TestUser) => Promise<unknown>]>([
    ['deleted', (user) => user.delete('/me')],
    ['suspended', (user) => runOperatorCommand('suspend', user.id)],
  ])('returns 404 for a %s user', async (_description, removeUser) => {
    const [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
    await removeUser(worker);

    await employer.get(`/users/${worker.id}`).expect(404);
  });
});
