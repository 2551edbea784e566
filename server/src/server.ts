import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import type { Runner } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createApp } from './app.ts';
import { systemClock, type Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { AppContext } from './context.ts';
import { createDatabase, createPool } from './db/database.ts';
import { createRateLimiter } from './http/rateLimiter.ts';
import { createLogger } from './logger.ts';
import { createMailer } from './mail/mailer.ts';
import { createIdentityVerifier, type IdentityVerifier } from './modules/auth/identityVerifier.ts';
import { startTaskRunner } from './tasks/runner.ts';

/** What an entry point may hand in. Each defaults to the production implementation. */
export interface ServerOptions {
  clock?: Clock;
  logger?: Logger;
  identityVerifier?: IdentityVerifier;
  middleware?: RequestHandler[];
}

export interface Server {
  context: AppContext;
  pool: pg.Pool;
  httpServer: http.Server;
  /** Resolves to the port. */
  startListening(host?: string): Promise<number>;
  startTasks(): Promise<void>;
  stop(): Promise<void>;
}

export function createServer(config: Config, options: ServerOptions = {}): Server {
  const logger = options.logger ?? createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  const context: AppContext = {
    config,
    logger,
    db: createDatabase(pool),
    clock: options.clock ?? systemClock,
    mailer: createMailer(config),
    rateLimiter: createRateLimiter(pool),
    identityVerifier:
      options.identityVerifier ??
      createIdentityVerifier({
        googleClientIds: config.GOOGLE_CLIENT_IDS,
        appleClientIds: config.APPLE_CLIENT_IDS,
      }),
  };
  const httpServer = http.createServer(createApp(context, options.middleware ?? []));
  let taskRunner: Runner | undefined;

  return {
    context,
    pool,
    httpServer,
    async startListening(host) {
      await once(httpServer.listen(config.PORT, host), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async startTasks() {
      taskRunner = await startTaskRunner(context, pool);
    },
    async stop() {
      await Promise.all([once(httpServer.close(), 'close'), taskRunner?.stop()]);
      await pool.end();
    },
  };
}
