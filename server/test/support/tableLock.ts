import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Database } from '../../src/db/database.ts';
import { WAIT_OPTIONS } from './socket.ts';
import { db } from './testServer.ts';

/** Makes other transactions' writes to `table` wait until `action` has finished. */
export function runWithWritesBlocked<Result>(
  table: string,
  action: (transaction: Database) => Promise<Result>,
) {
  return db.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE ${sql.table(table)} IN SHARE MODE`.execute(transaction);
    return action(transaction);
  });
}

/** Resolves to the process id of a PostgreSQL backend that waits for a table lock. */
export function waitForBlockedWrite() {
  const query = sql<{ pid: number }>`
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'
  `;
  return vi.waitUntil(async () => (await query.execute(db)).rows[0]?.pid, WAIT_OPTIONS);
}
