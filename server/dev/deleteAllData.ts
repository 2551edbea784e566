import type pg from 'pg';

/** Empties every table but the gazetteer's and the migration history, and the task queue. */
export async function deleteAllData(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE (schemaname = 'public' AND tablename !~ '^(place|gazetteer|schema_migrations)')
        OR (schemaname = 'graphile_worker' AND tablename LIKE '%jobs')`,
  );
  // One statement, so that foreign keys are checked after every table is empty.
  const deletions = rows.map(({ name }, index) => `deletion_${index} AS (DELETE FROM ${name})`);
  await pool.query(`WITH ${deletions.join(', ')} SELECT 1`);
}
