import { describe, expect, it } from 'vitest';
import {
  buildRange,
  createConversation,
  createMessage,
  createMessages,
  createSecondDevice,
  getMessageBodies,
  readMessages,
} from '../support/chat.ts';
import { openSocket } from '../support/socket.ts';
import { clock, db } from '../support/testServer.ts';
import { createWorker, type TestUser } from '../support/users.ts';

describe('GET /conversations/{id}/messages', () => {
  function insertMessages(
    sender: TestUser,
    recipient: TestUser,
    conversationId: string,
    count: number,
  ) {
    const rows = buildRange(1, count).map((sequenceNumber) => ({
      conversationId,
      sequenceNumber,
      senderId: sender.id,
      recipientId: recipient.id,
      clientId: String(sequenceNumber),
      body: 'Hello',
      createdAt: clock.now(),
    }));
    return db.insertInto('messages').values(rows).execute();
  }

  it.each([
    { query: {}, first: 35, last: 64, nextCursor: 35 },
    { query: { beforeSequenceNumber: 35 }, first: 5, last: 34, nextCursor: 5 },
    { query: { beforeSequenceNumber: 31 }, first: 1, last: 30, nextCursor: null },
    { query: { afterSequenceNumber: 0 }, first: 1, last: 30, nextCursor: 30 },
    { query: { afterSequenceNumber: 3 }, first: 4, last: 33, nextCursor: 33 },
    { query: { afterSequenceNumber: 63 }, first: 64, last: 64, nextCursor: null },
  ])('returns $first to $last of 64 for $query', async ({ query, first, last, nextCursor }) => {
    const { worker, employer, conversationId } = await createConversation();
    await insertMessages(worker, employer, conversationId, 64);

    const response = await worker.get(`/conversations/${conversationId}/messages`, query);

    expect(response.body).toMatchObject({
      items: buildRange(first, last).map((sequenceNumber) => ({ sequenceNumber })),
      nextCursor,
    });
  });

  it('keeps the order of sending when the clock goes back', async () => {
    const { worker, conversationId } = await createConversation();
    await createMessage(worker, conversationId, { body: 'First' });
    clock.advanceTime({ minutes: -10 });
    await createMessage(worker, conversationId, { body: 'Second' });

    expect(await getMessageBodies(worker, conversationId)).toEqual(['First', 'Second']);
  });

  it('omits the messages of other conversations', async () => {
    const { worker, conversationId } = await createConversation();
    const otherConversation = await createConversation({ worker });
    await createMessage(worker, otherConversation.conversationId);

    expect(await getMessageBodies(worker, conversationId)).toEqual([]);
  });

  it('returns a removed message without its body', async () => {
    const { worker, conversationId } = await createConversation();
    await createMessage(worker, conversationId, { quickReplyKey: 'thank_you' });
    await db.updateTable('messages').set({ isRemoved: true }).execute();

    const response = await worker.get(`/conversations/${conversationId}/messages`);

    expect(response.body.items).toMatchObject([
      { sequenceNumber: 1, body: '', quickReplyKey: null, isRemoved: true },
    ]);
  });

  it('returns 404 to a user who is not a member', async () => {
    const { conversationId } = await createConversation();
    const nonMember = await createWorker();

    await nonMember.get(`/conversations/${conversationId}/messages`).expect(404);
  });

  it.each(['', 'abc', '-1', '1.5', '2147483648'])(
    'returns 400 for afterSequenceNumber=%j',
    async (afterSequenceNumber) => {
      const { worker, conversationId } = await createConversation();

      const response = await worker
        .get(`/conversations/${conversationId}/messages`, { afterSequenceNumber })
        .expect(400);

      expect(response.body.errors).toHaveProperty('afterSequenceNumber');
    },
  );
});

describe('message:read', () => {
  async function sendReceipt(reader: TestUser, conversationId: string, sequenceNumber: number) {
    const socket = await openSocket(reader);
    socket.sendFrame({ type: 'message:read', conversationId, sequenceNumber });
    await socket.waitForPong();
  }

  async function getUnreadMessageCount(user: TestUser) {
    return (await user.get('/me/unread-counts').expect(200)).body.messageCount;
  }

  it('marks the received messages up to the sequence number', async () => {
    const { worker, employer, conversationId } = await createConversation();
    await createMessages(employer, conversationId, 3);

    await sendReceipt(worker, conversationId, 2);

    expect(await getUnreadMessageCount(worker)).toBe(1);
  });

  it('tells the sender the last message that was read', async () => {
    const { worker, employer, conversationId } = await createConversation();
    await createMessages(employer, conversationId, 2);
    const socket = await openSocket(employer);

    await sendReceipt(worker, conversationId, 99);

    expect(await socket.waitForFrame('message:read')).toEqual({
      type: 'message:read',
      conversationId,
      sequenceNumber: 2,
      readerId: worker.id,
    });
  });

  it("tells the reader's other device", async () => {
    const { worker, employer, conversationId } = await createConversation();
    await createMessage(employer, conversationId);
    const socket = await openSocket(await createSecondDevice(worker));

    await sendReceipt(worker, conversationId, 1);

    expect(await socket.waitForFrame('message:read')).toMatchObject({ readerId: worker.id });
  });

  it('keeps the first readAt when it is repeated', async () => {
    const { worker, employer, conversationId } = await createConversation();
    await createMessage(employer, conversationId);
    await readMessages(worker, conversationId, 1);
    clock.advanceTime({ minutes: 10 });

    await sendReceipt(worker, conversationId, 1);

    const response = await employer.get(`/conversations/${conversationId}/messages`);
    expect(response.body.items).toMatchObject([{ readAt: '2027-01-14T15:00:00.000Z' }]);
  });

  it("does not mark the reader's own messages", async () => {
    const { worker, employer, conversationId } = await createConversation();
    await createMessage(worker, conversationId);

    await sendReceipt(worker, conversationId, 1);

    expect(await getUnreadMessageCount(employer)).toBe(1);
  });

  it('does not mark the messages of another conversation', async () => {
    const { worker, employer, conversationId } = await createConversation();
    const otherConversation = await createConversation({ worker, employer });
    await createMessage(employer, otherConversation.conversationId);

    await sendReceipt(worker, conversationId, 1);

    expect(await getUnreadMessageCount(worker)).toBe(1);
  });

  it('has no effect from a user who is not a member', async () => {
    const { worker, employer, conversationId } = await createConversation();
    await createMessage(employer, conversationId);

    await sendReceipt(await createWorker(), conversationId, 1);

    expect(await getUnreadMessageCount(worker)).toBe(1);
  });
});
