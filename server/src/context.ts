import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { RateLimiter } from './http/rateLimiter.ts';
import type { Mailer } from './mail/mailer.ts';
import type { AppleClient } from './modules/auth/appleClient.ts';
import type { IdentityVerifier } from './modules/auth/identityVerifier.ts';
import type { PushService } from './modules/notifications/push.ts';

/** Everything that a route handler, frame handler or task depends on. */
export interface AppContext {
  config: Config;
  db: Database;
  /**
   * The same pool, with prepared statements. It is for SQL that has a few fixed forms, which
   * excludes an IN list, and whose best plan does not depend on the values.
   */
  preparedDb: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushService: PushService;
  rateLimiter: RateLimiter;
  identityVerifier: IdentityVerifier;
  appleClient: AppleClient | null;
}
