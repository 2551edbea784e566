import { Logger as WorkerLogger, runMigrations, type RunnerOptions } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../db/database.ts';

// graphile-worker logs every completed task at the info level.
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

/** The payload of each queued task, by task name. */
export interface TaskPayloads {
  pushMessage: { messageId: string };
  pushNotifications: { notificationIds: string[] };
  emailUnreadMessage: { conversationId: string; recipientId: string };
  emailUnreadNotification: { notificationId: string };
  emailReport: { reportId: string };
  revokeAppleGrant: { encryptedGrant: string };
  sendJobAlerts: { jobId: string };
}

export interface Task<Name extends keyof TaskPayloads = keyof TaskPayloads> {
  name: Name;
  payload: TaskPayloads[Name];
  runAt: Date;
  /** The task replaces a waiting one that has the same key. */
  key?: string;
  /** Of the tasks that are due, the lowest number runs first. The default is 0. */
  priority?: number;
}

/** Adds tasks in the caller's transaction, so that a rollback discards them. */
export async function enqueueTasks(db: Database, tasks: Task[]): Promise<void> {
  if (tasks.length === 0) return;
  const specs = tasks.map(({ name, payload, runAt, key, priority }) => ({
    identifier: name,
    payload,
    run_at: runAt,
    job_key: key,
    priority,
  }));
  await sql`
    SELECT FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ))
  `.execute(db);
}

export function enqueueTask<Name extends keyof TaskPayloads>(
  db: Database,
  name: Name,
  payload: TaskPayloads[Name],
  runAt: Date,
): Promise<void> {
  return enqueueTasks(db, [{ name, payload, runAt }]);
}

export function buildQueueOptions(pool: pg.Pool, logger: Logger): RunnerOptions {
  return {
    pgPool: pool,
    // The server's own shutdown stops the runner.
    noHandleSignals: true,
    // runAt comes from the server's Clock, so it must not be compared with the database's time.
    useNodeTime: true,
    logger: new WorkerLogger(() => (level, message) => {
      logger[LOG_LEVELS[level]](message);
    }),
  };
}

export async function migrateTaskQueue(pool: pg.Pool, logger: Logger): Promise<void> {
  await runMigrations(buildQueueOptions(pool, logger));
}
