import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildRange,
  createConversation,
  createMessage,
  createSecondDevice,
  getMessageBodies,
  waitForPublishedFrames,
} from '../support/chat.ts';
import { openSocket } from '../support/socket.ts';
import { context, db, pushes, runDueTasks } from '../support/testServer.ts';
import { createWorker, type TestUser } from '../support/users.ts';

describe('delivery', () => {
  it('acknowledges the first message with sequence number 1', async () => {
    const { worker, conversationId } = await createConversation();
    const socket = await openSocket(worker);

    const reply = await socket.sendMessage(conversationId, 'Hello', { clientId: 'client-1' });

    expect(reply).toEqual({
      type: 'message:ack',
      clientId: 'client-1',
      id: expect.any(String),
      sequenceNumber: 1,
    });
  });

  it('sends the stored message to the recipient', async () => {
    const { worker, employer, conversationId } = await createConversation();
    const employerSocket = await openSocket(employer);
    const workerSocket = await openSocket(worker);

    await workerSocket.sendMessage(conversationId, ' Voy en camino ', {
      clientId: 'client-1',
      quickReplyKey: 'on_my_way',
    });

    const { message } = await employerSocket.waitForFrame('message:new');
    expect(message).toEqual({
      id: expect.any(String),
      conversationId,
      senderId: worker.id,
      clientId: 'client-1',
      sequenceNumber: 1,
      body: 'Voy en camino',
      quickReplyKey: 'on_my_way',
      isRemoved: false,
      createdAt: '2027-01-14T15:00:00.000Z',
      readAt: null,
    });
  });

  it("sends the message to the sender's other device", async () => {
    const { worker, conversationId } = await createConversation();
    const socket = await openSocket(await createSecondDevice(worker));

    await createMessage(worker, conversationId, { body: 'Hello' });

    expect(await socket.waitForFrame('message:new')).toMatchObject({ message: { body: 'Hello' } });
  });

  it('sends nothing to another applicant of the job', async () => {
    const { employer, job, conversationId } = await createConversation();
    const { worker: otherWorker } = await createConversation({ employer, job });
    const socket = await openSocket(otherWorker);

    await createMessage(employer, conversationId);

    await waitForPublishedFrames(otherWorker, socket);
    expect(socket.getFrames('message:new')).toEqual([]);
  });

  it('keeps the order of a burst of frames', async () => {
    const { worker, employer, conversationId } = await createConversation();
    const employerSocket = await openSocket(employer);
    const workerSocket = await openSocket(worker);
    const bodies = buildRange(1, 40).map(String);

    for (const body of bodies) {
      workerSocket.sendFrame({ type: 'message:send', conversationId, clientId: body, body });
    }

    const frames = await employerSocket.waitForFrames('message:new', 40);
    expect(frames.map(({ message }) => message.body)).toEqual(bodies);
  });

  it('numbers concurrent messages without gaps', async () => {
    const { worker, employer, conversationId } = await createConversation();
    const socket = await openSocket(employer);

    await Promise.all(
      buildRange(1, 10).flatMap(() => [
        createMessage(worker, conversationId),
        createMessage(employer, conversationId),
      ]),
    );

    const frames = await socket.waitForFrames('message:new', 20);
    expect(frames.map(({ message }) => message.sequenceNumber)).toEqual(buildRange(1, 20));
  });
});

describe('a repeated clientId', () => {
  async function sendFourTimes(sender: TestUser, conversationId: string) {
    const socket = await openSocket(sender);
    for (let attempt = 1; attempt <= 4; attempt += 1) {
      await socket.sendMessage(conversationId, 'Hello', { clientId: 'client-1' });
    }
    return socket;
  }

  it('gets the same ack each time', async () => {
    const { worker, conversationId } = await createConversation();

    const socket = await sendFourTimes(worker, conversationId);

    const [firstAck, ...laterAcks] = socket.getFrames('message:ack');
    expect(laterAcks).toEqual([firstAck, firstAck, firstAck]);
  });

  it('is stored and delivered once', async () => {
    const { worker, employer, conversationId } = await createConversation();
    const socket = await openSocket(employer);

    await sendFourTimes(worker, conversationId);

    await waitForPublishedFrames(employer, socket);
    expect(socket.getFrames('message:new')).toHaveLength(1);
    expect(await getMessageBodies(employer, conversationId)).toEqual(['Hello']);
  });

  it('is pushed once', async () => {
    const { worker, conversationId } = await createConversation();

    await sendFourTimes(worker, conversationId);

    await runDueTasks();
    expect(pushes.filter(({ kind }) => kind === 'message_received')).toHaveLength(1);
  });

  it('uses no sequence number', async () => {
    const { worker, conversationId } = await createConversation();
    const socket = await sendFourTimes(worker, conversationId);

    const reply = await socket.sendMessage(conversationId, 'Next');

    expect(reply).toMatchObject({ sequenceNumber: 2 });
  });

  it('is a new message from another sender', async () => {
    const { worker, employer, conversationId } = await createConversation();
    await createMessage(employer, conversationId, { clientId: 'client-1' });

    const socket = await sendFourTimes(worker, conversationId);

    const acks = socket.getFrames('message:ack');
    expect(acks.map(({ sequenceNumber }) => sequenceNumber)).toEqual([2, 2, 2, 2]);
  });
});

describe('validation', () => {
  it.each([
    ['1,000 emoji', '👷'.repeat(1000)],
    ['1,000 control characters, the longest JSON', '\u0001'.repeat(1000)],
    ['markup, quotes and backslashes', `<b>O'Neil</b> & "Sons" \\n {a,b}`],
  ])('delivers %s unchanged', async (_description, body) => {
    const { worker, conversationId } = await createConversation();
    const socket = await openSocket(worker);

    await socket.sendMessage(conversationId, body, { clientId: 'c'.repeat(64) });

    expect(await socket.waitForFrame('message:new')).toMatchObject({ message: { body } });
  });

  it.each([
    ['1,001 emoji', { body: '👷'.repeat(1001) }],
    ['only spaces', { body: '     ' }],
    ['a NUL character', { body: 'a\0b' }],
    ['a lone surrogate', { body: 'a\ud83d' }],
    ['a malformed conversationId', { conversationId: '42' }],
    ['an unknown quickReplyKey', { quickReplyKey: 'goodbye' }],
  ])('answers validation_failed to %s', async (_description, overrides) => {
    const { worker, conversationId } = await createConversation();
    const socket = await openSocket(worker);

    const reply = await socket.sendMessage(conversationId, 'Hello', overrides);

    expect(reply).toMatchObject({ type: 'message:error', code: 'validation_failed' });
  });

  it('has a database constraint against 1,001 emoji', async () => {
    const { worker, conversationId } = await createConversation();
    await createMessage(worker, conversationId);

    const update = db.updateTable('messages').set({ body: '👷'.repeat(1001) });

    await expect(update.execute()).rejects.toThrow('messages_body_check');
  });
});

describe('refusals', () => {
  it('answers not_found to a user who is not a member', async () => {
    const { conversationId } = await createConversation();
    const socket = await openSocket(await createWorker());

    expect(await socket.sendMessage(conversationId, 'Hello')).toMatchObject({ code: 'not_found' });
  });

  it('accepts the message that follows a refused one', async () => {
    const { worker, conversationId } = await createConversation();
    const socket = await openSocket(worker);

    const replies = await Promise.all([
      socket.sendMessage(randomUUID(), 'First'),
      socket.sendMessage(conversationId, 'Second'),
    ]);

    expect(replies).toMatchObject([{ code: 'not_found' }, { type: 'message:ack' }]);
  });

  it('answers rate_limited to the 121st message of a minute', async () => {
    const { worker, conversationId } = await createConversation();
    const socket = await openSocket(worker);
    await context.rateLimiter.consumePoints('messages', worker.id, 119);

    const replies = await Promise.all([
      socket.sendMessage(conversationId, '120'),
      socket.sendMessage(conversationId, '121'),
    ]);

    expect(replies).toMatchObject([
      { type: 'message:ack' },
      {
        code: 'rate_limited',
        retryAfterSeconds: expect.toSatisfy((seconds: number) => seconds <= 60),
      },
    ]);
  });
});
