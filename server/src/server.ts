import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createApp } from './app.ts';
import { systemClock, type Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { AppContext } from './context.ts';
import {
  createDatabase,
  createPool,
  createPreparedDatabase,
  SERVER_TIMEOUTS,
  type Database,
} from './db/database.ts';
import { createRateLimiter } from './http/rateLimiter.ts';
import { createLogger } from './logger.ts';
import { createMailer } from './mail/mailer.ts';
import { createAppleClient } from './modules/auth/appleClient.ts';
import { createIdentityVerifier, type IdentityVerifier } from './modules/auth/identityVerifier.ts';
import { createSocketPushService, type PushService } from './modules/notifications/push.ts';
import { SocketServer } from './realtime/socketServer.ts';
import { startTaskRunner, type TaskRunner } from './tasks/runner.ts';

const IDLE_CHECK_INTERVAL_MS = 50;
// Above the 60 seconds of common proxies, which answer 502 if a connection closes as they reuse it.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** What an entry point may hand in. Each defaults to the production implementation. */
export interface ServerOptions {
  clock?: Clock;
  logger?: Logger;
  identityVerifier?: IdentityVerifier;
  createPushService?: (db: Database) => PushService;
  middleware?: RequestHandler[];
}

export interface Server {
  context: AppContext;
  pool: pg.Pool;
  httpServer: http.Server;
  /** Resolves to the port. */
  startListening(host?: string): Promise<number>;
  startTasks(): Promise<void>;
  /** Finishes the requests, frames and tasks in flight, then releases every connection. */
  stop(): Promise<void>;
}

async function closeHttpServer(httpServer: http.Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at that moment.
  const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(httpServer.close(), 'close');
  clearInterval(timer);
}

export function createServer(config: Config, options: ServerOptions = {}): Server {
  const logger = options.logger ?? createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger, SERVER_TIMEOUTS);
  const db = createDatabase(pool);
  const createPushService = options.createPushService ?? createSocketPushService;
  const clock = options.clock ?? systemClock;
  const context: AppContext = {
    config,
    logger,
    db,
    preparedDb: createPreparedDatabase(pool),
    clock,
    mailer: createMailer(config),
    pushService: createPushService(db),
    rateLimiter: createRateLimiter(pool),
    appleClient: createAppleClient(config, clock),
    identityVerifier:
      options.identityVerifier ??
      createIdentityVerifier({
        googleClientIds: config.GOOGLE_CLIENT_IDS,
        appleClientIds: config.APPLE_CLIENT_IDS,
      }),
  };
  const app = createApp(context, options.middleware ?? []);
  const httpServer = http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const socketServer = new SocketServer(context);
  httpServer.on(
    'upgrade',
    (request, _socket, head) => void socketServer.handleUpgrade(request, head),
  );
  let taskRunner: TaskRunner | undefined;

  return {
    context,
    pool,
    httpServer,
    async startListening(host) {
      await socketServer.start();
      await once(httpServer.listen(config.PORT, host), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async startTasks() {
      taskRunner = await startTaskRunner(context, pool);
    },
    async stop() {
      await Promise.all([closeHttpServer(httpServer), socketServer.stop(), taskRunner?.stop()]);
      await pool.end();
    },
  };
}
