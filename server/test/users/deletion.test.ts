import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '../support/databaseDump.ts';
import {
  JOB_START_TIME,
  createApplication,
  createDoneJob,
  createHire,
  createJob,
  getJob,
} from '../support/jobs.ts';
import { createPhoto } from '../support/photos.ts';
import { signIn } from '../support/signIn.ts';
import { openSocket } from '../support/socket.ts';
import { clock, db } from '../support/testServer.ts';
import { createAccount, createClient, createWorker } from '../support/users.ts';

describe('DELETE /me', () => {
  it('ends the sessions of other devices', async () => {
    const worker = await createWorker();
    const otherDevice = createClient((await signIn(worker.email)).body.token);

    await worker.delete('/me').expect(204);

    await otherDevice.get('/me').expect(401);
  });

  it("closes the user's sockets", async () => {
    const worker = await createWorker();
    const socket = await openSocket(worker);
    await socket.waitForPong();

    await worker.delete('/me').expect(204);

    expect(await socket.closeCode).toBe(4401);
  });

  it('deletes an account that has not onboarded', async () => {
    const account = await createAccount('maria@example.com');

    await account.delete('/me').expect(204);

    expect(await dumpDatabase()).not.toContain('maria@example.com');
  });

  it('leaves no personal value in any table', async () => {
    const user = await createWorker({
      email: 'ximena@example.com',
      displayName: 'Ximena Q.',
      phone: '2125550123',
      homePlaceId: 'US-60647',
    });
    await user.patch('/me', { bio: 'Ten years of roofing' }).expect(200);
    await createJob({
      employer: user,
      address: '77 Secret Lane',
      lat: 41.926543,
      lng: -87.709876,
      arrivalNotes: 'Gate code 4321',
    });
    const { application } = await createApplication({ worker: user });
    await user.patch(`/applications/${application.id}`, { note: 'I own a truck' }).expect(200);

    await user.delete('/me').expect(204);

    expect(await dumpDatabase()).not.toMatch(
      /ximena|2125550123|US-60647|41\.9209|roofing|Secret Lane|\.926543|\.709876|Gate code|a truck/i,
    );
  });

  it('erases the skills, experience, languages and job alert', async () => {
    const worker = await createWorker();
    const profile = { skills: ['moving'], yearsExperience: 6, languages: ['es'] };
    await worker
      .patch('/me', { ...profile, jobAlert: { radiusKm: 10, categories: [] } })
      .expect(200);

    await worker.delete('/me').expect(204);

    expect(await db.selectFrom('users').selectAll().execute()).toMatchObject([
      { skills: [], yearsExperience: null, languages: [], alertRadiusKm: null },
    ]);
  });

  it("deletes the user's notifications", async () => {
    const { employer } = await createApplication();

    await employer.delete('/me').expect(204);

    const notifications = db.selectFrom('notifications').select('id');
    expect(await notifications.where('userId', '=', employer.id).execute()).toEqual([]);
  });

  it("removes the user from others' block lists", async () => {
    const [worker, blocker] = await Promise.all([createWorker(), createWorker()]);
    await blocker.put(`/me/blocks/${worker.id}`).expect(204);

    await worker.delete('/me').expect(204);

    expect((await blocker.get('/me/blocks')).body.items).toEqual([]);
  });

  it('deletes the photo', async () => {
    const worker = await createWorker();
    const photoUrl = await createPhoto(worker);

    await worker.delete('/me').expect(204);

    await createClient().get(photoUrl).expect(404);
  });

  it('lets the same email open a new account', async () => {
    const worker = await createWorker();
    await worker.delete('/me').expect(204);

    expect(await signIn(worker.email)).toMatchObject({ status: 200, body: { user: null } });
  });

  it.each([
    ['an open job', createApplication],
    ['a filled job that has not started', createHire],
  ])('cancels %s', async (_description, createFixture) => {
    const { employer, worker, job } = await createFixture();

    await employer.delete('/me').expect(204);

    expect(await getJob(worker, job)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'account_deleted',
    });
  });

  it('keeps a filled job that has started', async () => {
    const { employer, worker, job } = await createHire();
    clock.setTime(JOB_START_TIME);

    await employer.delete('/me').expect(204);

    expect((await getJob(worker, job)).status).toBe('filled');
  });

  it('notifies the applicants of a cancelled job', async () => {
    const { employer, worker } = await createApplication();

    await employer.delete('/me').expect(204);

    expect((await worker.get('/notifications')).body.items).toMatchObject([
      { kind: 'job_cancelled' },
    ]);
  });

  it('reopens an upcoming job for which the user was hired', async () => {
    const { employer, worker, job } = await createHire();

    await worker.delete('/me').expect(204);

    expect(await getJob(employer, job)).toMatchObject({ status: 'open', hiredCount: 0 });
  });

  it('keeps ratings, from "Former user"', async () => {
    const { employer, worker, job } = await createDoneJob();
    await employer.post(`/jobs/${job.id}/ratings`, { rateeId: worker.id, stars: 4 });
    await worker.post(`/jobs/${job.id}/ratings`, { rateeId: employer.id, stars: 5 });

    await employer.delete('/me').expect(204);

    const response = await worker.get(`/users/${worker.id}/ratings`);
    expect(response.body.items).toMatchObject([
      { stars: 4, rater: { displayName: 'Former user', isDeleted: true } },
    ]);
  });
});
