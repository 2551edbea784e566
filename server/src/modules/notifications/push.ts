import type { Database } from '../../db/database.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { publishFrames } from '../../realtime/events.ts';
import type { PushKind, PushPayload } from './schemas.ts';

export interface PushService {
  /** Gives `deviceToken` to this session, and takes it from any other. */
  register(sessionId: string, deviceToken: string): Promise<void>;
  /** A rejection makes the task queue retry the push. */
  send(userId: string, kind: PushKind, payload: PushPayload): Promise<void>;
}

/** Sends pushes as socket frames, which needs no vendor but cannot wake a closed app. */
export function createSocketPushService(db: Database): PushService {
  return {
    register(sessionId, deviceToken) {
      return db.transaction().execute(async (transaction) => {
        // Two sessions that claim one token at once would violate its unique constraint.
        await acquireTransactionLock(transaction, `pushToken:${deviceToken}`);
        const sessions = transaction.updateTable('sessions');
        await sessions.set({ pushToken: null }).where('pushToken', '=', deviceToken).execute();
        await sessions.set({ pushToken: deviceToken }).where('id', '=', sessionId).execute();
      });
    },
    send(userId, kind, payload) {
      return publishFrames(db, [{ userIds: [userId], frame: { type: 'push:new', kind, payload } }]);
    },
  };
}
