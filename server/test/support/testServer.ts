import { runOnce } from 'graphile-worker';
import { inject, vi } from 'vitest';
import { createRecordingPushService, type RecordedPush } from '../../dev/recordingPushService.ts';
import { buildDevSettings } from '../../dev/settings.ts';
import { startSmtpInbox } from '../../dev/smtpInbox.ts';
import { parseConfig } from '../../src/config.ts';
import { createLogger } from '../../src/logger.ts';
import { createServer, type ServerOptions } from '../../src/server.ts';
import { buildQueueOptions } from '../../src/tasks/queue.ts';
import { buildTaskList } from '../../src/tasks/runner.ts';
import { TestClock } from './testClock.ts';
import { createWorkerDatabase } from './workerDatabases.ts';

// Each Vitest worker has one database, SMTP inbox and server, which its files use in turn.
// setup.ts resets the data, clock, inbox, pushes and log before each test, but not the places.

export const databaseUrl = await createWorkerDatabase(inject('templateDatabaseUrl'));
export const inbox = await startSmtpInbox();
export const clock = new TestClock();
export const logLines: string[] = [];
export const pushes: RecordedPush[] = [];

/** Starts a server on this worker's database. Its tasks run only through runDueTasks. */
export async function startServer(options: ServerOptions = {}, settings = {}) {
  const config = parseConfig({ ...buildDevSettings(databaseUrl, inbox.url), ...settings });
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const instance = createServer(config, {
    clock,
    logger,
    createPushService: (db) => createRecordingPushService(db, (push) => pushes.push(push)),
    ...options,
  });
  const port = await instance.startListening('127.0.0.1');
  return { ...instance, url: `http://127.0.0.1:${port}` };
}

export const server = await startServer();
export const { context } = server;
export const { db } = context;

/** Runs the queued tasks that are due at the test clock's time. */
export async function runDueTasks() {
  // The task queue reads the time from Date.
  vi.setSystemTime(clock.now());
  try {
    // Only with batching does runOnce wait until each task's result is recorded.
    const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
    await runOnce(
      { ...buildQueueOptions(server.pool, context.logger), preset },
      buildTaskList(context),
    );
  } finally {
    vi.useRealTimers();
  }
}
