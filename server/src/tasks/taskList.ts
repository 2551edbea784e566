import type { AppContext } from '../context.ts';
import { revokeAppleGrant } from '../modules/auth/appleGrantService.ts';
import { deleteExpiredCredentials } from '../modules/auth/service.ts';
import { deleteOldReports, emailReport } from '../modules/moderation/reportService.ts';
import {
  completeOverdueJobs,
  expireJobs,
  sendConfirmationReminders,
} from '../modules/jobs/tasks.ts';
import { sendJobAlerts } from '../modules/notifications/alertTasks.ts';
import {
  emailUnreadMessage,
  emailUnreadNotification,
} from '../modules/notifications/emailTasks.ts';
import { pushMessage, pushNotifications } from '../modules/notifications/pushTasks.ts';
import { deleteOldNotifications } from '../modules/notifications/service.ts';
import { publishUnansweredRatings } from '../modules/ratings/service.ts';
import { deleteExpiredRateLimits, unlockAbandonedTasks } from './maintenance.ts';
import type { TaskPayloads } from './queue.ts';

type QueuedTasks = {
  [Name in keyof TaskPayloads]: (context: AppContext, payload: TaskPayloads[Name]) => Promise<void>;
};

interface ScheduledTask {
  /** A cron expression that matches at least once an hour. */
  schedule: string;
  /** Handles everything that is due, so that one run catches up after downtime. */
  runTask: (context: AppContext) => Promise<void>;
}

export const queuedTasks: QueuedTasks = {
  emailReport,
  emailUnreadMessage,
  emailUnreadNotification,
  pushMessage,
  pushNotifications,
  revokeAppleGrant,
  sendJobAlerts,
};

export const scheduledTasks: Record<string, ScheduledTask> = {
  expireJobs: { schedule: '0 * * * *', runTask: expireJobs },
  completeOverdueJobs: { schedule: '5 * * * *', runTask: completeOverdueJobs },
  // Some time zones are 30 or 45 minutes off the hour.
  sendConfirmationReminders: { schedule: '*/15 * * * *', runTask: sendConfirmationReminders },
  publishUnansweredRatings: { schedule: '10 * * * *', runTask: publishUnansweredRatings },
  unlockAbandonedTasks: { schedule: '* * * * *', runTask: unlockAbandonedTasks },
  deleteExpiredRateLimits: { schedule: '20 * * * *', runTask: deleteExpiredRateLimits },
  deleteExpiredCredentials: { schedule: '25 * * * *', runTask: deleteExpiredCredentials },
  deleteOldReports: { schedule: '35 * * * *', runTask: deleteOldReports },
  deleteOldNotifications: { schedule: '40 * * * *', runTask: deleteOldNotifications },
};
