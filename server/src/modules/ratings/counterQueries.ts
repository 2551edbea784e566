import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

const COUNTER_COLUMNS = [
  'jobsCompleted',
  'ratingCount',
  'ratingSum',
  'payAnswerCount',
  'paidAsAgreedCount',
] as const;

export type CounterIncrement = { userId: string } & Partial<
  Record<(typeof COUNTER_COLUMNS)[number], number>
>;

/**
 * A user may appear in several increments. This locks user rows, so a transaction calls it once,
 * after every other lock.
 */
export async function incrementUserCounters(
  transaction: Database,
  increments: CounterIncrement[],
): Promise<void> {
  const userIds = increments.map((increment) => increment.userId);
  // UPDATE alone would lock the rows in an unspecified order.
  await sql`SELECT FROM users WHERE id = ANY (${userIds}) ORDER BY id FOR NO KEY UPDATE`.execute(
    transaction,
  );

  const totals = COUNTER_COLUMNS.map(
    (column) =>
      sql`coalesce(sum((increment ->> ${sql.lit(column)})::integer), 0) AS ${sql.ref(column)}`,
  );
  const assignments = COUNTER_COLUMNS.map(
    (column) => sql`${sql.ref(column)} = users.${sql.ref(column)} + totals.${sql.ref(column)}`,
  );
  await sql`
    UPDATE users SET ${sql.join(assignments)}
    FROM (
      SELECT (increment ->> 'userId')::uuid AS user_id, ${sql.join(totals)}
      FROM jsonb_array_elements(${JSON.stringify(increments)}) AS increment
      GROUP BY user_id
    ) AS totals
    WHERE users.id = totals.user_id
  `.execute(transaction);
}
