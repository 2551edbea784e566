import { once } from 'node:events';
import { runCommand } from './command.ts';
import { parseConfig } from './config.ts';
import { createServer } from './server.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runCommand(async () => {
  const server = createServer(parseConfig(process.env));
  const { logger } = server.context;
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.startTasks();
  const port = await server.startListening();
  logger.info({ port }, 'server listening');

  await stopSignal;
  logger.info('server stopping');
  setTimeout(() => {
    logger.error(`server did not stop within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
  logger.info('server stopped');
});
