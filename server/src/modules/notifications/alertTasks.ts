import { subHours } from 'date-fns/subHours';
import { splitIntoBatches } from '../../batches.ts';
import type { AppContext } from '../../context.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import type { TaskPayloads } from '../../tasks/queue.ts';
import { findAlertHistories, findOpenJob, findSubscriberIds } from './alertQueries.ts';
import type { NotificationInput } from './schemas.ts';
import { createNotifications } from './service.ts';

const MAX_ALERTS_PER_WINDOW = 5;
const ALERT_WINDOW_HOURS = 24;
// Chat frames wait behind the frames of one batch, so a batch stays small.
const ALERT_BATCH_SIZE = 500;

/** Safe to repeat: a second run alerts only the subscribers that the first did not reach. */
export async function sendJobAlerts(
  { db, clock }: AppContext,
  { jobId }: TaskPayloads['sendJobAlerts'],
): Promise<void> {
  const now = clock.now();
  const job = await findOpenJob(db, jobId, now);
  if (!job) return;

  const windowStart = subHours(now, ALERT_WINDOW_HOURS);
  const subscriberIds = await findSubscriberIds(db, job);
  for (const userIds of splitIntoBatches(subscriberIds, ALERT_BATCH_SIZE)) {
    await db.transaction().execute(async (transaction) => {
      // Jobs that are published together must not each count the same earlier alerts.
      await acquireTransactionLock(transaction, 'jobAlerts');
      const histories = await findAlertHistories(transaction, userIds, jobId, windowStart);
      const alerts = histories
        .filter((history) => history.alertCount < MAX_ALERTS_PER_WINDOW && !history.isNotifiedOfJob)
        .map(({ userId }): NotificationInput => ({
          userId,
          kind: 'job_alert',
          jobId,
          actorId: job.employerId,
        }));
      await createNotifications(transaction, alerts, now);
    });
  }
}
