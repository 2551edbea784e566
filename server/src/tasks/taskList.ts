import type { AppContext } from '../context.ts';
import type { TaskPayloads } from './queue.ts';

type QueuedTasks = {
  [Name in keyof TaskPayloads]: (context: AppContext, payload: TaskPayloads[Name]) => Promise<void>;
};

interface ScheduledTask {
  /** A cron expression in UTC. */
  schedule: string;
  /** Handles everything that is due, so that one run catches up after downtime. */
  runTask: (context: AppContext) => Promise<void>;
}

export const queuedTasks: Partial<QueuedTasks> = {};

export const scheduledTasks: Record<string, ScheduledTask> = {};
