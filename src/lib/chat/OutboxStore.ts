import { Emitter } from '../utils/Emitter';
import { loadOutboxEntries, saveOutboxEntries, type OutboxEntry } from './outboxStorage';

export interface OutboxStoreOptions {
  userId: string;
  onStorageError: (error: Error) => void;
}

/** Holds an account's unsent messages in memory, and saves each change on the device. */
export class OutboxStore extends Emitter {
  private entries: OutboxEntry[] = [];
  private restoreStatus: 'pending' | 'failed' | 'restored' = 'pending';

  constructor(private readonly options: OutboxStoreOptions) {
    super();
  }

  readonly getEntries = (): OutboxEntry[] => this.entries;

  /** True until the first `restoreEntries` has succeeded or failed. */
  get isRestoring(): boolean {
    return this.restoreStatus === 'pending';
  }

  async restoreEntries(): Promise<void> {
    try {
      this.prependStoredEntries(await loadOutboxEntries(this.options.userId));
    } catch (cause) {
      this.options.onStorageError(new Error('Reading the outbox failed', { cause }));
      // A value that is not JSON will never be readable, so it must not prevent saving.
      if (cause instanceof SyntaxError) this.prependStoredEntries([]);
      if (this.restoreStatus === 'pending') this.restoreStatus = 'failed';
      this.emit();
    }
  }

  /** Saves only after a successful restore, because it would overwrite the unread entries. */
  setEntries(entries: OutboxEntry[]): void {
    this.entries = entries;
    if (this.restoreStatus === 'failed') void this.restoreEntries();
    if (this.restoreStatus === 'restored') {
      saveOutboxEntries(this.options.userId, entries).catch(this.options.onStorageError);
    }
    this.emit();
  }

  private prependStoredEntries(storedEntries: OutboxEntry[]): void {
    if (this.restoreStatus === 'restored') return;
    this.restoreStatus = 'restored';
    const entries = [...storedEntries, ...this.entries];
    if (entries.length > 0) this.setEntries(entries);
  }
}
