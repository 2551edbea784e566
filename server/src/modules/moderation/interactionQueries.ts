import { sql, type Expression, type RawBuilder } from 'kysely';
import { buildBlockExists } from './blockQueries.ts';

/** Uncorrelated, so that PostgreSQL hashes it once for a NOT IN. */
export const SUSPENDED_USER_IDS = sql<string>`(SELECT id FROM users WHERE suspended_at IS NOT NULL)`;

/** False if either user has blocked the other, or is suspended or deleted. */
export function buildCanInteract(
  userId: string | Expression<unknown>,
  otherUserId: Expression<unknown>,
): RawBuilder<boolean> {
  return sql`(NOT ${buildBlockExists(userId, otherUserId)} AND NOT EXISTS (
    SELECT FROM users AS party
    WHERE party.id IN (${userId}, ${otherUserId})
      AND (party.suspended_at IS NOT NULL OR party.deleted_at IS NOT NULL)
  ))`;
}
