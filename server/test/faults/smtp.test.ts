import { describe, expect, it } from 'vitest';
import { createOverdueHireEmail, startServerProcess } from '../support/serverProcess.ts';
import { WAIT_OPTIONS } from '../support/socket.ts';
import { startTcpProxy } from '../support/tcpProxy.ts';
import { inbox } from '../support/testServer.ts';
import { createClient } from '../support/users.ts';

const APP_REQUEST_TIMEOUT_MS = 15_000;

describe.each(['refuseConnections', 'dropTraffic'] as const)('SMTP outage (%s)', (startOutage) => {
  async function startServerDuringOutage() {
    const proxy = await startTcpProxy(inbox.url);
    proxy[startOutage]();
    return { proxy, serverProcess: await startServerProcess({ SMTP_URL: proxy.url }) };
  }

  it("answers email_unavailable to a sign-in before the app's timeout", async () => {
    const { serverProcess } = await startServerDuringOutage();

    const response = await createClient(undefined, serverProcess.url)
      .post('/auth/code', { email: 'maria@example.com' })
      .timeout(APP_REQUEST_TIMEOUT_MS);

    expect(response).toMatchObject({ status: 503, body: { code: 'email_unavailable' } });
  });

  it('sends a queued email afterwards', async () => {
    const { proxy, serverProcess } = await startServerDuringOutage();
    const worker = await createOverdueHireEmail();
    await serverProcess.waitForLogMessage('Failed task');

    await proxy.restoreService();

    await expect.poll(() => inbox.emails, WAIT_OPTIONS).toMatchObject([{ to: worker.email }]);
  });
});
