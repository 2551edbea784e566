// The entry point of the end-to-end tests: the dev server on a temporary database, with routes
// that control its data and time. It sends its URL to the parent process and ends with it.
import { once } from 'node:events';
import express, { type Router } from 'express';
import { z } from 'zod';
import { migrateDatabase } from '../src/db/migrations.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { deleteAllData } from './deleteAllData.ts';
import { createDevServer } from './devServer.ts';
import { seedDatabase } from './seed/seedDatabase.ts';
import { buildDevSettings } from './settings.ts';
import { startSmtpInbox } from './smtpInbox.ts';

/** Serves the exported preview. A page load gets the app, whose paths overlap the API's. */
function createPreviewRouter(directory: string): Router {
  return express
    .Router()
    .use(
      express.static(directory, {
        index: false,
        // Stops the compression middleware from compressing the bundle for every page.
        setHeaders: (response) => response.setHeader('Cache-Control', 'no-transform'),
      }),
    )
    .use((request, response, next) => {
      if (request.get('Sec-Fetch-Dest') !== 'document') return next();
      response.removeHeader('Content-Security-Policy');
      response.sendFile('index.html', {
        root: directory,
        headers: { 'Cache-Control': 'no-store' },
      });
    });
}

const parentExit = once(process, 'disconnect');
const databaseUrl = await createTemporaryDatabase('e2e');
const inbox = await startSmtpInbox();
let clockOffsetMs = 0;
const clock = { now: (): Date => new Date(Date.now() + clockOffsetMs) };
const router = express.Router();
const server = createDevServer(buildDevSettings(databaseUrl, inbox.url), {
  clock,
  middleware: [router],
});

const commands: Record<string, (body: unknown) => unknown> = {
  'delete-all-data': async () => {
    await deleteAllData(server.pool);
    inbox.emails.length = 0;
  },
  seed: () => seedDatabase(server.context),
  'get-time': () => clock.now(),
  'set-time': (body) => {
    clockOffsetMs = Date.parse(z.object({ time: z.string() }).parse(body).time) - Date.now();
  },
  'get-emails': (body) => {
    const { to } = z.object({ to: z.string() }).parse(body);
    return inbox.emails.filter((email) => email.to === to);
  },
};
for (const [name, runControlCommand] of Object.entries(commands)) {
  router.post(`/control/${name}`, express.json(), async (request, response) => {
    response.json((await runControlCommand(request.body)) ?? null);
  });
}
if (process.env.PREVIEW_DIRECTORY) router.use(createPreviewRouter(process.env.PREVIEW_DIRECTORY));

try {
  await migrateDatabase(databaseUrl, server.context.logger);
  await server.startTasks();
  process.send?.(`http://127.0.0.1:${await server.startListening('127.0.0.1')}`);
  await parentExit;
} finally {
  await server.stop();
  await inbox.stop();
  await dropDatabase(databaseUrl);
}
