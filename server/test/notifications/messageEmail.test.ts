import { describe, expect, it } from 'vitest';
import { createConversation, createMessage, readMessages } from '../support/chat.ts';
import { deliverEmails } from '../support/emails.ts';
import { clock, db } from '../support/testServer.ts';

describe('unread messages', () => {
  it('emails only the first', async () => {
    const { employer, worker, conversationId } = await createConversation();
    await createMessage(employer, conversationId, { body: 'First' });
    await createMessage(employer, conversationId, { body: 'Second' });
    await deliverEmails(worker);

    await createMessage(employer, conversationId, { body: 'Third' });

    expect(await deliverEmails(worker)).toMatchObject([
      {
        subject: 'Dana S. sent you a message: Help with a move',
        text: expect.stringContaining('“First”'),
      },
    ]);
  });

  it('emails again after the conversation has been read', async () => {
    const { employer, worker, conversationId } = await createConversation();
    await createMessage(employer, conversationId);
    await deliverEmails(worker);
    await readMessages(worker, conversationId, 1);

    await createMessage(employer, conversationId);

    expect(await deliverEmails(worker)).toHaveLength(2);
  });

  it('emails a recipient who has since sent a message without reading', async () => {
    const { employer, worker, conversationId } = await createConversation();
    await createMessage(employer, conversationId);

    await createMessage(worker, conversationId);

    expect(await deliverEmails(worker)).toHaveLength(1);
  });

  it('counts the 5 minutes from the message that is unread', async () => {
    const { employer, worker, conversationId } = await createConversation();
    await createMessage(employer, conversationId);
    await readMessages(worker, conversationId, 1);
    clock.advanceTime({ minutes: 4 });

    await createMessage(employer, conversationId);

    expect(await deliverEmails(worker, { minutes: 4 })).toEqual([]);
  });

  type TestConversation = Awaited<ReturnType<typeof createConversation>>;

  it.each<[string, (conversation: TestConversation) => Promise<unknown>]>([
    ['it is read', ({ worker, conversationId }) => readMessages(worker, conversationId, 1)],
    ['it is removed', () => db.updateTable('messages').set({ isRemoved: true }).execute()],
    ['its sender is blocked', ({ worker, employer }) => worker.put(`/me/blocks/${employer.id}`)],
    ['its recipient deletes the account', ({ worker }) => worker.delete('/me')],
  ])('does not email a message after %s', async (_description, applyChange) => {
    const conversation = await createConversation();
    await createMessage(conversation.employer, conversation.conversationId);

    await applyChange(conversation);

    expect(await deliverEmails(conversation.worker)).toEqual([]);
  });
});
