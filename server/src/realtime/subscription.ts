import pg from 'pg';
import type { Logger } from 'pino';
import { buildConnectionConfig, SERVER_TIMEOUTS } from '../db/database.ts';
import { startPolling, type Poller } from '../polling.ts';
import { EVENT_CHANNEL, type RealtimeEvent } from './events.ts';

const CHECK_INTERVAL_MS = 1_000;

interface SubscriptionOptions {
  databaseUrl: string;
  logger: Logger;
  onEvent: (event: RealtimeEvent) => void;
  /** Events that are published from now until the next connection are lost. */
  onDisconnect: () => void;
}

/** Keeps one LISTEN connection open, and replaces it when it fails or stops answering. */
export class EventSubscription {
  private client: pg.Client | undefined;
  private poller: Poller | undefined;

  constructor(private readonly options: SubscriptionOptions) {}

  get isConnected(): boolean {
    return this.client !== undefined;
  }

  async start(): Promise<void> {
    await this.connect();
    this.poller = startPolling(CHECK_INTERVAL_MS, () => this.checkConnection());
  }

  async stop(): Promise<void> {
    await this.poller?.stop();
    await this.client?.end();
  }

  private async connect(): Promise<void> {
    const client = new pg.Client(
      buildConnectionConfig(this.options.databaseUrl, {
        ...SERVER_TIMEOUTS,
        application_name: EVENT_CHANNEL,
      }),
    );
    client.on('error', (error) => this.handleFailure(client, error));
    client.on('notification', ({ payload }) => {
      // Only publishEvents writes to this channel.
      if (payload) this.options.onEvent(JSON.parse(payload) as RealtimeEvent);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    this.client = client;
  }

  private async checkConnection(): Promise<void> {
    const { client } = this;
    try {
      // A connection that only listens would never notice that its peer is gone.
      await (client ? client.query('SELECT 1') : this.connect());
    } catch (error) {
      this.handleFailure(client, error);
    }
  }

  private handleFailure(client: pg.Client | undefined, error: unknown): void {
    this.options.logger.warn({ err: error }, 'LISTEN connection failed');
    if (!client || client !== this.client) return;
    this.client = undefined;
    void client.end();
    this.options.onDisconnect();
  }
}
