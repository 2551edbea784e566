import { fork } from 'node:child_process';
import { once } from 'node:events';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

/** Starts the real server on its own temporary database, with the control routes of e2eMain.ts. */
export async function startTestServer() {
  const child = fork('dev/e2eMain.ts', { cwd: 'server', execArgv: ['--import', 'tsx'] });
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`test server exited with code ${exitCode}`)));
  });

  async function sendCommand<Result>(name: string, body = {}) {
    const response = await fetch(`${url}/control/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`control command ${name} returned ${response.status}`);
    return (await response.json()) as Result;
  }

  return {
    url,
    deleteAllData: () => sendCommand('delete-all-data'),
    seedDatabase: () => sendCommand('seed'),
    getTime: () => sendCommand<string>('get-time'),
    /** Time keeps running from the given instant. A page takes the server's time when it opens. */
    setTime: (time: string) => sendCommand('set-time', { time }),
    getEmails: (to: string) => sendCommand<Email[]>('get-emails', { to }),
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
