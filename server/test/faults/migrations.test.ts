import { readdir } from 'node:fs/promises';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { runReleaseEntry } from '../support/release.ts';

function runMigrateCommand(databaseUrl: string) {
  return runReleaseEntry(['dist/migrate.js'], { DATABASE_URL: databaseUrl });
}

it('applies each migration once when two processes migrate at once', async () => {
  const databaseUrl = await createTemporaryDatabase('test');
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(async () => {
    await client.end();
    await dropDatabase(databaseUrl);
  });

  await Promise.all([runMigrateCommand(databaseUrl), runMigrateCommand(databaseUrl)]);

  const { rows } = await client.query('SELECT name FROM schema_migrations ORDER BY id');
  expect(rows.map(({ name }) => `${name}.sql`)).toEqual(await readdir('migrations'));
});
