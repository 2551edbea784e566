import { once } from 'node:events';
import { runCommand } from './command.ts';
import { parseConfig } from './config.ts';
import { createServer } from './server.ts';

await runCommand(async () => {
  const server = createServer(parseConfig(process.env));
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.startTasks();
  const port = await server.startListening();
  server.context.logger.info({ port }, 'server listening');

  await stopSignal;
  await server.stop();
  server.context.logger.info('server stopped');
});
