import { parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from '../context.ts';
import { buildQueueOptions } from './queue.ts';
import { queuedTasks, scheduledTasks } from './taskList.ts';

const TASK_CONCURRENCY = 4;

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

export function startTaskRunner(context: AppContext, pool: pg.Pool): Promise<Runner> {
  return run({
    ...buildQueueOptions(pool, context.logger),
    concurrency: TASK_CONCURRENCY,
    taskList: buildTaskList(context),
    parsedCronItems: parseCronItems(
      Object.entries(scheduledTasks).map(([task, { schedule }]) => ({ task, match: schedule })),
    ),
  });
}
