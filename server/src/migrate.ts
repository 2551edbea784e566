import { runCommand } from './command.ts';
import { parseDatabaseUrl } from './config.ts';
import { migrateDatabase } from './db/migrations.ts';
import { createLogger } from './logger.ts';

await runCommand(async () => {
  const logger = createLogger('info');
  await migrateDatabase(parseDatabaseUrl(process.env), logger);
  logger.info('database is up to date');
});
