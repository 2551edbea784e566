import type { AppContext } from '../../context.ts';
import { enqueueTask } from '../../tasks/queue.ts';
import {
  deleteAccountRow,
  findAccountByEmail,
  findEncryptedGrants,
  lockAccount,
} from '../auth/accountQueries.ts';
import { consumeCode } from '../auth/codeService.ts';
import { computeKeyedHash } from '../auth/keyedHash.ts';
import type { CodeVerification } from '../auth/schemas.ts';
import { deleteSessions } from '../auth/sessionQueries.ts';
import { closeUserJobsAndApplications } from '../jobs/cleanupService.ts';
import { deleteBlocksOfUser } from '../moderation/blockQueries.ts';
import { deleteNotificationsOfUser, eraseUser, findUserId } from './deletionQueries.ts';
import { setUserPhoto } from './photoQueries.ts';

export async function deleteAccount(
  { config, db, clock }: AppContext,
  accountId: string,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    if (!account) return;

    const now = clock.now();
    const userId = await findUserId(transaction, accountId);
    if (userId) {
      const emailHash = account.email && computeKeyedHash(config, account.email);
      await closeUserJobsAndApplications(transaction, userId, now);
      await setUserPhoto(transaction, userId, null);
      await eraseUser(transaction, userId, emailHash, now);
      await deleteBlocksOfUser(transaction, userId);
      await deleteNotificationsOfUser(transaction, userId);
    }
    for (const grant of await findEncryptedGrants(transaction, accountId)) {
      await enqueueTask(transaction, 'revokeAppleGrant', grant, now);
    }
    await deleteSessions(transaction, { accountId });
    await deleteAccountRow(transaction, accountId);
  });
}

/** Needs no session, so it also serves a suspended user. Returns false if the email has no account. */
export async function deleteAccountWithCode(
  context: AppContext,
  verification: CodeVerification,
): Promise<boolean> {
  await consumeCode(context, 'delete_account', verification);
  const account = await findAccountByEmail(context.db, verification.email);
  if (!account) return false;

  await deleteAccount(context, account.id);
  return true;
}
