import type { Database } from '../src/db/database.ts';
import { createSocketPushService, type PushService } from '../src/modules/notifications/push.ts';
import type { PushKind, PushPayload } from '../src/modules/notifications/schemas.ts';

export interface RecordedPush {
  userId: string;
  kind: PushKind;
  payload: PushPayload;
  /** The tokens that a push vendor would have been given. */
  deviceTokens: string[];
}

async function findDeviceTokens(db: Database, userId: string): Promise<string[]> {
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.authId', 'sessions.accountId')
    .select('sessions.pushToken')
    .where('users.id', '=', userId)
    .orderBy('sessions.pushToken')
    .execute();
  return sessions.flatMap(({ pushToken }) => pushToken ?? []);
}

/** Reports each push to `recordPush`, and still sends its frame so that the app shows it. */
export function createRecordingPushService(
  db: Database,
  recordPush: (push: RecordedPush) => void,
): PushService {
  const socketPushService = createSocketPushService(db);
  return {
    ...socketPushService,
    async send(userId, kind, payload) {
      recordPush({ userId, kind, payload, deviceTokens: await findDeviceTokens(db, userId) });
      await socketPushService.send(userId, kind, payload);
    },
  };
}
