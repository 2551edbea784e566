import type { z } from 'zod';
import type {
  NotificationKind,
  notificationSchema,
} from '../../src/modules/notifications/schemas.ts';
import { createNotifications } from '../../src/modules/notifications/service.ts';
import type { TestJob } from './jobs.ts';
import { clock, db } from './testServer.ts';
import type { TestUser } from './users.ts';

/** Creates a notification from the job's employer, without the action that would cause it. */
export function createNotification(user: TestUser, kind: NotificationKind, job: TestJob) {
  const input = { userId: user.id, kind, jobId: job.id, actorId: job.employerId };
  return createNotifications(db, [input], clock.now());
}

export async function getNotifications(user: TestUser) {
  const response = await user.get('/notifications').expect(200);
  return response.body.items as z.output<typeof notificationSchema>[];
}
