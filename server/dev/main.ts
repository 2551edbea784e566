import { runCommand } from '../src/command.ts';
import { migrateDatabase } from '../src/db/migrations.ts';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases.ts';
import { createDevServer } from './devServer.ts';
import { createRecordingPushService } from './recordingPushService.ts';
import { seedDatabase } from './seed/seedDatabase.ts';
import { buildDevSettings } from './settings.ts';
import { startSmtpInbox } from './smtpInbox.ts';

await runCommand(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const inbox = await startSmtpInbox({
    onEmail: (email) => console.log(`Email to ${email.to}: ${email.subject}`),
  });
  const server = createDevServer(
    buildDevSettings(databaseUrl, inbox.url, process.env.PORT ?? '4000'),
    {
      createPushService: (db) =>
        createRecordingPushService(db, (push) =>
          console.log(`Push to ${push.userId}: ${push.kind}`),
        ),
    },
  );
  await migrateDatabase(databaseUrl, server.context.logger);
  await seedDatabase(server.context);
  await server.startTasks();
  const port = await server.startListening();

  console.log(`Sunup API: http://localhost:${port}`);
});
