import { Logger as WorkerLogger, runMigrations, type RunnerOptions } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../db/database.ts';

/** The payload of each queued task, by task name. */
export interface TaskPayloads {
  emailReport: { reportId: string };
  sendJobAlerts: { jobId: string };
}

/** Adds a task in the caller's transaction, so that a rollback discards it. */
export async function enqueueTask<Name extends keyof TaskPayloads>(
  db: Database,
  name: Name,
  payload: TaskPayloads[Name],
  runAt: Date,
): Promise<void> {
  await sql`SELECT graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, run_at => ${runAt})`.execute(db);
}

export function buildQueueOptions(pool: pg.Pool, logger: Logger): RunnerOptions {
  return {
    pgPool: pool,
    // The server's own shutdown stops the runner.
    noHandleSignals: true,
    // runAt comes from the server's Clock, so it must not be compared with the database's time.
    useNodeTime: true,
    logger: new WorkerLogger(() => (level, message) => {
      logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  };
}

export async function migrateTaskQueue(pool: pg.Pool, logger: Logger): Promise<void> {
  await runMigrations(buildQueueOptions(pool, logger));
}
