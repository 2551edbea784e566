import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  CONVERSATION_ID,
  flushFrames,
  rejectHistory,
  startChatDevice,
} from '../../../test/chatDevice';
import { InMemorySocketServer } from '../../../test/InMemorySocketServer';
import { clearAccountStorage, getAccountStorageKey } from '../api/accountStorage';
import { createCachePersistence } from '../api/cachePersistence';

let server: InMemorySocketServer;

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
    server.dropFrames('message:ack', 'message:new');
    const secondRun = startChatDevice(server, { fetchMessages: rejectHistory });
    await flushFrames();
    const bubblesBeforeAck = secondRun.getBubbles();
    secondRun.killApp();
    server.dropFrames();

    const thirdRun = startChatDevice(server);
    await flushFrames();

    expect(bubblesBeforeAck).toEqual(['1: pending']);
    expect(thirdRun.getBubbles()).toEqual(['1: sent']);
    expect(server.getStoredBodies()).toEqual(['1']);
  });

  it('sends restored messages before one that is queued during the restore', async () => {
    await queueOfflineAndKillApp('1');

    startChatDevice(server).sendMessage('2');
    await flushFrames();

    expect(server.getStoredBodies()).toEqual(['1', '2']);
  });

  it('sends a queued message after the persisted query cache is deleted', async () => {
    await queueOfflineAndKillApp('1');
    await createCachePersistence('worker').discard();

    startChatDevice(server);
    await flushFrames();

    expect(server.getStoredBodies()).toEqual(['1']);
  });

  it("neither shows nor sends another account's queued message", async () => {
    await queueOfflineAndKillApp('1');

    const device = startChatDevice(server, { userId: 'other-worker' });
    await flushFrames();

    expect(device.getBubbles()).toEqual([]);
    expect(server.getStoredBodies()).toEqual([]);
  });

  it('saves nothing when a history response arrives after sign-out', async () => {
    server.dropFrames('message:ack', 'message:new');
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

    expect(server.getStoredBodies()).toEqual(['2', '1']);
  });

  it('replaces a stored value that is not JSON', async () => {
    await AsyncStorage.setItem(getAccountStorageKey('worker', 'outbox'), '[{');
    await queueOfflineAndKillApp('1');

    startChatDevice(server);
    await flushFrames();

    expect(server.getStoredBodies()).toEqual(['1']);
  });
});
