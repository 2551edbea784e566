import { buildMessage } from '../../../test/builders';
import { buildOutboxEntry } from '../../../test/chatBackend';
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

it('ends a group at midnight', () => {
  const thread = buildThread({ createdAt: '2027-01-14T23:59' }, { createdAt: '2027-01-15T00:01' });

  const [firstRow] = buildThreadRows(thread, [], 'worker-1');

  expect(firstRow).toMatchObject({ isLastInGroup: true });
});

it('sets separatorDate on an unsent message that starts a day', () => {
  const thread = buildThread({ createdAt: '2027-01-13T09:00' });

  const rows = buildThreadRows(thread, [buildOutboxEntry({ body: 'Hello' })], 'worker-1');

  expect(rows.map((row) => row.separatorDate)).toEqual(['2027-01-13', '2027-01-14']);
});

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
  const entry = buildOutboxEntry({ body: 'Hello' });
  const thread = buildThread({ ...entry.message, senderId: 'worker-1' });

  const rows = buildThreadRows(thread, [entry], 'worker-1');

  expect(rows.map((row) => row.status)).toEqual(['sent']);
});
