import type { WebSocket } from 'ws';
import type { UserSession } from '../http/authentication.ts';
import type { ServerFrameJson } from './frames.ts';

const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_TIMEOUT_MS = 2_000;
const MAX_BUFFERED_BYTES = 256 * 1024;

export const CLOSE_CODES = {
  goingAway: 1001,
  invalidFrame: 1008,
  serviceRestart: 1012,
  tryAgainLater: 1013,
  sessionEnded: 4401,
};

/** One authenticated socket, with bounded buffers in both directions. */
export class Connection {
  /** Resolves once the socket has closed and its last operation has finished. */
  readonly closed: Promise<void>;
  private lastOperation = Promise.resolve();
  private pendingOperationCount = 0;
  private isClosing = false;
  private isAwaitingPong = false;

  constructor(
    private readonly socket: WebSocket,
    readonly session: UserSession,
  ) {
    const heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    socket.on('pong', () => (this.isAwaitingPong = false));
    // ws answers each ping itself, which also fills the send buffer.
    socket.on('ping', () => this.enforceBufferLimit());
    this.closed = new Promise((resolve) => {
      socket.once('close', () => {
        clearInterval(heartbeatTimer);
        resolve(this.lastOperation);
      });
    });
  }

  /**
   * Runs operations one at a time, so that messages are stored in the order of their frames.
   * The socket is not read meanwhile, which bounds the queue. `operation` must not reject.
   */
  enqueueOperation(operation: () => Promise<void>): void {
    this.pendingOperationCount += 1;
    this.socket.pause();
    this.lastOperation = this.lastOperation.then(async () => {
      if (!this.isClosing) await operation();
      this.pendingOperationCount -= 1;
      if (this.pendingOperationCount === 0) this.socket.resume();
    });
  }

  sendFrame(frame: ServerFrameJson): void {
    this.socket.send(JSON.stringify(frame));
    this.enforceBufferLimit();
  }

  /** Lets the current operation finish and discards the queued ones, which the client resends. */
  close(code: number): void {
    this.isClosing = true;
    void this.lastOperation.then(() => {
      this.socket.close(code);
      setTimeout(() => this.socket.terminate(), CLOSE_TIMEOUT_MS).unref();
    });
  }

  private sendHeartbeat(): void {
    if (this.isAwaitingPong) return this.socket.terminate();
    this.isAwaitingPong = true;
    this.socket.ping();
  }

  private enforceBufferLimit(): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
  }
}
