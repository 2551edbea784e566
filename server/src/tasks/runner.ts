import { millisecondsInHour } from 'date-fns/constants';
import {
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from '../context.ts';
import { startPolling } from '../polling.ts';
import { buildQueueOptions } from './queue.ts';
import { queuedTasks, scheduledTasks } from './taskList.ts';

const TASK_CONCURRENCY = 4;
const FETCH_BATCH_SIZE = 16;
const FETCH_DELAY_MS = 100;
const RESTART_INTERVAL_MS = 1_000;

export interface TaskRunner {
  /** Waits until the running tasks have finished and their results are recorded. */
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

function buildRunnerOptions(context: AppContext, pool: pg.Pool): RunnerOptions {
  return {
    ...buildQueueOptions(pool, context.logger),
    concurrency: TASK_CONCURRENCY,
    taskList: buildTaskList(context),
    parsedCronItems: parseCronItems(buildCronItems()),
    preset: {
      worker: {
        // By default every process queries the queue for each new task, so for each chat message.
        localQueue: {
          size: FETCH_BATCH_SIZE,
          refetchDelay: { durationMs: FETCH_DELAY_MS, threshold: FETCH_BATCH_SIZE },
        },
        // Without batching, graphile-worker does not await the statement that records a task's
        // result, so its failure is an unhandled rejection that ends the process.
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
      },
    },
  };
}

async function stopRunner(runner: Runner): Promise<void> {
  // stop() rejects if the runner has already stopped itself.
  await runner.stop().catch(() => undefined);
}

/**
 * A graphile-worker runner shuts down when it cannot record a task's result, as during a database
 * outage, so this replaces it. unlockAbandonedTasks recovers that task.
 */
export async function startTaskRunner(context: AppContext, pool: pg.Pool): Promise<TaskRunner> {
  let isRunning = false;
  let currentRunner = await startRunner();
  const poller = startPolling(RESTART_INTERVAL_MS, replaceStoppedRunner);

  async function startRunner(): Promise<Runner> {
    const runner = await run(buildRunnerOptions(context, pool));
    isRunning = true;
    // Not runner.promise, which can stay pending after several results have failed.
    runner.events.once('pool:gracefulShutdown', () => (isRunning = false));
    return runner;
  }

  async function replaceStoppedRunner(): Promise<void> {
    if (isRunning) return;
    void stopRunner(currentRunner);
    try {
      currentRunner = await startRunner();
    } catch (error) {
      context.logger.warn({ err: error }, 'task runner did not restart');
    }
  }

  return {
    async stop() {
      await poller.stop();
      await stopRunner(currentRunner);
    },
  };
}
