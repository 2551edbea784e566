import { server } from './testServer.ts';

/** Every row outside the gazetteer as one string, to assert that a value is stored nowhere. */
export async function dumpDatabase() {
  const { rows } = await server.pool.query<{ xml: string }>(
    `SELECT query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, true, '') AS xml
     FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker') AND tablename <> 'places'`,
  );
  return rows.map((row) => row.xml).join('');
}
