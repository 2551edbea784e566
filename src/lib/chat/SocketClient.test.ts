import { flushFrames } from '../../../test/chatDevice';
import { InMemorySocketServer } from '../../../test/InMemorySocketServer';
import type { SocketHandlers, SocketService } from '../services/socket';
import { SocketClient } from './SocketClient';

function connectClient(socketService: SocketService): SocketClient {
  const client = new SocketClient({ socketService, url: 'ws://api.test', token: 'worker' });
  client.connect();
  return client;
}

/** A service that records each handshake and leaves its outcome to the test. */
function createManualService() {
  const handshakes: SocketHandlers[] = [];
  const service: SocketService = {
    openConnection: (_url, _token, handlers) => {
      handshakes.push(handlers);
      return { send: jest.fn(), close: jest.fn() };
    },
  };

  function measureBackoffMs(): number {
    const closedAt = Date.now();
    handshakes.at(-1)?.onClose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  }

  return { service, handshakes, measureBackoffMs };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.spyOn(Math, 'random').mockRestore();
});

describe('backoff', () => {
  it.each([
    { random: 1, expectedDelaysMs: [1000, 2000, 4000, 8000, 16000, 30000, 30000] },
    { random: 0, expectedDelaysMs: [500, 1000, 2000, 4000, 8000, 15000, 15000] },
  ])('doubles up to the limit with jitter $random', ({ random, expectedDelaysMs }) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);
    const { service, measureBackoffMs } = createManualService();
    connectClient(service);

    const delaysMs = expectedDelaysMs.map(measureBackoffMs);

    expect(delaysMs).toEqual(expectedDelaysMs);
  });

  it('resets after a frame is received', () => {
    const { service, handshakes, measureBackoffMs } = createManualService();
    connectClient(service);
    measureBackoffMs();
    measureBackoffMs();

    handshakes.at(-1)?.onOpen();
    handshakes.at(-1)?.onMessage('{"type":"pong"}');

    expect(measureBackoffMs()).toBeLessThanOrEqual(1000);
  });

  it('keeps growing when the server accepts and then closes each connection', () => {
    const { service, handshakes, measureBackoffMs } = createManualService();
    connectClient(service);
    measureBackoffMs();
    measureBackoffMs();

    handshakes.at(-1)?.onOpen();

    expect(measureBackoffMs()).toBeGreaterThanOrEqual(2000);
  });
});

describe('connection', () => {
  it('retries a handshake that has not completed after 15 s', () => {
    const { service, handshakes } = createManualService();
    connectClient(service);

    jest.advanceTimersByTime(16_000);

    expect(handshakes).toHaveLength(2);
  });

  it('keeps a connection that answers heartbeats', async () => {
    const server = new InMemorySocketServer();
    connectClient(server);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(server.handshakeCount).toBe(1);
  });

  it('reconnects after the heartbeat timeout when the server stops responding', async () => {
    const server = new InMemorySocketServer();
    server.scheduleFrame = () => [];
    connectClient(server);

    await jest.advanceTimersByTimeAsync(36_100);

    expect(server.handshakeCount).toBe(2);
  });

  it('closes the previous connection when connect is called again', async () => {
    const server = new InMemorySocketServer();
    const client = connectClient(server);
    await flushFrames();

    client.connect();
    await flushFrames();

    expect(server.connectionCount).toBe(1);
  });

  it('does not reconnect after disconnect', async () => {
    const server = new InMemorySocketServer();
    const client = connectClient(server);
    await flushFrames();
    server.closeConnections();

    client.disconnect();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(server.handshakeCount).toBe(1);
  });

  it('ignores a frame that is not JSON', () => {
    const { service, handshakes } = createManualService();
    const listener = jest.fn();
    connectClient(service).subscribe(listener);

    handshakes[0]?.onMessage('<html>');

    expect(listener).not.toHaveBeenCalled();
  });
});
