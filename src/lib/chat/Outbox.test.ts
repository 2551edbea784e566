import AsyncStorage from '@react-native-async-storage/async-storage';

import { CONVERSATION_ID, flushFrames, startChatDevice } from '../../../test/chatDevice';
import { InMemorySocketServer } from '../../../test/InMemorySocketServer';
import { clearAccountStorage, getAccountStorageKey } from '../api/accountStorage';
import { createCachePersistence } from '../api/cachePersistence';

let server: InMemorySocketServer;

function getStoredBodies(): string[] {
  return server.messages.map((message) => message.body);
}

function dropFrames(...types: string[]): void {
  server.scheduleFrame = (frame) => (types.includes(frame.type) ? [] : [0]);
}

function rejectHistory(): Promise<never> {
  return Promise.reject(new Error('Network request failed'));
}

async function queueOfflineAndKillApp(body: string): Promise<void> {
  server.isReachable = false;
  const device = startChatDevice(server);
  device.sendMessage(body);
  await flushFrames();
  device.killApp();
  server.isReachable = true;
}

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
    dropFrames('message:send');
    startChatDevice(server).sendMessage('1');

    await jest.advanceTimersByTimeAsync(15_100);

    expect(server.handshakeCount).toBe(2);
  });

  it.each([
    { elapsedMs: 44_000, expectedBubble: '1: pending' },
    { elapsedMs: 46_000, expectedBubble: '1: failed' },
  ])('shows "$expectedBubble" after $elapsedMs ms', async ({ elapsedMs, expectedBubble }) => {
    dropFrames('message:send');
    const device = startChatDevice(server);
    device.sendMessage('1');

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(device.getBubbles()).toEqual([expectedBubble]);
  });

  it('does not send the next message before the first is acknowledged', async () => {
    dropFrames('message:ack', 'message:new');
    const device = startChatDevice(server, { fetchMessages: rejectHistory });

    device.sendMessage('1');
    device.sendMessage('2');
    await flushFrames();

    expect(getStoredBodies()).toEqual(['1']);
  });

  it('stores one message when acks are lost and the user retries three times', async () => {
    dropFrames('message:ack', 'message:new');
    const device = startChatDevice(server, { fetchMessages: rejectHistory });
    device.sendMessage('1');

    for (let retryCount = 0; retryCount < 3; retryCount += 1) {
      await jest.advanceTimersByTimeAsync(46_000);
      device.client.outbox.retryEntry('1');
    }
    dropFrames();
    await flushFrames();

    expect(getStoredBodies()).toEqual(['1']);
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
    expect(getStoredBodies()).toEqual(['2']);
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

describe('persistence', () => {
  it('shows a queued message as pending after a restart', async () => {
    await queueOfflineAndKillApp('1');
    server.isReachable = false;

    const device = startChatDevice(server);
    await flushFrames();

    expect(device.getBubbles()).toEqual(['1: pending']);
  });

  it('delivers once when the app is killed before the send and again before the ack', async () => {
    await queueOfflineAndKillApp('1');
    dropFrames('message:ack', 'message:new');
    const secondRun = startChatDevice(server, { fetchMessages: rejectHistory });
    await flushFrames();
    const bubblesBeforeAck = secondRun.getBubbles();
    secondRun.killApp();
    dropFrames();

    const thirdRun = startChatDevice(server);
    await flushFrames();

    expect(bubblesBeforeAck).toEqual(['1: pending']);
    expect(thirdRun.getBubbles()).toEqual(['1: sent']);
    expect(getStoredBodies()).toEqual(['1']);
  });

  it('sends restored messages before one that is queued during the restore', async () => {
    await queueOfflineAndKillApp('1');

    startChatDevice(server).sendMessage('2');
    await flushFrames();

    expect(getStoredBodies()).toEqual(['1', '2']);
  });

  it('sends a queued message after the persisted query cache is deleted', async () => {
    await queueOfflineAndKillApp('1');
    await createCachePersistence('worker').discard();

    startChatDevice(server);
    await flushFrames();

    expect(getStoredBodies()).toEqual(['1']);
  });

  it("neither shows nor sends another account's queued message", async () => {
    await queueOfflineAndKillApp('1');

    const device = startChatDevice(server, { userId: 'other-worker' });
    await flushFrames();

    expect(device.getBubbles()).toEqual([]);
    expect(getStoredBodies()).toEqual([]);
  });

  it('saves nothing when a history response arrives after sign-out', async () => {
    dropFrames('message:ack', 'message:new');
    const device = startChatDevice(server);
    await flushFrames();
    device.sendMessage('1');
    device.sendMessage('2');
    await flushFrames();
    device.client.stop();
    await clearAccountStorage('worker');

    await device.client.threads.syncThread(CONVERSATION_ID);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('storage read failure', () => {
  function failNextReads(readCount: number): void {
    for (let index = 0; index < readCount; index += 1) {
      jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));
    }
  }

  it('is reported', async () => {
    failNextReads(1);
    const onStorageError = jest.fn();

    startChatDevice(server, { onStorageError });
    await flushFrames();

    expect(onStorageError).toHaveBeenCalledTimes(1);
  });

  it('merges the stored entries when the next read succeeds', async () => {
    await queueOfflineAndKillApp('1');
    server.isReachable = false;
    failNextReads(1);
    const device = startChatDevice(server);
    await flushFrames();

    device.sendMessage('2');
    await flushFrames();

    expect(device.getBubbles()).toEqual(['1: pending', '2: pending']);
  });

  it('sends a new message and keeps the stored one for the next start', async () => {
    await queueOfflineAndKillApp('1');
    // One read at the start, one for the new message and one for its ack.
    failNextReads(3);
    const device = startChatDevice(server);
    await flushFrames();
    device.sendMessage('2');
    await flushFrames();
    device.killApp();

    startChatDevice(server);
    await flushFrames();

    expect(getStoredBodies()).toEqual(['2', '1']);
  });

  it('replaces a stored value that is not JSON', async () => {
    await AsyncStorage.setItem(getAccountStorageKey('worker', 'outbox'), '[{');
    await queueOfflineAndKillApp('1');

    startChatDevice(server);
    await flushFrames();

    expect(getStoredBodies()).toEqual(['1']);
  });
});
