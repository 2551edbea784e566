import { STATUS_CODES, type IncomingMessage } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { AppContext } from '../context.ts';
import { authenticateUser, type UserSession } from '../http/authentication.ts';
import { convertToApiError } from '../http/errorHandler.ts';
import { ApiError } from '../http/errors.ts';
import { CLOSE_CODES, Connection } from './connection.ts';
import type { RealtimeEvent } from './events.ts';
import { handleFrame } from './frameHandler.ts';
import { ConnectionRegistry } from './registry.ts';
import { EventSubscription } from './subscription.ts';

const SOCKET_PATH = '/socket';
const MAX_FRAME_BYTES = 16 * 1024;
const MAX_SOCKETS_PER_USER = 10;
const RETRY_AFTER_SECONDS = 30;

/** An upgrade request has no ServerResponse, so the HTTP response is written as text. */
function formatRefusal({ status, message, retryAfterSeconds }: ApiError): string {
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: text/plain',
  ];
  if (retryAfterSeconds !== undefined) lines.push(`Retry-After: ${retryAfterSeconds}`);
  return [...lines, '', message].join('\r\n');
}

/** Accepts sockets, and forwards to them the events that any server process publishes. */
export class SocketServer {
  private readonly registry = new ConnectionRegistry();
  private readonly subscription: EventSubscription;
  private readonly webSocketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
  });
  private isStopping = false;

  constructor(private readonly context: AppContext) {
    this.subscription = new EventSubscription({
      databaseUrl: context.config.DATABASE_URL,
      logger: context.logger,
      onEvent: (event) => this.handleEvent(event),
      // A client fetches what it has missed when it reconnects.
      onDisconnect: () => void this.closeAllConnections(CLOSE_CODES.serviceRestart),
    });
  }

  start(): Promise<void> {
    return this.subscription.start();
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    await this.closeAllConnections(CLOSE_CODES.goingAway);
    await this.subscription.stop();
  }

  /** Completes the handshake, or refuses it with an HTTP status. Never rejects. */
  async handleUpgrade(request: IncomingMessage, head: Buffer): Promise<void> {
    const { socket } = request;
    // Node removes its own listener on upgrade, so a reset during authentication would be uncaught.
    socket.on('error', () => socket.destroy());
    try {
      if (request.url !== SOCKET_PATH) {
        throw new ApiError('not_found', `the socket's URL is ${SOCKET_PATH}`);
      }
      const session = await authenticateUser(this.context, request.headers.authorization);
      this.assertCapacity(session.userId);
      this.webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
        const connection = this.openConnection(webSocket, session);
        connection.enqueueOperation(() => this.verifySession(connection, request));
      });
    } catch (error) {
      const apiError = convertToApiError(error);
      if (apiError.status >= 500) this.context.logger.error({ err: error }, apiError.message);
      socket.end(formatRefusal(apiError), () => socket.destroy());
    }
  }

  private assertCapacity(userId: string): void {
    if (this.isStopping || !this.subscription.isConnected) {
      throw new ApiError('service_unavailable', 'this process is not receiving events');
    }
    if (this.registry.getUserConnections(userId).length >= MAX_SOCKETS_PER_USER) {
      const message = `sockets are limited to ${MAX_SOCKETS_PER_USER} per user`;
      throw new ApiError('rate_limited', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
    }
  }

  private openConnection(webSocket: WebSocket, session: UserSession): Connection {
    const connection = new Connection(webSocket, session);
    this.registry.addConnection(connection);
    // ws closes the socket itself after a protocol error, such as an oversized frame.
    webSocket.on('error', (error) => this.context.logger.debug({ err: error }, 'socket error'));
    webSocket.on('message', (data: Buffer) => {
      connection.enqueueOperation(() => handleFrame(this.context, connection, data.toString()));
    });
    return connection;
  }

  /** A session that ended during the handshake had no registered connection to close. */
  private async verifySession(connection: Connection, request: IncomingMessage): Promise<void> {
    try {
      await authenticateUser(this.context, request.headers.authorization);
    } catch (error) {
      const isRefused = error instanceof ApiError;
      connection.close(isRefused ? CLOSE_CODES.sessionEnded : CLOSE_CODES.tryAgainLater);
    }
  }

  private handleEvent(event: RealtimeEvent): void {
    if (event.type === 'sessionEnded') {
      for (const connection of this.registry.getAllConnections()) {
        if (connection.session.id === event.sessionId) connection.close(CLOSE_CODES.sessionEnded);
      }
      return;
    }
    for (const userId of event.userIds) {
      for (const connection of this.registry.getUserConnections(userId)) {
        connection.sendFrame(event.frame);
      }
    }
  }

  private async closeAllConnections(code: number): Promise<void> {
    const connections = this.registry.getAllConnections();
    for (const connection of connections) connection.close(code);
    await Promise.all(connections.map((connection) => connection.closed));
  }
}
