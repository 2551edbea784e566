import { wrapWebSocket, type SocketService } from '../../src/lib/services/socket';

/** A browser cannot set handshake headers, so the dev server reads the token from a subprotocol. */
export function createBrowserSocketService(): SocketService {
  return {
    openConnection: (url, token, handlers) =>
      wrapWebSocket(new WebSocket(url, ['bearer', token]), handlers),
  };
}
