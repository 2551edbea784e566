import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './schema.ts';

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 3_000;

// By default pg converts DATE to a local Date, which shifts the day, and bigint to a string.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection error');
  pool.on('error', logError);
  // The pool's listener misses checked-out clients, whose unhandled errors end the process.
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
