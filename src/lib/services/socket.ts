export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (data: string) => void;
  /** Also called when the handshake fails. Never called after `SocketConnection.close`. */
  onClose: () => void;
}

export interface SocketConnection {
  send: (data: string) => void;
  close: () => void;
}

export interface SocketService {
  openConnection: (url: string, token: string, handlers: SocketHandlers) => SocketConnection;
}

/** React Native's WebSocket takes a third argument that the DOM type declaration lacks. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function wrapWebSocket(webSocket: WebSocket, handlers: SocketHandlers): SocketConnection {
  webSocket.onopen = handlers.onOpen;
  webSocket.onmessage = (event) => handlers.onMessage(String(event.data));
  webSocket.onclose = handlers.onClose;

  return {
    send: (data) => webSocket.send(data),
    close: () => {
      webSocket.onopen = null;
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}

export function createSocketService(): SocketService {
  return {
    openConnection: (url, token, handlers) => {
      const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
      const headers = { Authorization: `Bearer ${token}` };
      return wrapWebSocket(new NativeWebSocket(url, undefined, { headers }), handlers);
    },
  };
}
