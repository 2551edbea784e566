import { describe, expect, it } from 'vitest';
import { createConversation, createMessage, getMessageBodies } from '../support/chat.ts';
import { runOperatorCommand } from '../support/moderation.ts';
import { openSocket } from '../support/socket.ts';
import type { TestUser } from '../support/users.ts';

describe('read-only conversations', () => {
  function blockUser(blocker: TestUser, blocked: TestUser) {
    return blocker.put(`/me/blocks/${blocked.id}`).expect(204);
  }

  describe.each<[string, (worker: TestUser, employer: TestUser) => Promise<unknown>]>([
    ['the worker blocks the employer', (worker, employer) => blockUser(worker, employer)],
    ['the employer blocks the worker', (worker, employer) => blockUser(employer, worker)],
    ['the employer deletes the account', (_worker, employer) => employer.delete('/me')],
    [
      'the employer is suspended',
      (_worker, employer) => runOperatorCommand('suspend', employer.id),
    ],
  ])('after %s', (_description, makeReadOnly) => {
    it('reports isReadOnly', async () => {
      const { worker, employer, conversationId } = await createConversation();

      await makeReadOnly(worker, employer);

      const response = await worker.get(`/conversations/${conversationId}`);
      expect(response.body.isReadOnly).toBe(true);
    });

    it("refuses the worker's message", async () => {
      const { worker, employer, conversationId } = await createConversation();
      const socket = await openSocket(worker);
      await makeReadOnly(worker, employer);

      const reply = await socket.sendMessage(conversationId, 'Hello');

      expect(reply).toMatchObject({ code: 'conversation_read_only' });
    });
  });

  it('keeps the messages of a deleted user', async () => {
    const { worker, employer, conversationId } = await createConversation();
    await createMessage(worker, conversationId, { body: 'Hello' });

    await worker.delete('/me').expect(204);

    expect(await getMessageBodies(employer, conversationId)).toEqual(['Hello']);
  });

  it('acknowledges again a message that was stored before the block', async () => {
    const { worker, employer, conversationId } = await createConversation();
    const { id, clientId } = await createMessage(worker, conversationId);
    await blockUser(employer, worker);
    const socket = await openSocket(worker);

    const reply = await socket.sendMessage(conversationId, 'Hello', { clientId });

    expect(reply).toMatchObject({ type: 'message:ack', id });
  });

  it('accepts messages after the block is removed', async () => {
    const { worker, employer, conversationId } = await createConversation();
    await blockUser(employer, worker);
    await employer.delete(`/me/blocks/${worker.id}`).expect(204);
    const socket = await openSocket(worker);

    const reply = await socket.sendMessage(conversationId, 'Hello');

    expect(reply.type).toBe('message:ack');
  });
});
