import { systemClock } from './clock.ts';
import { runCommand } from './command.ts';
import { parseDatabaseUrl } from './config.ts';
import { createDatabase, createPool } from './db/database.ts';
import { createLogger } from './logger.ts';
import { runModerationCommand } from './modules/moderation/commands.ts';

await runCommand(async () => {
  const pool = createPool(parseDatabaseUrl(process.env), createLogger('warn'));
  const args = process.argv.slice(2);
  try {
    console.log(await runModerationCommand(createDatabase(pool), args, systemClock.now()));
  } finally {
    await pool.end();
  }
});
