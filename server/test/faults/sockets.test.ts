import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { publishFrames } from '../../src/realtime/events.ts';
import {
  createConversation,
  createMessage,
  getMessageBodies,
  waitForPublishedFrames,
} from '../support/chat.ts';
import { startServerProcess } from '../support/serverProcess.ts';
import { openSocket } from '../support/socket.ts';
import { runWithWritesBlocked, waitForBlockedWrite } from '../support/tableLock.ts';
import { db } from '../support/testServer.ts';

it('drops a client that never reads its socket', async () => {
  const { url } = await startServerProcess();
  const { worker, employer, conversationId } = await createConversation();
  const message = await createMessage(employer, conversationId, { body: '👷'.repeat(1000) });
  const readingSocket = await openSocket(employer, url);
  const pausedSocket = await openSocket(worker, url);
  pausedSocket.webSocket.pause();

  // 17 MB, which is more than the kernel's socket buffers hold.
  const frames = Array.from({ length: 4_000 }, (_, sequenceNumber) => ({
    userIds: [worker.id],
    frame: { type: 'message:new' as const, message: { ...message, sequenceNumber } },
  }));
  await publishFrames(db, frames);

  await waitForPublishedFrames(employer, readingSocket);
  pausedSocket.webSocket.resume();
  expect(await pausedSocket.closeCode).toBe(1006);
});

it('closes with 1013, and stores no later message, when a write loses its connection', async () => {
  const { worker, conversationId } = await createConversation();
  const socket = await openSocket(worker);

  await runWithWritesBlocked('messages', async () => {
    socket.sendFrame({ type: 'message:send', conversationId, clientId: '1', body: 'First' });
    socket.sendFrame({ type: 'message:send', conversationId, clientId: '2', body: 'Second' });
    await sql`SELECT pg_terminate_backend(${await waitForBlockedWrite()}, 5000)`.execute(db);
  });

  expect(await socket.closeCode).toBe(1013);
  expect(await getMessageBodies(worker, conversationId)).toEqual([]);
});
