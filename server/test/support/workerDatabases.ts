import pg from 'pg';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';

/** The template's random suffix, which the names of its copies also contain. */
function getRunId(templateUrl: string) {
  return new URL(templateUrl).pathname.split('_').at(-1);
}

async function runQuery(databaseUrl: string, query: string, values?: string[]) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(query, values).finally(() => client.end());
}

export async function createWorkerDatabase(templateUrl: string) {
  const databaseUrl = await createTemporaryDatabase(`test_${getRunId(templateUrl)}`, templateUrl);
  const name = new URL(databaseUrl).pathname.slice(1);
  // No test crashes PostgreSQL itself, so a commit need not wait for the disk.
  await runQuery(databaseUrl, `ALTER DATABASE ${name} SET synchronous_commit = off`);
  return databaseUrl;
}

export async function dropWorkerDatabases(templateUrl: string) {
  const { rows } = await runQuery(
    templateUrl,
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [`sunup_test_${getRunId(templateUrl)}_`],
  );
  for (const { datname } of rows) {
    const databaseUrl = new URL(templateUrl);
    databaseUrl.pathname = datname;
    await dropDatabase(databaseUrl.href);
  }
}
