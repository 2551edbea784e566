import { describe, expect, it } from 'vitest';
import { createConversation, createMessage, readMessages } from '../support/chat.ts';
import { createHire, createJob } from '../support/jobs.ts';
import { clock, db } from '../support/testServer.ts';
import { createWorker, type TestUser } from '../support/users.ts';

async function getConversationIds(user: TestUser, query = {}) {
  const response = await user.get('/conversations', query).expect(200);
  return response.body.items.map(({ id }: { id: string }) => id);
}

describe('GET /conversations', () => {
  it('is empty before an application', async () => {
    const { employer } = await createJob();

    expect(await getConversationIds(employer)).toEqual([]);
  });

  it('has one conversation after the worker withdraws and applies again', async () => {
    const { worker, job, application, conversationId } = await createConversation();

    await worker.post(`/applications/${application.id}/withdraw`).expect(200);
    await worker.post(`/jobs/${job.id}/applications`).expect(201);

    expect(await getConversationIds(worker)).toEqual([conversationId]);
  });

  it("omits another applicant's conversation", async () => {
    const { worker, employer, job, conversationId } = await createConversation();
    await createConversation({ employer, job });

    expect(await getConversationIds(worker)).toEqual([conversationId]);
  });

  it('lists the conversation with the latest message first', async () => {
    const { worker, conversationId: olderId } = await createConversation();
    clock.advanceTime({ minutes: 1 });
    const { conversationId: newerId } = await createConversation({ worker });
    clock.advanceTime({ minutes: 1 });

    await createMessage(worker, olderId);

    expect(await getConversationIds(worker)).toEqual([olderId, newerId]);
  });

  it('pages through the conversations of both roles', async () => {
    const user = await createWorker();
    const otherUser = await createWorker();
    const expectedIds = [];
    for (let index = 0; index < 24; index += 1) {
      const members =
        index % 2 ? { worker: user, employer: otherUser } : { worker: otherUser, employer: user };
      expectedIds.unshift((await createConversation(members)).conversationId);
      clock.advanceTime({ seconds: 1 });
    }

    const { nextCursor } = (await user.get('/conversations')).body;

    expect(await getConversationIds(user)).toEqual(expectedIds.slice(0, 20));
    expect(await getConversationIds(user, { cursor: nextCursor })).toEqual(expectedIds.slice(20));
  });

  it('lists only conversations with an unread received message for filter=unread', async () => {
    const { worker, employer, conversationId: unreadId } = await createConversation();
    const { conversationId: readId } = await createConversation({ worker, employer });
    await createMessage(employer, unreadId);
    await createMessage(employer, readId);
    await readMessages(worker, readId, 1);
    await createMessage(worker, readId);

    expect(await getConversationIds(worker, { filter: 'unread' })).toEqual([unreadId]);
  });

  it('returns 400 for a malformed cursor', async () => {
    const worker = await createWorker();

    const response = await worker.get('/conversations', { cursor: 'abc' }).expect(400);

    expect(response.body.errors).toHaveProperty('cursor');
  });
});

describe('GET /conversations/{id}', () => {
  it('describes a conversation without messages', async () => {
    const { worker, job, application } = await createHire();

    const response = await worker.get(`/conversations/${application.conversationId}`);

    expect(response.body).toMatchObject({
      job: { id: job.id, title: 'Help with a move' },
      otherUser: { displayName: 'Dana S.' },
      displayStatus: 'hired',
      lastMessagePreview: '',
      lastMessageSenderId: null,
      lastSequenceNumber: 0,
      unreadCount: 0,
      isReadOnly: false,
    });
  });

  it('has the last message and the unread count', async () => {
    const { worker, employer, conversationId } = await createConversation();
    const otherConversation = await createConversation({ worker, employer });
    await createMessage(worker, otherConversation.conversationId);
    await createMessage(employer, conversationId);
    await createMessage(worker, conversationId);
    await createMessage(worker, conversationId, { body: 'Gracias', quickReplyKey: 'thank_you' });

    const response = await employer.get(`/conversations/${conversationId}`);

    expect(response.body).toMatchObject({
      otherUser: { displayName: 'Marco R.' },
      lastMessagePreview: 'Gracias',
      lastMessageSenderId: worker.id,
      lastMessageQuickReplyKey: 'thank_you',
      lastSequenceNumber: 3,
      unreadCount: 2,
    });
  });

  it('omits read messages from the unread count', async () => {
    const { worker, employer, conversationId } = await createConversation();
    await createMessage(worker, conversationId);
    await createMessage(worker, conversationId);

    await readMessages(employer, conversationId, 1);

    expect((await employer.get(`/conversations/${conversationId}`)).body.unreadCount).toBe(1);
  });

  it('cuts the preview at 120 code points', async () => {
    const { worker, conversationId } = await createConversation();
    await createMessage(worker, conversationId, { body: '👷'.repeat(200) });

    const response = await worker.get(`/conversations/${conversationId}`);

    expect(response.body.lastMessagePreview).toBe('👷'.repeat(120));
  });

  it('has no preview of a removed message', async () => {
    const { worker, conversationId } = await createConversation();
    await createMessage(worker, conversationId, { quickReplyKey: 'thank_you' });
    await db.updateTable('messages').set({ isRemoved: true }).execute();

    const response = await worker.get(`/conversations/${conversationId}`);

    expect(response.body).toMatchObject({ lastMessagePreview: '', lastMessageQuickReplyKey: null });
  });

  it('returns 404 to a user who is not a member', async () => {
    const { conversationId } = await createConversation();
    const nonMember = await createWorker();

    await nonMember.get(`/conversations/${conversationId}`).expect(404);
  });
});
