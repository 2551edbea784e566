import type { SocketService } from '../../src/lib/services/socket';

/** A socket whose handshake never completes. Tests of live behaviour use `InMemorySocketServer`. */
export function createFakeSocketService(): SocketService {
  return { openConnection: () => ({ send: jest.fn(), close: jest.fn() }) };
}
