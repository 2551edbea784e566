import type { AppContext } from '../../src/context.ts';
import { ApiError } from '../../src/http/errors.ts';

/** Runs `seedPart` unless its first job, identified by `clientId`, exists. */
export async function seedOnce(
  { db, logger }: AppContext,
  clientId: string,
  seedPart: () => Promise<void>,
): Promise<void> {
  const job = await db
    .selectFrom('jobs')
    .select('id')
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  if (job) return;

  try {
    await seedPart();
  } catch (error) {
    // A developer may have blocked or suspended a sample user, which must not prevent the start.
    if (!(error instanceof ApiError)) throw error;
    logger.warn(`seed part ${clientId} is incomplete: ${error.message}`);
  }
}
