import type { OutboxEntry, OutgoingMessage } from './outboxStorage';
import { OutboxStore, type OutboxStoreOptions } from './OutboxStore';
import type { SocketClient, SocketEvent } from './SocketClient';

const ACK_TIMEOUT_MS = 15_000;
const MAX_TIMEOUT_COUNT = 3;

interface OutboxOptions extends OutboxStoreOptions {
  socket: SocketClient;
}

type SendState =
  | { status: 'idle' }
  | { status: 'awaitingAck'; clientId: string; timer: ReturnType<typeof setTimeout> }
  | { status: 'rateLimited'; timer: ReturnType<typeof setTimeout> };

/**
 * Sends the entries of `store`. One message is in flight at a time, which keeps the order across
 * reconnects. Resending is safe because the server deduplicates by `clientId`.
 */
export class Outbox {
  readonly store: OutboxStore;
  private sendState: SendState = { status: 'idle' };

  constructor(private readonly options: OutboxOptions) {
    this.store = new OutboxStore(options);
    this.store.subscribe(() => this.sendNextEntry());
  }

  private get entries(): OutboxEntry[] {
    return this.store.getEntries();
  }

  findEntry(clientId: string): OutboxEntry | undefined {
    return this.entries.find((entry) => entry.message.clientId === clientId);
  }

  enqueueMessage(message: OutgoingMessage): void {
    const createdAt = new Date().toISOString();
    this.store.setEntries([
      ...this.entries,
      { message, createdAt, status: 'pending', timeoutCount: 0 },
    ]);
  }

  retryEntry(clientId: string): void {
    this.updateEntry(clientId, { status: 'pending', timeoutCount: 0 });
  }

  removeEntry(clientId: string): void {
    if (!this.findEntry(clientId)) return;
    if (this.isAwaitingAck(clientId)) this.resetSendState();
    this.store.setEntries(this.entries.filter((entry) => entry.message.clientId !== clientId));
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

  private sendNextEntry(): void {
    const { socket } = this.options;
    const entry = this.entries.find(({ status }) => status === 'pending');
    if (!entry || !socket.isConnected || this.sendState.status !== 'idle') return;
    // Entries from an earlier run go first.
    if (this.store.isRestoring) return;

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
    this.store.setEntries(
      this.entries.map((entry) =>
        entry.message.clientId === clientId ? { ...entry, ...changes } : entry,
      ),
    );
  }
}
