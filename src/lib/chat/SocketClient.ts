import type { ClientFrame, ServerFrame } from '../api/models';
import type { SocketConnection, SocketService } from '../services/socket';
import { Emitter } from '../utils/Emitter';

const HANDSHAKE_TIMEOUT_MS = 15_000;
const HEARTBEAT_INTERVAL_MS = 25_000;
const HEARTBEAT_TIMEOUT_MS = 10_000;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

export type SocketEvent =
  ServerFrame | { type: 'connected' } | { type: 'disconnected' } | { type: 'handshakeFailed' };

interface SocketClientOptions {
  socketService: SocketService;
  url: string;
  token: string;
}

function parseFrame(data: string): ServerFrame | null {
  try {
    return JSON.parse(data) as ServerFrame | null;
  } catch {
    return null;
  }
}

/** Jitter keeps the clients of a restarted server from reconnecting at the same instant. */
function getBackoffMs(failureCount: number): number {
  const upperBoundMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return upperBoundMs * (0.5 + Math.random() / 2);
}

/** Keeps one connection open from `connect` until `disconnect`. It does not queue frames. */
export class SocketClient extends Emitter<SocketEvent> {
  private connection: SocketConnection | null = null;
  private isOpen = false;
  private failureCount = 0;
  /** The handshake timeout, heartbeat or backoff; only one applies at a time. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SocketClientOptions) {
    super();
  }

  get isConnected(): boolean {
    return this.isOpen;
  }

  /** Opens a connection immediately, replacing the current one. */
  connect(): void {
    this.disconnect();
    const { socketService, url, token } = this.options;
    this.connection = socketService.openConnection(url, token, {
      onOpen: () => this.handleOpen(),
      onMessage: (data) => this.handleMessage(data),
      onClose: () => this.handleFailure(),
    });
    this.setTimer(() => this.handleFailure(), HANDSHAKE_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.connection?.close();
    this.connection = null;
    if (!this.isOpen) return;
    this.isOpen = false;
    this.emit({ type: 'disconnected' });
  }

  /** Drops `frame` when there is no connection. */
  sendFrame(frame: ClientFrame): void {
    if (this.isOpen) this.connection?.send(JSON.stringify(frame));
  }

  private handleOpen(): void {
    this.isOpen = true;
    this.scheduleHeartbeat();
    this.emit({ type: 'connected' });
  }

  private handleMessage(data: string): void {
    // Reset here and not on open, so that a server that accepts and then closes still gets backoff.
    this.failureCount = 0;
    this.scheduleHeartbeat();
    const frame = parseFrame(data);
    if (frame) this.emit(frame);
  }

  private handleFailure(): void {
    const wasOpen = this.isOpen;
    this.disconnect();
    this.setTimer(() => this.connect(), getBackoffMs(this.failureCount));
    this.failureCount += 1;
    if (!wasOpen) this.emit({ type: 'handshakeFailed' });
  }

  private scheduleHeartbeat(): void {
    this.setTimer(() => {
      this.setTimer(() => this.handleFailure(), HEARTBEAT_TIMEOUT_MS);
      this.sendFrame({ type: 'ping' });
    }, HEARTBEAT_INTERVAL_MS);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
