import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { GAZETTEER_URL, loadGazetteer } from '../modules/places/gazetteer.ts';
import { migrateTaskQueue } from '../tasks/queue.ts';
import { createDatabase, createPool } from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the SQL migrations and the task queue's schema, then loads the gazetteer. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, logger);
  const client = await pool.connect();
  try {
    // node-pg-migrate's own lock fails instead of waiting, and covers only its own step.
    // This one is released when the pool ends.
    await client.query(`SELECT pg_advisory_lock(hashtext('sunup:migrate'))`);
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
    await migrateTaskQueue(pool, logger);
    const gazetteerFile = await readFile(GAZETTEER_URL);
    await createDatabase(pool)
      .transaction()
      .execute((transaction) => loadGazetteer(transaction, gazetteerFile));
  } finally {
    client.release();
    await pool.end();
  }
}
