import { expect, it } from 'vitest';
import { seedDatabase } from '../dev/seed/seedDatabase.ts';
import { clock, context, db, logLines } from './support/testServer.ts';

/** The seed only logs a part that the server refuses, which must fail a test. */
async function runSeed() {
  await seedDatabase(context);
  expect(logLines.filter((line) => line.includes('is incomplete'))).toEqual([]);
}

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
  await runSeed();
  const expected = await readJobsAndNotifications();

  await runSeed();

  expect(await readJobsAndNotifications()).toEqual(expected);
});

it('adds a current week to a database that is a month old', async () => {
  await runSeed();
  clock.advanceTime({ days: 30 });

  await runSeed();

  expect(await countUpcomingJobs()).toBe(45);
});
