import { Emitter } from '../utils/Emitter';
import {
  loadOutboxEntries,
  saveOutboxEntries,
  type OutboxEntry,
  type OutgoingMessage,
} from './outboxStorage';
import type { SocketClient, SocketEvent } from './SocketClient';

const ACK_TIMEOUT_MS = 15_000;
const MAX_TIMEOUT_COUNT = 3;

interface OutboxOptions {
  userId: string;
  socket: SocketClient;
  onStorageError: (error: Error) => void;
}

type SendState =
  | { status: 'idle' }
  | { status: 'awaitingAck'; clientId: string; timer: ReturnType<typeof setTimeout> }
  | { status: 'rateLimited'; timer: ReturnType<typeof setTimeout> };

/**
 * The persisted queue of an account's unsent messages. One message is in flight at a time, which
 * keeps the order across reconnects. Resending is safe because the server deduplicates by
 * `clientId`.
 */
export class Outbox extends Emitter {
  private entries: OutboxEntry[] = [];
  private restoreStatus: 'pending' | 'failed' | 'restored' = 'pending';
  private sendState: SendState = { status: 'idle' };

  constructor(private readonly options: OutboxOptions) {
    super();
  }

  readonly getEntries = (): OutboxEntry[] => this.entries;

  findEntry(clientId: string): OutboxEntry | undefined {
    return this.entries.find((entry) => entry.message.clientId === clientId);
  }

  /**
   * Nothing is sent until this settles, because stored entries go first. Nothing is saved until it
   * succeeds, because that would overwrite them; after a failure, each change calls it again.
   */
  async restoreEntries(): Promise<void> {
    try {
      this.prependStoredEntries(await loadOutboxEntries(this.options.userId));
    } catch (cause) {
      this.options.onStorageError(new Error('Reading the outbox failed', { cause }));
      // A value that is not JSON will never be readable, so it must not prevent saving.
      if (cause instanceof SyntaxError) this.prependStoredEntries([]);
      if (this.restoreStatus === 'pending') this.restoreStatus = 'failed';
      this.sendNextEntry();
    }
  }

  enqueueMessage(message: OutgoingMessage): void {
    const createdAt = new Date().toISOString();
    this.setEntries([...this.entries, { message, createdAt, status: 'pending', timeoutCount: 0 }]);
  }

  retryEntry(clientId: string): void {
    this.updateEntry(clientId, { status: 'pending', timeoutCount: 0 });
  }

  removeEntry(clientId: string): void {
    if (!this.findEntry(clientId)) return;
    if (this.isAwaitingAck(clientId)) this.resetSendState();
    this.setEntries(this.entries.filter((entry) => entry.message.clientId !== clientId));
  }

  handleSocketEvent(event: SocketEvent): void {
    if (event.type === 'connected') this.sendNextEntry();
    if (event.type === 'disconnected') this.resetSendState();
    if (event.type === 'message:ack') this.removeEntry(event.clientId);
    if (event.type === 'message:error' && this.isAwaitingAck(event.clientId)) {
      this.resetSendState();
      if (event.code === 'rate_limited') this.pauseSending(event.retryAfterSeconds ?? 1);
      else this.updateEntry(event.clientId, { status: 'failed' });
    }
  }

  private prependStoredEntries(storedEntries: OutboxEntry[]): void {
    if (this.restoreStatus === 'restored') return;
    this.restoreStatus = 'restored';
    const entries = [...storedEntries, ...this.entries];
    if (entries.length > 0) this.setEntries(entries);
  }

  private sendNextEntry(): void {
    const { socket } = this.options;
    const entry = this.entries.find(({ status }) => status === 'pending');
    if (!entry || this.restoreStatus === 'pending' || !socket.isConnected) return;
    if (this.sendState.status !== 'idle') return;

    const timer = setTimeout(() => this.handleAckTimeout(entry), ACK_TIMEOUT_MS);
    this.sendState = { status: 'awaitingAck', clientId: entry.message.clientId, timer };
    socket.sendFrame({ type: 'message:send', ...entry.message });
  }

  /** A missing ack usually means a half-open connection, so the next attempt uses a new one. */
  private handleAckTimeout(entry: OutboxEntry): void {
    const timeoutCount = entry.timeoutCount + 1;
    const status = timeoutCount < MAX_TIMEOUT_COUNT ? 'pending' : 'failed';
    this.updateEntry(entry.message.clientId, { status, timeoutCount });
    this.options.socket.connect();
  }

  private pauseSending(delaySeconds: number): void {
    const timer = setTimeout(() => {
      this.resetSendState();
      this.sendNextEntry();
    }, delaySeconds * 1000);
    this.sendState = { status: 'rateLimited', timer };
  }

  private isAwaitingAck(clientId: string): boolean {
    return this.sendState.status === 'awaitingAck' && this.sendState.clientId === clientId;
  }

  private resetSendState(): void {
    if (this.sendState.status !== 'idle') clearTimeout(this.sendState.timer);
    this.sendState = { status: 'idle' };
  }

  private updateEntry(clientId: string, changes: Partial<OutboxEntry>): void {
    this.setEntries(
      this.entries.map((entry) =>
        entry.message.clientId === clientId ? { ...entry, ...changes } : entry,
      ),
    );
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries;
    if (this.restoreStatus === 'failed') void this.restoreEntries();
    if (this.restoreStatus === 'restored') {
      saveOutboxEntries(this.options.userId, entries).catch(this.options.onStorageError);
    }
    this.emit();
    this.sendNextEntry();
  }
}
