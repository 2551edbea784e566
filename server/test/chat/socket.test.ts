import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createConversation, createMessage, createSecondDevice } from '../support/chat.ts';
import { openSocket, WAIT_OPTIONS } from '../support/socket.ts';
import { runWithWritesBlocked, waitForBlockedWrite } from '../support/tableLock.ts';
import { clock, server, startServer } from '../support/testServer.ts';
import { createAccount, createClient, createWorker, type TestUser } from '../support/users.ts';

const UPGRADE_HEADERS = { Connection: 'Upgrade', Upgrade: 'websocket' };

function openSockets(user: TestUser, count: number) {
  return Promise.all(Array.from({ length: count }, () => openSocket(user)));
}

describe('handshake', () => {
  it.each([
    ['no token', undefined],
    ['an unknown token', 'unknown'],
  ])('returns 401 for %s', async (_description, token) => {
    await createClient(token).get('/socket').set(UPGRADE_HEADERS).expect(401);
  });

  it('returns 401 for a token that is sent as a subprotocol', async () => {
    const { token } = await createWorker();
    const headers = { ...UPGRADE_HEADERS, 'Sec-WebSocket-Protocol': `bearer, ${token}` };

    await createClient().get('/socket').set(headers).expect(401);
  });

  it('returns 403 before onboarding', async () => {
    const account = await createAccount();

    await account.get('/socket').set(UPGRADE_HEADERS).expect(403);
  });

  it('returns 404 for another path', async () => {
    const worker = await createWorker();

    await worker.get('/chat').set(UPGRADE_HEADERS).expect(404);
  });

  it('closes with 4401 when the session ends during the handshake', async () => {
    const worker = await createWorker();
    // After an hour, authentication writes lastUsedAt once it has accepted the token.
    clock.advanceTime({ hours: 1 });

    const { opening } = await runWithWritesBlocked('sessions', async (transaction) => {
      const opening = openSocket(worker);
      await waitForBlockedWrite();
      await transaction.deleteFrom('sessions').execute();
      return { opening };
    });

    const socket = await opening;
    expect(await socket.closeCode).toBe(4401);
  });

  it("returns 429 for a user's 11th socket", async () => {
    const worker = await createWorker();
    await openSockets(worker, 10);

    const response = await worker.get('/socket').set(UPGRADE_HEADERS);

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': '30' },
      text: 'sockets are limited to 10 per user',
    });
  });

  it('does not count a closed socket towards the limit', async () => {
    const worker = await createWorker();
    await openSockets(worker, 9);
    const tenthSocket = await openSocket(worker);

    tenthSocket.webSocket.close();

    await expect(vi.waitFor(() => openSocket(worker), WAIT_OPTIONS)).resolves.toBeDefined();
  });
});

describe('frames', () => {
  it('answers a ping of 16 KB with pong', async () => {
    const socket = await openSocket(await createWorker());

    socket.webSocket.send('{"type":"ping"}'.padEnd(16_384));

    expect(await socket.waitForFrame('pong')).toEqual({ type: 'pong' });
  });

  it.each([
    [1009, 'a frame over 16 KB', '{"type":"ping"}'.padEnd(16_385)],
    [1008, 'malformed JSON', '{"type":'],
    [1008, 'binary data', Buffer.from([0xff, 0x00])],
    [1008, 'an unknown type', '{"type":"message:delete"}'],
    [1008, 'a message without a clientId', '{"type":"message:send","body":"Hello"}'],
    [1008, 'a malformed receipt', '{"type":"message:read","conversationId":"42"}'],
  ])('closes with %i after %s', async (expectedCode, _description, data) => {
    const socket = await openSocket(await createWorker());

    socket.webSocket.send(data);

    expect(await socket.closeCode).toBe(expectedCode);
  });
});

describe('heartbeat', () => {
  async function openSocketWithFakeIntervals() {
    const worker = await createWorker();
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    return openSocket(worker);
  }

  it('drops a socket that has not answered a ping after 30 seconds', async () => {
    const socket = await openSocketWithFakeIntervals();

    vi.advanceTimersByTime(60_000);

    expect(await socket.closeCode).toBe(1006);
  });

  it('keeps a socket that answers', async () => {
    const socket = await openSocketWithFakeIntervals();
    vi.advanceTimersByTime(30_000);
    await once(socket.webSocket, 'ping');
    await socket.waitForPong();

    vi.advanceTimersByTime(30_000);

    await expect(socket.waitForPong()).resolves.toBeUndefined();
  });
});

describe('two server instances', () => {
  async function startSecondServer() {
    const secondServer = await startServer();
    onTestFinished(() => secondServer.stop());
    return secondServer;
  }

  async function terminateListenConnections() {
    await server.pool.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'sunup_events'
    `);
  }

  it('delivers a message to a socket on the other instance', async () => {
    const { worker, employer, conversationId } = await createConversation();
    const employerSocket = await openSocket(employer, (await startSecondServer()).url);
    const workerSocket = await openSocket(worker);

    await workerSocket.sendMessage(conversationId, 'Hello');

    const { message } = await employerSocket.waitForFrame('message:new');
    expect(message.body).toBe('Hello');
  });

  it("closes a session's sockets on both instances with 4401 at sign-out", async () => {
    const worker = await createWorker();
    const localSocket = await openSocket(worker);
    const remoteSocket = await openSocket(worker, (await startSecondServer()).url);
    await remoteSocket.waitForPong();

    await worker.delete('/auth/session').expect(204);

    expect([await localSocket.closeCode, await remoteSocket.closeCode]).toEqual([4401, 4401]);
  });

  it("keeps the socket of the user's other session at sign-out", async () => {
    const { worker, employer, conversationId } = await createConversation();
    const socket = await openSocket(await createSecondDevice(worker));

    await worker.delete('/auth/session').expect(204);

    await createMessage(employer, conversationId);
    await socket.waitForFrame('message:new');
    await expect(socket.waitForPong()).resolves.toBeUndefined();
  });

  it('closes sockets with 1012 when LISTEN is terminated, and delivers to new ones', async () => {
    const { worker, employer, conversationId } = await createConversation();
    const { url } = await startSecondServer();
    const oldSockets = [await openSocket(employer, url), await openSocket(worker)];

    await terminateListenConnections();

    expect(await Promise.all(oldSockets.map(({ closeCode }) => closeCode))).toEqual([1012, 1012]);
    const employerSocket = await vi.waitFor(() => openSocket(employer, url), WAIT_OPTIONS);
    const workerSocket = await vi.waitFor(() => openSocket(worker), WAIT_OPTIONS);
    await workerSocket.sendMessage(conversationId, 'Hello');
    const { message } = await employerSocket.waitForFrame('message:new');
    expect(message.body).toBe('Hello');
  });
});
