import { execFileSync } from 'node:child_process';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.ts';
import { migrateDatabase } from '../src/db/migrations.ts';
import { createLogger } from '../src/logger.ts';

const databaseUrl = await createTemporaryDatabase('codegen');
try {
  await migrateDatabase(databaseUrl, createLogger('warn'));
  execFileSync('kysely-codegen', ['--url', databaseUrl], { stdio: 'inherit' });
} finally {
  await dropDatabase(databaseUrl);
}
