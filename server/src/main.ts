import { once } from 'node:events';
import { runCommand } from './command.ts';
import { parseConfig } from './config.ts';
import { createServer } from './server.ts';

await runCommand(async () => {
  const server = createServer(parseConfig(process.env));
  const { config, logger } = server.context;
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.startTasks();
  const port = await server.startListening();
  logger.info({ port }, 'server listening');

  await stopSignal;
  logger.info('server stopping');
  setTimeout(() => {
    logger.error(`server did not stop within ${config.SHUTDOWN_TIMEOUT_SECONDS} s`);
    process.exit(1);
  }, config.SHUTDOWN_TIMEOUT_SECONDS * 1000).unref();
  await server.stop();
  logger.info('server stopped');
});
