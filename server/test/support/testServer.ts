import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { deleteAllData } from '../../dev/deleteAllData.ts';
import { createRecordingPushService, type RecordedPush } from '../../dev/recordingPushService.ts';
import { buildDevSettings } from '../../dev/settings.ts';
import { startSmtpInbox } from '../../dev/smtpInbox.ts';
import { parseConfig } from '../../src/config.ts';
import { createPool } from '../../src/db/database.ts';
import { createLogger } from '../../src/logger.ts';
import { createServer, type ServerOptions } from '../../src/server.ts';
import { buildQueueOptions } from '../../src/tasks/queue.ts';
import { buildTaskList } from '../../src/tasks/runner.ts';
import { START_TIME, TestClock } from './testClock.ts';

// Importing this module gives the test file its own database, SMTP inbox and server.
// The data, clock, inbox, pushes and log are reset before each test.

export const databaseUrl = await createTemporaryDatabase('test', inject('templateDatabaseUrl'));
export const inbox = await startSmtpInbox();
export const clock = new TestClock();
export const logLines: string[] = [];
export const pushes: RecordedPush[] = [];

/** Starts a server on this file's database. Its tasks run only through runDueTasks. */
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

// Deleting thousands of users can exceed the statement timeout of the server's own pool.
const cleanupPool = createPool(databaseUrl, context.logger);

beforeEach(async ({ onTestFailed }) => {
  await deleteAllData(cleanupPool);
  clock.setTime(START_TIME);
  inbox.emails.length = 0;
  logLines.length = 0;
  pushes.length = 0;
  onTestFailed(() =>
    console.error(logLines.filter((line) => line.includes('"level":50')).join('')),
  );
});

afterAll(async () => {
  await server.stop();
  await cleanupPool.end();
  await inbox.stop();
  await dropDatabase(databaseUrl);
});
