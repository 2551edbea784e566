import { describe, expect, it } from 'vitest';
import {
  createNotifications,
  deleteOldNotifications,
} from '../../src/modules/notifications/service.ts';
import {
  createConversation,
  createMessage,
  createSecondDevice,
  waitForPublishedFrames,
} from '../support/chat.ts';
import { createApplication, createJob } from '../support/jobs.ts';
import { createNotification, getNotifications } from '../support/notifications.ts';
import { openSocket } from '../support/socket.ts';
import { clock, context, db, pushes, runDueTasks } from '../support/testServer.ts';
import { createWorker, type TestUser } from '../support/users.ts';

async function getUnreadCounts(user: TestUser) {
  return (await user.get('/me/unread-counts').expect(200)).body;
}

describe('creation', () => {
  it('sends notification:new with the listed notification', async () => {
    const { employer, job } = await createJob();
    const socket = await openSocket(employer);

    await createApplication({ employer, job });

    const { notification } = await socket.waitForFrame('notification:new');
    expect([notification]).toEqual(await getNotifications(employer));
  });

  it('sends nothing when the transaction rolls back', async () => {
    const { employer, job } = await createJob();
    const socket = await openSocket(employer);
    const transaction = await db.startTransaction().execute();
    await createNotifications(
      transaction,
      [{ userId: employer.id, kind: 'job_expired', jobId: job.id, actorId: null }],
      clock.now(),
    );

    await transaction.rollback().execute();

    await runDueTasks();
    await waitForPublishedFrames(employer, socket);
    expect(socket.getFrames('notification:new')).toEqual([]);
    expect(pushes).toEqual([]);
  });

  it('ignores the switches', async () => {
    const { employer, job } = await createJob();
    await employer
      .patch('/me', { isPushEnabled: false, isEmailEnabled: false, mutedTopics: ['applications'] })
      .expect(200);

    await createApplication({ employer, job });

    expect(await getUnreadCounts(employer)).toEqual({ messageCount: 0, notificationCount: 1 });
  });

  it('counts a message as a message, not as a notification', async () => {
    const { employer, worker, conversationId } = await createConversation();

    await createMessage(employer, conversationId);

    expect(await getUnreadCounts(worker)).toEqual({ messageCount: 1, notificationCount: 0 });
  });

  it('skips a deleted user', async () => {
    const { job } = await createJob();
    const worker = await createWorker();
    await worker.delete('/me').expect(204);

    await createNotification(worker, 'job_cancelled', job);

    expect(await db.selectFrom('notifications').select('id').execute()).toEqual([]);
  });
});

describe('GET /notifications', () => {
  it('describes the job and the actor', async () => {
    const { employer, job } = await createApplication();

    expect(await getNotifications(employer)).toMatchObject([
      {
        kind: 'application_received',
        job: { id: job.id, title: 'Help with a move', date: '2027-01-15' },
        actor: { displayName: 'Marco R.' },
        createdAt: '2027-01-14T15:00:00.000Z',
        readAt: null,
      },
    ]);
  });

  it("omits other users' notifications", async () => {
    const { worker } = await createApplication();

    expect(await getNotifications(worker)).toEqual([]);
  });

  it('has the oldest of 21 notifications on the second page', async () => {
    const { employer, job } = await createJob();
    for (let index = 0; index < 21; index += 1) {
      await createNotification(employer, 'job_changed', job);
      clock.advanceTime({ seconds: 1 });
    }
    const { nextCursor } = (await employer.get('/notifications')).body;

    const response = await employer.get('/notifications', { cursor: nextCursor });

    expect(response.body).toMatchObject({
      items: [{ createdAt: '2027-01-14T15:00:00.000Z' }],
      nextCursor: null,
    });
  });
});

describe('POST /notifications/read', () => {
  /** Two notifications about `job`, and one about another job. */
  async function createThreeNotifications() {
    const { employer, job, worker } = await createApplication();
    await createApplication({ employer, job });
    await createApplication({ employer, worker });
    return { employer, job, worker };
  }

  it('marks one notification', async () => {
    const { employer } = await createThreeNotifications();
    const [notification] = await getNotifications(employer);

    await employer.post('/notifications/read', { notificationId: notification?.id }).expect(204);

    expect(await getUnreadCounts(employer)).toMatchObject({ notificationCount: 2 });
  });

  it("marks a job's notifications", async () => {
    const { employer, job } = await createThreeNotifications();

    await employer.post('/notifications/read', { jobId: job.id }).expect(204);

    expect(await getUnreadCounts(employer)).toMatchObject({ notificationCount: 1 });
  });

  it('marks every notification without a filter', async () => {
    const { employer } = await createThreeNotifications();

    await employer.post('/notifications/read').expect(204);

    expect(await getUnreadCounts(employer)).toMatchObject({ notificationCount: 0 });
  });

  it("tells the user's other device", async () => {
    const { employer } = await createApplication();
    const socket = await openSocket(await createSecondDevice(employer));

    await employer.post('/notifications/read').expect(204);

    await waitForPublishedFrames(employer, socket);
    expect(socket.getFrames('notification:read')).toEqual([{ type: 'notification:read' }]);
  });

  it('sends no frame when nothing was unread', async () => {
    const worker = await createWorker();
    const socket = await openSocket(worker);

    await worker.post('/notifications/read').expect(204);

    await waitForPublishedFrames(worker, socket);
    expect(socket.getFrames('notification:read')).toEqual([]);
  });

  it("does not mark another user's notifications", async () => {
    const { employer, job, worker } = await createThreeNotifications();

    await worker.post('/notifications/read', { jobId: job.id }).expect(204);

    expect(await getUnreadCounts(employer)).toMatchObject({ notificationCount: 3 });
  });
});

describe('deleteOldNotifications', () => {
  it('deletes only those older than 90 days', async () => {
    const { employer, job } = await createJob();
    await createNotification(employer, 'job_changed', job);
    clock.advanceTime({ seconds: 1 });
    await createNotification(employer, 'job_cancelled', job);
    clock.advanceTime({ days: 90 });

    await deleteOldNotifications(context);

    const remaining = await db.selectFrom('notifications').select('kind').execute();
    expect(remaining).toEqual([{ kind: 'job_cancelled' }]);
  });
});
