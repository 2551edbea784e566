import { createHash } from 'node:crypto';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './schema.ts';

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 3_000;
const STATEMENT_TIMEOUT_MS = 5_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;

/** Bounds every wait of a running server. Migrations and commands run without these. */
export const SERVER_TIMEOUTS: pg.ClientConfig = {
  statement_timeout: STATEMENT_TIMEOUT_MS,
  // Releases the locks of a process that PostgreSQL can no longer reach.
  idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  // For a PostgreSQL that stops answering. Only in pipeline mode does pg destroy the connection
  // of a query that has timed out; otherwise it returns to the pool and blocks every later query.
  query_timeout: STATEMENT_TIMEOUT_MS + 500,
  pipeline: true,
  // Detects the loss of a connection that runs no query, such as the task runner's LISTEN.
  keepAlive: true,
  keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
};

// By default pg converts DATE to a local Date, which shifts the day, and bigint to a string.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function buildConnectionConfig(
  databaseUrl: string,
  overrides?: pg.ClientConfig,
): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Subselects inflate cost estimates, and compiling then takes longer than the query itself.
    options: '-c jit=off',
    ...overrides,
  };
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  overrides?: pg.ClientConfig,
): pg.Pool {
  const pool = new pg.Pool({ ...buildConnectionConfig(databaseUrl, overrides), max: POOL_SIZE });
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection error');
  pool.on('error', logError);
  // The pool's listener misses checked-out clients, whose unhandled errors end the process.
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: PostgresPool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    // Queries name the keys of a JSON value in camel case, so the plugin need not copy the value.
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Like createDatabase, but each connection plans a statement once instead of on every call. */
export function createPreparedDatabase(pool: pg.Pool): Database {
  return createDatabase({
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // pg prepares a statement that has a name, and Kysely gives it none.
      function runNamedQuery(text: string, values: unknown[]): Promise<unknown> {
        const name = createHash('sha256').update(text).digest('base64url');
        return client.query({ name, text, values });
      }
      return {
        // The type also has an overload for cursors, which are not enabled.
        query: runNamedQuery as PostgresPoolClient['query'],
        release: (shouldDestroy?: boolean) => client.release(shouldDestroy),
      };
    },
  });
}
