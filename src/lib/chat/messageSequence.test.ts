import { buildMessage } from '../../../test/builders';
import type { Message } from '../api/models';
import { findLastUnreadNumber, mergeMessages } from './messageSequence';

const READ_AT = '2027-01-14T09:00:00.000Z';

describe('mergeMessages', () => {
  it('keeps readAt when an older copy of the message arrives', () => {
    const thread = mergeMessages([buildMessage({ readAt: READ_AT })], [buildMessage()]);

    expect(thread).toMatchObject([{ readAt: READ_AT }]);
  });

  it('replaces the body of a message that a moderator removed', () => {
    const thread = mergeMessages([buildMessage()], [buildMessage({ body: '', isRemoved: true })]);

    expect(thread).toMatchObject([{ body: '', isRemoved: true }]);
  });
});

describe('findLastUnreadNumber', () => {
  it.each<[string, Partial<Message>, number | null]>([
    ['is unread', { sequenceNumber: 2 }, 2],
    ['is read', { sequenceNumber: 2, readAt: READ_AT }, null],
    ["is the user's own", { sequenceNumber: 2, senderId: 'worker-1' }, 1],
    ['follows a gap', { sequenceNumber: 3 }, null],
  ])('handles a last message that %s', (_name, lastMessage, expectedNumber) => {
    const thread = [buildMessage(), buildMessage(lastMessage)];

    expect(findLastUnreadNumber(thread, 'worker-1')).toBe(expectedNumber);
  });
});
