import { buildMessage } from '../../../test/builders';
import type { Message } from '../api/models';
import { buildThreadRows } from './threadRows';

function buildThread(...messages: Partial<Message>[]): Message[] {
  return messages.map((message, index) =>
    buildMessage({ sequenceNumber: index + 1, clientId: `client-${index + 1}`, ...message }),
  );
}

it("sets separatorDate on the first message of each day in the device's time zone", () => {
  const thread = buildThread(
    { createdAt: '2027-01-14T09:00' },
    { createdAt: '2027-01-14T23:59' },
    { createdAt: '2027-01-15T00:01' },
  );

  const rows = buildThreadRows(thread, [], 'worker-1');

  expect(rows.map((row) => row.separatorDate)).toEqual(['2027-01-14', null, '2027-01-15']);
});

it.each([
  { senderId: 'employer-1', createdAt: '2027-01-14T09:05', isLastInGroup: false },
  { senderId: 'employer-1', createdAt: '2027-01-14T09:06', isLastInGroup: true },
  { senderId: 'worker-1', createdAt: '2027-01-14T09:00', isLastInGroup: true },
])(
  'sets isLastInGroup=$isLastInGroup before a message from $senderId at $createdAt',
  ({ isLastInGroup, ...nextMessage }) => {
    const thread = buildThread({ createdAt: '2027-01-14T09:00' }, nextMessage);

    const [firstRow] = buildThreadRows(thread, [], 'worker-1');

    expect(firstRow).toMatchObject({ isLastInGroup });
  },
);

it('treats every own message before a read one as read', () => {
  const thread = buildThread(
    { senderId: 'worker-1' },
    { senderId: 'worker-1', readAt: '2027-01-14T09:00' },
    { senderId: 'worker-1' },
  );

  const rows = buildThreadRows(thread, [], 'worker-1');

  expect(rows.map((row) => row.status)).toEqual(['read', 'read', 'sent']);
});

it('omits an outbox entry whose message is already in the thread', () => {
  const message = { conversationId: 'conversation-1', clientId: 'client-1', body: 'Hello' };
  const thread = buildThread({ ...message, senderId: 'worker-1' });

  const rows = buildThreadRows(
    thread,
    [{ message, createdAt: '2027-01-14T09:00', status: 'pending', timeoutCount: 0 }],
    'worker-1',
  );

  expect(rows.map((row) => row.status)).toEqual(['sent']);
});
