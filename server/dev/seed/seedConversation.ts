import type { Application } from '../../src/modules/applications/schemas.ts';
import type { MessageInput } from '../../src/modules/chat/schemas.ts';
import { markMessagesRead, sendMessage } from '../../src/modules/chat/service.ts';
import type { UserKey } from './sampleUsers.ts';
import { rewindClock, type SeedContext } from './seedContext.ts';

interface SampleMessage extends Pick<MessageInput, 'body' | 'quickReplyKey'> {
  sender: UserKey;
  isUnread?: boolean;
}

const MESSAGE_INTERVAL_MINUTES = 3;

/** Sends the messages a few minutes apart, ending just before the context's time. */
export async function seedConversation(
  context: SeedContext,
  { conversationId }: Application,
  samples: SampleMessage[],
): Promise<void> {
  const { workerId, employerId } = await context.db
    .selectFrom('conversations')
    .select(['workerId', 'employerId'])
    .where('id', '=', conversationId)
    .executeTakeFirstOrThrow();

  for (const [index, { sender, isUnread, ...content }] of samples.entries()) {
    const earlier = rewindClock(context, (samples.length - index) * MESSAGE_INTERVAL_MINUTES);
    const senderId = context.userIds[sender];
    const clientId = `${conversationId}-${index}`;
    const { sequenceNumber } = await sendMessage(earlier, senderId, {
      conversationId,
      clientId,
      ...content,
    });
    if (isUnread) continue;
    await markMessagesRead(earlier, senderId === workerId ? employerId : workerId, {
      conversationId,
      sequenceNumber,
    });
  }
}
