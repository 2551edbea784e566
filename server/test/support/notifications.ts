import type { z } from 'zod';
import type {
  NotificationKind,
  notificationSchema,
} from '../../src/modules/notifications/schemas.ts';
import { createNotifications } from '../../src/modules/notifications/service.ts';
import type { TestJob } from './jobs.ts';
import { clock, db, pushes, runDueTasks } from './testServer.ts';
import { createWorker, type TestUser } from './users.ts';

/** Creates a notification from the job's employer, without the action that would cause it. */
export function createNotification(user: TestUser, kind: NotificationKind, job: TestJob) {
  const input = { userId: user.id, kind, jobId: job.id, actorId: job.employerId };
  return createNotifications(db, [input], clock.now());
}

export async function getNotifications(user: TestUser) {
  const response = await user.get('/notifications').expect(200);
  return response.body.items as z.output<typeof notificationSchema>[];
}

/** Runs the due tasks, and returns every push that `user` has received by then. */
export async function deliverPushes(user: TestUser) {
  await runDueTasks();
  return pushes.filter(({ userId }) => userId === user.id);
}

/** A worker with job alerts, whose home area is 9 km from the default job. */
export async function createSubscriber(jobAlert = {}) {
  const worker = await createWorker();
  await worker
    .patch('/me', { jobAlert: { radiusKm: 25, categories: [], ...jobAlert } })
    .expect(200);
  return worker;
}
