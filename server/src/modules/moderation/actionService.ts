import type { Database } from '../../db/database.ts';
import type { ModerationActionKind } from '../../db/schema.ts';
import { deleteSessions } from '../auth/sessionQueries.ts';
import { endUpcomingHires, removeJob } from '../jobs/cleanupService.ts';
import { setUserPhoto } from '../users/photoQueries.ts';
import {
  clearProfileText,
  clearRatingComment,
  clearSuspension,
  insertAction,
  markMessageRemoved,
  markReportResolved,
  markUserSuspended,
} from './actionQueries.ts';

interface ModerationAction {
  kind: ModerationActionKind;
  targetId: string;
  operator: string;
  note: string;
}

type ActionHandler = (transaction: Database, targetId: string, now: Date) => Promise<void>;

async function removeProfileContent(transaction: Database, userId: string): Promise<void> {
  await clearProfileText(transaction, userId);
  await setUserPhoto(transaction, userId, null);
}

/** The job list and the worker directory read suspendedAt, so restoring needs to undo only that. */
async function suspendUser(transaction: Database, userId: string, now: Date): Promise<void> {
  await endUpcomingHires(transaction, userId, now);
  const accountId = await markUserSuspended(transaction, userId, now);
  await deleteSessions(transaction, { accountId });
}

const ACTION_HANDLERS: Record<ModerationActionKind, ActionHandler> = {
  resolve_report: markReportResolved,
  remove_job: removeJob,
  remove_profile: removeProfileContent,
  remove_message: markMessageRemoved,
  remove_rating: clearRatingComment,
  suspend_user: suspendUser,
  restore_user: clearSuspension,
};

/** Applies the action and records it, in one transaction. */
export async function performAction(
  db: Database,
  action: ModerationAction,
  now: Date,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await ACTION_HANDLERS[action.kind](transaction, action.targetId, now);
    await insertAction(transaction, { ...action, createdAt: now });
  });
}
