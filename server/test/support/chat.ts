import { randomUUID } from 'node:crypto';
import { createSession } from '../../src/http/authentication.ts';
import type { MessageInput } from '../../src/modules/chat/schemas.ts';
import { markMessagesRead, sendMessage } from '../../src/modules/chat/service.ts';
import { publishFrames } from '../../src/realtime/events.ts';
import { createApplication } from './jobs.ts';
import type { TestSocket } from './socket.ts';
import { clock, context, db } from './testServer.ts';
import { createClient, type TestUser } from './users.ts';

export async function createConversation(options: Parameters<typeof createApplication>[0] = {}) {
  const applied = await createApplication(options);
  return { ...applied, conversationId: applied.application.conversationId };
}

/** The same user with another session. */
export async function createSecondDevice(user: TestUser) {
  const token = await createSession(db, user.accountId, clock.now());
  return { ...user, ...createClient(token), token };
}

/** Sends a message without opening a socket. */
export function createMessage(
  sender: TestUser,
  conversationId: string,
  overrides: Partial<MessageInput> = {},
) {
  return sendMessage(context, sender.id, {
    conversationId,
    clientId: randomUUID(),
    body: 'Can you start at 7?',
    ...overrides,
  });
}

export async function createMessages(sender: TestUser, conversationId: string, count: number) {
  for (let index = 0; index < count; index += 1) await createMessage(sender, conversationId);
}

export function readMessages(reader: TestUser, conversationId: string, sequenceNumber: number) {
  return markMessagesRead(context, reader.id, { conversationId, sequenceNumber });
}

export async function getMessageBodies(user: TestUser, conversationId: string) {
  const response = await user.get(`/conversations/${conversationId}/messages`).expect(200);
  return response.body.items.map(({ body }: { body: string }) => body);
}

/** Resolves once `socket` has every frame published so far, since frames arrive in order. */
export async function waitForPublishedFrames(user: TestUser, socket: TestSocket) {
  const pongCount = socket.getFrames('pong').length;
  await publishFrames(db, [{ userIds: [user.id], frame: { type: 'pong' } }]);
  await socket.waitForFrames('pong', pongCount + 1);
}

/** The integers from `first` to `last`, inclusive. */
export function buildRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
