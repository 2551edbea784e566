import { expect, it } from 'vitest';
import { seedDatabase } from '../dev/seed/seedDatabase.ts';
import { clock, context, db } from './support/testServer.ts';

function readJobsAndNotifications() {
  return Promise.all([
    db.selectFrom('jobs').selectAll().orderBy('id').execute(),
    db.selectFrom('notifications').selectAll().orderBy('id').execute(),
  ]);
}

async function countUpcomingJobs() {
  const jobs = await db
    .selectFrom('jobs')
    .select('id')
    .where('status', '=', 'open')
    .where('expiresAt', '>', clock.now())
    .execute();
  return jobs.length;
}

it('changes nothing when it runs again on the same day', async () => {
  await seedDatabase(context);
  const expected = await readJobsAndNotifications();

  await seedDatabase(context);

  expect(await readJobsAndNotifications()).toEqual(expected);
});

it('adds a current week to a database that is a month old', async () => {
  await seedDatabase(context);
  clock.advanceTime({ days: 30 });

  await seedDatabase(context);

  expect(await countUpcomingJobs()).toBe(45);
});
