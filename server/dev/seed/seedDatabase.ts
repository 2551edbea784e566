import { sql } from 'kysely';
import type { AppContext } from '../../src/context.ts';
import type { Database } from '../../src/db/database.ts';
import type { SeedContext } from './seedContext.ts';
import { seedHistory } from './seedHistory.ts';
import { seedScenarios } from './seedScenarios.ts';
import { seedUsers } from './seedUsers.ts';
import { seedWeek } from './seedWeek.ts';

async function listTaskIds(db: Database): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`SELECT id FROM graphile_worker.jobs`.execute(db);
  return rows.map(({ id }) => id);
}

/** Adds whatever the week from today lacks, so an old database is current after each start. */
export async function seedDatabase(appContext: AppContext): Promise<void> {
  const earlierTaskIds = await listTaskIds(appContext.db);
  const context: SeedContext = {
    ...appContext,
    rateLimiter: { ...appContext.rateLimiter, consumePoints: () => Promise.resolve() },
    userIds: await seedUsers(appContext),
  };

  await seedHistory(context);
  await seedWeek(context);
  await seedScenarios(context);

  // The seed's own pushes and emails would fill the console.
  const seedTaskIds = (await listTaskIds(context.db)).filter((id) => !earlierTaskIds.includes(id));
  await sql`SELECT graphile_worker.complete_jobs(${seedTaskIds})`.execute(context.db);
}
