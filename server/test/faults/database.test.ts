import { describe, expect, it, vi } from 'vitest';
import { createConversation, createMessage } from '../support/chat.ts';
import { createOverdueHireEmail, startServerProcess } from '../support/serverProcess.ts';
import { openSocket, WAIT_OPTIONS } from '../support/socket.ts';
import { startProcessWithStalledEmail } from '../support/stalledEmail.ts';
import { startTcpProxy } from '../support/tcpProxy.ts';
import { databaseUrl, inbox } from '../support/testServer.ts';
import { createClient } from '../support/users.ts';

// More than the pool has connections, so that the outage reaches every one of them.
const REQUEST_COUNT = 20;
const MAX_RESPONSE_TIME_MS = 10_000;

/** Sends concurrent reads and writes, and returns their distinct statuses. */
async function getStatuses(client: ReturnType<typeof createClient>) {
  const requests = Array.from({ length: REQUEST_COUNT }, (_, index) =>
    index % 2 ? client.get('/me') : client.put('/me/push-token', { token: 'phone' }),
  );
  const responses = await Promise.all(
    requests.map((request) => request.timeout(MAX_RESPONSE_TIME_MS)),
  );
  return new Set(responses.map(({ status }) => status));
}

describe('PostgreSQL outage', () => {
  it.each(['refuseConnections', 'dropTraffic'] as const)(
    'answers 503 during %s, then serves the same session again',
    async (startOutage) => {
      const proxy = await startTcpProxy(databaseUrl);
      const { url } = await startServerProcess({ DATABASE_URL: proxy.url });
      const { worker } = await createConversation();
      const client = createClient(worker.token, url);
      await getStatuses(client);

      proxy[startOutage]();
      expect(await getStatuses(client)).toEqual(new Set([503]));

      await proxy.restoreService();
      await expect.poll(() => getStatuses(client), WAIT_OPTIONS).toEqual(new Set([200, 204]));
    },
  );

  it.each(['refuseConnections', 'dropTraffic'] as const)(
    'closes sockets with 1012 during %s, then runs tasks and delivers frames again',
    async (startOutage) => {
      const proxy = await startTcpProxy(databaseUrl);
      const { url } = await startServerProcess({ DATABASE_URL: proxy.url });
      const { worker, employer, conversationId } = await createConversation();
      const oldSocket = await openSocket(worker, url);
      await oldSocket.waitForPong();

      proxy[startOutage]();
      expect(await oldSocket.closeCode).toBe(1012);

      await proxy.restoreService();
      const newSocket = await vi.waitFor(() => openSocket(worker, url), WAIT_OPTIONS);
      await createMessage(employer, conversationId);
      expect(await newSocket.waitForFrame('push:new')).toMatchObject({ kind: 'message_received' });
    },
  );

  it('runs later tasks after the result of one could not be recorded', async () => {
    const databaseProxy = await startTcpProxy(databaseUrl);
    const { serverProcess, smtpProxy } = await startProcessWithStalledEmail({
      DATABASE_URL: databaseProxy.url,
    });
    databaseProxy.refuseConnections();
    smtpProxy.refuseConnections();
    await serverProcess.waitForLogMessage('task runner did not restart');

    await Promise.all([databaseProxy.restoreService(), smtpProxy.restoreService()]);
    const worker = await createOverdueHireEmail();

    await expect.poll(() => inbox.emails.map(({ to }) => to), WAIT_OPTIONS).toContain(worker.email);
  });
});
