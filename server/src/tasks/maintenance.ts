import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';

// Longer than any task takes. A task that does take longer runs twice, which is safe.
const TASK_LOCK_TIMEOUT_MINUTES = 5;

/** Frees the tasks of a process that was killed, which graphile-worker does only after 4 hours. */
export async function unlockAbandonedTasks({ db, clock }: AppContext): Promise<void> {
  const cutoffTime = subMinutes(clock.now(), TASK_LOCK_TIMEOUT_MINUTES);
  await sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_at <= ${cutoffTime}
    ))
  `.execute(db);
}

export async function deleteExpiredRateLimits({ db, clock }: AppContext): Promise<void> {
  await sql`DELETE FROM rate_limits WHERE expire < ${clock.now().getTime()}`.execute(db);
}
