import { afterAll, beforeEach, vi } from 'vitest';
import { deleteAllData } from '../../dev/deleteAllData.ts';
import { START_TIME } from './testClock.ts';
import { clock, inbox, logLines, pushes, server } from './testServer.ts';

beforeEach(async ({ onTestFailed }) => {
  await deleteAllData(server.pool);
  clock.setTime(START_TIME);
  inbox.emails.length = 0;
  logLines.length = 0;
  pushes.length = 0;
  onTestFailed(() =>
    console.error(logLines.filter((line) => line.includes('"level":50')).join('')),
  );
});

// The worker's next file uses the same server.
afterAll(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});
