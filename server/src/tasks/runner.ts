import { millisecondsInHour } from 'date-fns/constants';
import { parseCronItems, run, type CronItem, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from '../context.ts';
import { isConnectionError } from '../db/connectionErrors.ts';
import { buildQueueOptions } from './queue.ts';
import { queuedTasks, scheduledTasks } from './taskList.ts';

const TASK_CONCURRENCY = 4;
const FETCH_BATCH_SIZE = 16;
const FETCH_DELAY_MS = 100;

export interface TaskRunner {
  /** Waits for the tasks that are running. */
  stop(): Promise<void>;
}

export function buildTaskList(context: AppContext): TaskList {
  const taskList: TaskList = {};
  for (const [name, runTask] of Object.entries(queuedTasks)) {
    // enqueueTask has checked the payload against this name's type.
    taskList[name] = (payload) => runTask(context, payload as never);
  }
  for (const [name, { runTask }] of Object.entries(scheduledTasks)) {
    taskList[name] = () => runTask(context);
  }
  return taskList;
}

function buildCronItems(): CronItem[] {
  return Object.entries(scheduledTasks).map(([task, { schedule }]) => ({
    task,
    match: schedule,
    // The key merges the runs that were missed during downtime, and those that wait for a retry.
    options: { backfillPeriod: millisecondsInHour, jobKey: task },
  }));
}

export async function startTaskRunner(context: AppContext, pool: pg.Pool): Promise<TaskRunner> {
  // graphile-worker does not await the statement that records a task's result, so a database
  // outage at that moment would end the process. unlockAbandonedTasks recovers the task.
  function handleRejection(reason: unknown): void {
    if (!isConnectionError(reason)) throw reason;
    context.logger.warn({ err: reason }, 'task result was not recorded');
  }

  const runner = await run({
    ...buildQueueOptions(pool, context.logger),
    concurrency: TASK_CONCURRENCY,
    preset: {
      worker: {
        // By default every process queries the queue for each new task, so for each chat message.
        localQueue: {
          size: FETCH_BATCH_SIZE,
          refetchDelay: { durationMs: FETCH_DELAY_MS, threshold: FETCH_BATCH_SIZE },
        },
      },
    },
    taskList: buildTaskList(context),
    parsedCronItems: parseCronItems(buildCronItems()),
  });
  process.on('unhandledRejection', handleRejection);

  return {
    async stop() {
      await runner.stop();
      process.off('unhandledRejection', handleRejection);
    },
  };
}
