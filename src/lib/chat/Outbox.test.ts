import {
  CONVERSATION_ID,
  flushFrames,
  rejectHistory,
  startChatDevice,
} from '../../../test/chatDevice';
import { InMemorySocketServer } from '../../../test/InMemorySocketServer';

let server: InMemorySocketServer;

beforeEach(() => {
  jest.useFakeTimers();
  server = new InMemorySocketServer();
});

describe('offline', () => {
  it('keeps a message pending for as long as there is no connection', async () => {
    server.isReachable = false;
    const device = startChatDevice(server);

    device.sendMessage('1');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(device.getBubbles()).toEqual(['1: pending']);
  });

  it('delivers queued messages in order when the device clock runs backwards', async () => {
    server.isReachable = false;
    const sender = startChatDevice(server);
    const recipient = startChatDevice(server, { userId: 'employer' });
    for (const body of ['1', '2', '3']) {
      sender.sendMessage(body);
      jest.setSystemTime(Date.now() - 3_600_000);
    }

    server.isReachable = true;
    await flushFrames();

    expect(sender.getBubbles()).toEqual(['1: sent', '2: sent', '3: sent']);
    expect(recipient.getBubbles()).toEqual(['1: received', '2: received', '3: received']);
  });
});

describe('ack timeout', () => {
  it('reconnects after 15 s without an ack', async () => {
    server.dropFrames('message:send');
    startChatDevice(server).sendMessage('1');

    await jest.advanceTimersByTimeAsync(15_100);

    expect(server.handshakeCount).toBe(2);
  });

  it.each([
    { elapsedMs: 44_000, expectedBubble: '1: pending' },
    { elapsedMs: 46_000, expectedBubble: '1: failed' },
  ])('shows "$expectedBubble" after $elapsedMs ms', async ({ elapsedMs, expectedBubble }) => {
    server.dropFrames('message:send');
    const device = startChatDevice(server);
    device.sendMessage('1');

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(device.getBubbles()).toEqual([expectedBubble]);
  });

  it('allows three more timeouts after a retry', async () => {
    server.dropFrames('message:send');
    const device = startChatDevice(server);
    device.sendMessage('1');
    await jest.advanceTimersByTimeAsync(46_000);

    device.client.outbox.retryEntry('1');
    await jest.advanceTimersByTimeAsync(44_000);

    expect(device.getBubbles()).toEqual(['1: pending']);
  });

  it('does not send the next message before the first is acknowledged', async () => {
    server.dropFrames('message:ack', 'message:new');
    const device = startChatDevice(server, { fetchMessages: rejectHistory });

    device.sendMessage('1');
    device.sendMessage('2');
    await flushFrames();

    expect(server.getStoredBodies()).toEqual(['1']);
  });

  it('stores one message when acks are lost and the user retries three times', async () => {
    server.dropFrames('message:ack', 'message:new');
    const device = startChatDevice(server, { fetchMessages: rejectHistory });
    device.sendMessage('1');

    for (let retryCount = 0; retryCount < 3; retryCount += 1) {
      await jest.advanceTimersByTimeAsync(46_000);
      device.client.outbox.retryEntry('1');
    }
    server.dropFrames();
    await flushFrames();

    expect(server.getStoredBodies()).toEqual(['1']);
    expect(device.getBubbles()).toEqual(['1: sent']);
  });
});

describe('message:error', () => {
  it('fails the refused message and sends the next one', async () => {
    server.getSendError = ({ conversationId }) =>
      conversationId === CONVERSATION_ID ? { code: 'conversation_read_only' } : null;
    const device = startChatDevice(server);

    device.sendMessage('1');
    device.sendMessage('2', 'conversation-2');
    await flushFrames();

    expect(device.getBubbles()).toEqual(['1: failed']);
    expect(server.getStoredBodies()).toEqual(['2']);
  });

  it.each([
    { elapsedMs: 19_000, expectedBubbles: ['1: pending', '2: pending'] },
    { elapsedMs: 21_000, expectedBubbles: ['1: sent', '2: sent'] },
  ])('respects a 20 s rate limit after $elapsedMs ms', async ({ elapsedMs, expectedBubbles }) => {
    server.getSendError = () => ({ code: 'rate_limited', retryAfterSeconds: 20 });
    const device = startChatDevice(server);
    device.sendMessage('1');
    await flushFrames();
    server.getSendError = () => null;

    device.sendMessage('2');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(device.getBubbles()).toEqual(expectedBubbles);
  });
});
