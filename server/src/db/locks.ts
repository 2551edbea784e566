import { sql } from 'kysely';
import type { Database } from './database.ts';

/** Waits for the advisory lock `name`, and holds it until `transaction` ends. */
export async function acquireTransactionLock(transaction: Database, name: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
