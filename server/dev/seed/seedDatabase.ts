import { sql } from 'kysely';
import type { AppContext } from '../../src/context.ts';
import type { Database } from '../../src/db/database.ts';
import { ApiError } from '../../src/http/errors.ts';
import { getSeedDate, type SeedContext } from './seedContext.ts';
import { buildDayClientId, seedDay } from './seedDay.ts';
import { seedHistory } from './seedHistory.ts';
import { buildScenarioClientId, seedScenarios } from './seedScenarios.ts';
import { seedUsers } from './seedUsers.ts';

/** Runs `seedPart` unless its first job, identified by `firstClientId`, exists. */
async function seedOnce(
  { db, logger }: AppContext,
  firstClientId: string,
  seedPart: () => Promise<void>,
): Promise<void> {
  if (
    await db
      .selectFrom('jobs')
      .select('id')
      .where('clientId', '=', firstClientId)
      .executeTakeFirst()
  )
    return;
  try {
    await seedPart();
  } catch (error) {
    // A developer may have blocked or suspended a sample user, which must not prevent the start.
    if (!(error instanceof ApiError)) throw error;
    logger.warn(`seed part ${firstClientId} is incomplete: ${error.message}`);
  }
}

async function listTaskIds(db: Database): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`SELECT id FROM graphile_worker.jobs`.execute(db);
  return rows.map(({ id }) => id);
}

/** Adds whatever the week from today lacks, so an old database is current after each start. */
export async function seedDatabase(appContext: AppContext): Promise<void> {
  const earlierTaskIds = await listTaskIds(appContext.db);
  const context: SeedContext = {
    ...appContext,
    rateLimiter: { consumePoints: () => Promise.resolve() },
    userIds: await seedUsers(appContext),
  };

  await seedOnce(context, 'history-0', () => seedHistory(context));
  for (let dayOffset = 0; dayOffset < 7; dayOffset += 1) {
    const firstClientId = buildDayClientId(getSeedDate(context, dayOffset), 0);
    await seedOnce(context, firstClientId, () => seedDay(context, dayOffset));
  }
  await seedOnce(context, buildScenarioClientId(context, 'moving'), () => seedScenarios(context));

  // The seed's own pushes and emails would fill the console.
  const seedTaskIds = (await listTaskIds(context.db)).filter((id) => !earlierTaskIds.includes(id));
  await sql`SELECT graphile_worker.complete_jobs(${seedTaskIds})`.execute(context.db);
}
