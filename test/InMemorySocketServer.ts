import type { ClientFrame, Message, ServerFrame } from '../src/lib/api/models';
import type { MessageRange } from '../src/lib/chat/ThreadCache';
import type { SocketConnection, SocketHandlers, SocketService } from '../src/lib/services/socket';

const PAGE_SIZE = 30;

type SendFrame = Extract<ClientFrame, { type: 'message:send' }>;
type ErrorFrame = Extract<ServerFrame, { type: 'message:error' }>;
type MessageInput = Pick<Message, 'conversationId' | 'senderId' | 'body'> & Partial<Message>;

/** Returns one delay in ms for each copy of `frame` to deliver: `[]` drops it, `[0, 0]` repeats it. */
export type FrameSchedule = (frame: ClientFrame | ServerFrame) => number[];

interface Connection {
  userId: string;
  handlers: SocketHandlers;
}

/**
 * Implements the socket protocol and message history without a network. A token is its user's id,
 * and every connected user is treated as a member of every conversation.
 */
export class InMemorySocketServer implements SocketService {
  readonly messages: Message[] = [];
  readonly receivedFrames: ClientFrame[] = [];
  handshakeCount = 0;
  isReachable = true;
  scheduleFrame: FrameSchedule = () => [0];
  getSendError: (frame: SendFrame) => Omit<ErrorFrame, 'type' | 'clientId'> | null = () => null;
  private readonly connections = new Set<Connection>();

  get connectionCount(): number {
    return this.connections.size;
  }

  openConnection(_url: string, token: string, handlers: SocketHandlers): SocketConnection {
    const connection = { userId: token, handlers };
    this.handshakeCount += 1;
    const handshakeTimer = setTimeout(() => {
      if (!this.isReachable) return handlers.onClose();
      this.connections.add(connection);
      handlers.onOpen();
    }, 0);

    return {
      send: (data) => {
        const frame = JSON.parse(data) as ClientFrame;
        this.transmitFrame(frame, () => this.handleFrame(connection, frame));
      },
      close: () => {
        clearTimeout(handshakeTimer);
        this.connections.delete(connection);
      },
    };
  }

  closeConnections(): void {
    const connections = [...this.connections];
    this.connections.clear();
    connections.forEach(({ handlers }) => handlers.onClose());
  }

  /** Drops the frames of `types` from now on, and delivers every other frame without a delay. */
  dropFrames(...types: (ClientFrame | ServerFrame)['type'][]): void {
    this.scheduleFrame = (frame) => (types.includes(frame.type) ? [] : [0]);
  }

  broadcastFrame(frame: ServerFrame): void {
    this.connections.forEach((connection) => this.sendFrame(connection, frame));
  }

  /** Stores a message without a `message:new` frame. */
  storeMessage(input: MessageInput): Message {
    const id = `message-${this.messages.length + 1}`;
    const message: Message = {
      id,
      clientId: `client-${id}`,
      sequenceNumber: this.getThread(input.conversationId).length + 1,
      quickReplyKey: null,
      isRemoved: false,
      createdAt: new Date().toISOString(),
      readAt: null,
      ...input,
    };
    this.messages.push(message);
    return message;
  }

  publishMessage(input: MessageInput): void {
    this.broadcastFrame({ type: 'message:new', message: this.storeMessage(input) });
  }

  publishReadReceipt(readerId: string, conversationId: string, sequenceNumber: number): void {
    for (const message of this.getThread(conversationId).slice(0, sequenceNumber)) {
      if (message.senderId !== readerId) message.readAt ??= new Date().toISOString();
    }
    this.broadcastFrame({ type: 'message:read', conversationId, sequenceNumber, readerId });
  }

  getStoredBodies(): string[] {
    return this.messages.map((message) => message.body);
  }

  listMessages(conversationId: string, range: MessageRange): Message[] {
    const thread = this.getThread(conversationId).map((message) => ({ ...message }));
    const { afterSequenceNumber, beforeSequenceNumber = thread.length + 1 } = range;
    return afterSequenceNumber === undefined
      ? thread.slice(0, beforeSequenceNumber - 1).slice(-PAGE_SIZE)
      : thread.slice(afterSequenceNumber, afterSequenceNumber + PAGE_SIZE);
  }

  private getThread(conversationId: string): Message[] {
    return this.messages.filter((message) => message.conversationId === conversationId);
  }

  private handleFrame(connection: Connection, frame: ClientFrame): void {
    this.receivedFrames.push(frame);
    if (frame.type === 'ping') this.sendFrame(connection, { type: 'pong' });
    if (frame.type === 'message:send') this.handleSend(connection, frame);
    if (frame.type === 'message:read') {
      this.publishReadReceipt(connection.userId, frame.conversationId, frame.sequenceNumber);
    }
  }

  private handleSend(connection: Connection, frame: SendFrame): void {
    const { conversationId, clientId, body, quickReplyKey = null } = frame;
    const error = this.getSendError(frame);
    if (error) return this.sendFrame(connection, { type: 'message:error', clientId, ...error });

    const senderId = connection.userId;
    const duplicate = this.messages.find(
      (message) => message.senderId === senderId && message.clientId === clientId,
    );
    const message =
      duplicate ?? this.storeMessage({ conversationId, senderId, clientId, body, quickReplyKey });
    const { id, sequenceNumber } = message;
    this.sendFrame(connection, { type: 'message:ack', clientId, id, sequenceNumber });
    if (!duplicate) this.broadcastFrame({ type: 'message:new', message });
  }

  private sendFrame(connection: Connection, frame: ServerFrame): void {
    const data = JSON.stringify(frame);
    this.transmitFrame(frame, () => {
      if (this.connections.has(connection)) connection.handlers.onMessage(data);
    });
  }

  private transmitFrame(frame: ClientFrame | ServerFrame, deliverFrame: () => void): void {
    this.scheduleFrame(frame).forEach((delayMs) => setTimeout(deliverFrame, delayMs));
  }
}
