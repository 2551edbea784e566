import { EventEmitter, once } from 'node:events';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { deleteExpiredRateLimits } from '../../src/tasks/maintenance.ts';
import { enqueueTasks } from '../../src/tasks/queue.ts';
import { startTaskRunner } from '../../src/tasks/runner.ts';
import { queuedTasks, scheduledTasks } from '../../src/tasks/taskList.ts';
import { WAIT_OPTIONS } from '../support/socket.ts';
import { clock, context, db, runDueTasks, server } from '../support/testServer.ts';

describe('scheduled tasks', () => {
  /** A runner queues the runs that were missed when it starts, and stopping waits for that. */
  async function restartTaskRunner(time: string) {
    clock.setTime(time);
    vi.setSystemTime(time);
    const runner = await startTaskRunner(context, server.pool);
    await runner.stop();
    await runDueTasks();
  }

  it.each(Object.entries(scheduledTasks))('schedules %s for every hour', (_name, { schedule }) => {
    expect(schedule).toMatch(/^\S+ \* \* \* \*$/);
  });

  it('catches up with one run when two processes start after a day of downtime', async () => {
    await restartTaskRunner('2027-01-14T15:30:30Z');
    const runTask = vi.spyOn(scheduledTasks.expireJobs!, 'runTask');
    onTestFinished(() => runTask.mockRestore());

    await restartTaskRunner('2027-01-15T15:30:30Z');
    await restartTaskRunner('2027-01-15T15:30:31Z');

    expect(runTask).toHaveBeenCalledOnce();
  });
});

describe('stopping a task runner', () => {
  async function countUnlockedTasks() {
    const { rows } = await sql`
      SELECT FROM graphile_worker.jobs WHERE task_identifier = 'sendJobAlerts' AND locked_at IS NULL
    `.execute(db);
    return rows.length;
  }

  it('returns the tasks that it has fetched but not started', async () => {
    const taskEvents = new EventEmitter();
    const runTask = vi.spyOn(queuedTasks, 'sendJobAlerts').mockImplementation(async () => {
      await once(taskEvents, 'finish');
    });
    onTestFinished(() => runTask.mockRestore());
    const task = { name: 'sendJobAlerts', payload: { jobId: '' }, runAt: new Date() };
    await enqueueTasks(db, Array(10).fill(task));
    const runner = await startTaskRunner(context, server.pool);
    await vi.waitUntil(() => runTask.mock.calls.length === 4, WAIT_OPTIONS);

    const stopping = runner.stop();
    onTestFinished(async () => {
      taskEvents.emit('finish');
      await stopping;
    });

    await expect.poll(countUnlockedTasks, WAIT_OPTIONS).toBe(6);
  });
});

describe('deleteExpiredRateLimits', () => {
  it('deletes only the rows that have expired', async () => {
    const nowMs = clock.now().getTime();
    const rows = [
      { key: 'expired', expire: nowMs - 1 },
      { key: 'current', expire: nowMs + 1 },
    ];
    await db.insertInto('rateLimits').values(rows).execute();

    await deleteExpiredRateLimits(context);

    expect(await db.selectFrom('rateLimits').select('key').execute()).toEqual([{ key: 'current' }]);
  });
});
