import { onTestFinished } from 'vitest';
import { spawnServer } from '../../dev/serverProcess.ts';
import { buildDevSettings } from '../../dev/settings.ts';
import { clock, databaseUrl, inbox } from './testServer.ts';

/**
 * Starts the production entry on this file's database, and kills it after the test. The process
 * reads the system time, so the test clock is set to that too: create the test's data afterwards.
 */
export async function startServerProcess(settings: Record<string, string> = {}) {
  clock.setTime(new Date());
  const serverProcess = await spawnServer(['--import', 'tsx', 'src/main.ts'], {
    ...buildDevSettings(databaseUrl, inbox.url),
    ...settings,
  });
  onTestFinished(async () => {
    await serverProcess.stop('SIGKILL');
  });
  return serverProcess;
}
