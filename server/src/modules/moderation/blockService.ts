import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { buildPage, type Page, type TimestampCursor } from '../../http/pagination.ts';
import { endApplicationsBetween } from '../jobs/cleanupService.ts';
import { isKnownUser } from '../users/queries.ts';
import type { UserSummary } from '../users/schemas.ts';
import { findBlocks, insertBlock } from './blockQueries.ts';

export async function blockUser(
  { db, clock }: AppContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) {
    throw createFieldError('userId', 'invalid', 'must not be the signed-in user');
  }
  if (!(await isKnownUser(db, blockedId))) {
    throw new ApiError('not_found', `user ${blockedId} does not exist`);
  }

  const now = clock.now();
  await db.transaction().execute(async (transaction) => {
    await endApplicationsBetween(transaction, blockerId, blockedId, now);
    await insertBlock(transaction, blockerId, blockedId, now);
  });
}

export async function listBlockedUsers(
  db: Database,
  blockerId: string,
  cursor: TimestampCursor,
): Promise<Page<UserSummary>> {
  return buildPage(
    await findBlocks(db, blockerId, cursor),
    (block) => [block.createdAt, block.user.id],
    (block) => block.user,
  );
}
