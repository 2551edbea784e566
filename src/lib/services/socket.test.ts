import { createSocketService, type SocketHandlers } from './socket';

function openConnection() {
  const webSocket: Partial<Record<'onmessage' | 'onclose' | 'close', jest.Mock | null>> = {
    close: jest.fn(),
  };
  const webSocketConstructor = jest.fn(() => webSocket);
  Object.assign(globalThis, { WebSocket: webSocketConstructor });
  const handlers: SocketHandlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const connection = createSocketService().openConnection('wss://api.test/socket', 'abc', handlers);
  return { connection, handlers, webSocket, webSocketConstructor };
}

it('sends the token as a bearer header and not in the URL', () => {
  const { webSocketConstructor } = openConnection();

  expect(webSocketConstructor).toHaveBeenCalledWith('wss://api.test/socket', undefined, {
    headers: { Authorization: 'Bearer abc' },
  });
});

it("passes a frame's data to onMessage", () => {
  const { handlers, webSocket } = openConnection();

  webSocket.onmessage?.({ data: '{"type":"pong"}' });

  expect(handlers.onMessage).toHaveBeenCalledWith('{"type":"pong"}');
});

it('does not call onClose for a connection that the caller closed', () => {
  const { connection, handlers, webSocket } = openConnection();

  connection.close();
  webSocket.onclose?.();

  expect(handlers.onClose).not.toHaveBeenCalled();
});
