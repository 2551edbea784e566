import {
  CONVERSATION_ID,
  flushFrames,
  startChatDevice,
  type ChatDevice,
} from '../../../test/chatDevice';
import { InMemorySocketServer } from '../../../test/InMemorySocketServer';

const EMPLOYER_MESSAGE = { conversationId: CONVERSATION_ID, senderId: 'employer', body: 'Hello' };

let server: InMemorySocketServer;

function storeMessages(messageCount: number): void {
  for (let index = 0; index < messageCount; index += 1) server.storeMessage(EMPLOYER_MESSAGE);
}

function getSequenceNumbers(device: ChatDevice): number[] {
  return device.client.threads.getThread(CONVERSATION_ID).map((message) => message.sequenceNumber);
}

function buildRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

async function startConnectedDevice(userId = 'worker'): Promise<ChatDevice> {
  const device = startChatDevice(server, { userId });
  await flushFrames();
  return device;
}

beforeEach(() => {
  jest.useFakeTimers();
  server = new InMemorySocketServer();
});

describe('history', () => {
  it('fetches every page of the gap before a live message', async () => {
    storeMessages(3);
    const device = await startConnectedDevice();
    storeMessages(60);

    server.publishMessage(EMPLOYER_MESSAGE);
    await flushFrames();

    expect(getSequenceNumbers(device)).toEqual(buildRange(1, 64));
  });

  it('fetches the messages that were stored while disconnected', async () => {
    storeMessages(1);
    const device = await startConnectedDevice();
    server.closeConnections();
    storeMessages(2);

    await jest.advanceTimersByTimeAsync(1100);

    expect(getSequenceNumbers(device)).toEqual([1, 2, 3]);
  });

  it('shows a message that commits between the history query and the subscription', async () => {
    const device = startChatDevice(server, {
      fetchMessages: (conversationId, range) => {
        const messages = server.listMessages(conversationId, range);
        return new Promise((resolve) => setTimeout(() => resolve(messages), 20));
      },
    });

    server.publishMessage(EMPLOYER_MESSAGE);
    await flushFrames();

    expect(device.getBubbles()).toEqual(['Hello: received']);
  });

  it('empties the outbox when history returns a message before its ack', async () => {
    const device = await startConnectedDevice();
    server.scheduleFrame = (frame) => (frame.type === 'message:send' ? [0] : [5000]);
    device.sendMessage('1');
    await flushFrames();

    await device.client.threads.syncThread(CONVERSATION_ID);

    expect(device.getBubbles()).toEqual(['1: sent']);
    expect(device.client.outbox.store.getEntries()).toEqual([]);
  });

  it('shows an acknowledged message whose message:new frame is lost', async () => {
    const device = await startConnectedDevice();
    server.dropFrames('message:new');

    device.sendMessage('1');
    await flushFrames();

    expect(device.getBubbles()).toEqual(['1: sent']);
  });

  it("keeps an outbox entry whose clientId matches the other user's message", async () => {
    const device = await startConnectedDevice();
    server.dropFrames('message:send');
    device.sendMessage('1');

    server.publishMessage({ ...EMPLOYER_MESSAGE, clientId: '1' });
    await flushFrames();

    expect(device.getBubbles()).toEqual(['Hello: received', '1: pending']);
  });

  it('prepends the previous page', async () => {
    storeMessages(70);
    const device = await startConnectedDevice();

    await device.client.threads.loadOlderMessages(CONVERSATION_ID);

    expect(getSequenceNumbers(device)).toEqual(buildRange(11, 70));
  });

  it('trims a thread to its last 50 messages', async () => {
    storeMessages(60);
    const device = await startConnectedDevice();
    await device.client.threads.loadOlderMessages(CONVERSATION_ID);

    device.client.threads.trimThread(CONVERSATION_ID);

    expect(getSequenceNumbers(device)).toEqual(buildRange(11, 60));
  });

  it('rejects instead of looping when the server cannot fill a gap', async () => {
    const device = startChatDevice(server, { fetchMessages: () => Promise.resolve([]) });
    const messages = [1, 3].map((sequenceNumber) =>
      server.storeMessage({ ...EMPLOYER_MESSAGE, sequenceNumber }),
    );
    device.client.threads.addMessages(CONVERSATION_ID, messages);

    await expect(device.client.threads.syncThread(CONVERSATION_ID)).rejects.toThrow(
      'The server returned no message with sequenceNumber 2',
    );
  });
});

describe('read receipts', () => {
  it('marks sent messages as read up to the sequenceNumber', async () => {
    const sender = await startConnectedDevice();
    const reader = await startConnectedDevice('employer');
    sender.sendMessage('1');
    sender.sendMessage('2');
    await flushFrames();

    reader.client.sendReadReceipt(CONVERSATION_ID, 1);
    await flushFrames();

    expect(sender.getBubbles()).toEqual(['1: read', '2: sent']);
  });

  it("does not mark the reader's own messages as read", async () => {
    const device = await startConnectedDevice();
    device.sendMessage('1');
    await flushFrames();
    server.publishMessage(EMPLOYER_MESSAGE);

    device.client.sendReadReceipt(CONVERSATION_ID, 2);
    await flushFrames();

    expect(device.getBubbles()).toEqual(['1: sent', 'Hello: received']);
  });

  it('does not resend a receipt that the server has echoed', async () => {
    storeMessages(1);
    const device = await startConnectedDevice();
    device.client.sendReadReceipt(CONVERSATION_ID, 1);
    await flushFrames();

    server.closeConnections();
    await jest.advanceTimersByTimeAsync(1100);

    expect(server.receivedFrames).toHaveLength(1);
  });

  it('resends a lost receipt after reconnecting', async () => {
    storeMessages(1);
    const device = await startConnectedDevice();
    server.dropFrames('message:read');
    device.client.sendReadReceipt(CONVERSATION_ID, 1);

    server.dropFrames();
    server.closeConnections();
    await jest.advanceTimersByTimeAsync(1100);

    expect(server.receivedFrames).toEqual([
      { type: 'message:read', conversationId: 'conversation-1', sequenceNumber: 1 },
    ]);
  });
});
