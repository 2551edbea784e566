import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { PAGE_SIZE, type TimestampCursor } from '../../http/pagination.ts';
import type { UserSummary } from '../users/schemas.ts';
import { selectUserSummary } from '../users/summaryQueries.ts';

/** A string is a user id; pass a column as `sql.ref('jobs.employerId')`. */
type UserIdOperand = string | Expression<unknown>;

/** True if either user has blocked the other. */
export function buildBlockExists(
  userId: UserIdOperand,
  otherUserId: UserIdOperand,
): RawBuilder<boolean> {
  // With two subqueries rather than one OR, the planner can hash each of them once per statement.
  return sql`(
    EXISTS (SELECT FROM blocks WHERE blocker_id = ${userId} AND blocked_id = ${otherUserId})
    OR EXISTS (SELECT FROM blocks WHERE blocked_id = ${userId} AND blocker_id = ${otherUserId})
  )`;
}

export async function insertBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<void> {
  await db
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export async function deleteBlocksOfUser(db: Database, userId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.or({ blockerId: userId, blockedId: userId }))
    .execute();
}

export function findBlocks(
  db: Database,
  blockerId: string,
  cursor: TimestampCursor,
): Promise<{ user: UserSummary; createdAt: Date }[]> {
  let query = db
    .selectFrom('blocks')
    .select(['createdAt', selectUserSummary('blocks.blockedId').as('user')])
    .where('blockerId', '=', blockerId)
    .orderBy('createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    query = query.where((eb) =>
      eb(eb.refTuple('createdAt', 'blockedId'), '<', eb.tuple(...cursor)),
    );
  }
  return query.execute();
}
