import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { serverFrameSchema, type ServerFrame, type ServerFrameJson } from './frames.ts';

export const EVENT_CHANNEL = 'sunup_events';

/** What one server process tells all of them, itself included, through NOTIFY. */
export type RealtimeEvent =
  | { type: 'frame'; userIds: string[]; frame: ServerFrameJson }
  | { type: 'sessionEnded'; sessionId: string };

interface AddressedFrame {
  userIds: string[];
  frame: ServerFrame;
}

// PostgreSQL delivers events only if the transaction commits, and in commit order. An event must
// stay below 8,000 bytes; the largest, a message of 1,000 escaped characters, has about 6,600.
async function publishEvents(db: Database, events: RealtimeEvent[]): Promise<void> {
  if (events.length === 0) return;
  const payloads = events.map((event) => JSON.stringify(event));
  await sql`
    SELECT pg_notify(${EVENT_CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload
  `.execute(db);
}

/** Sends each frame to every socket of its users, on every server process. */
export function publishFrames(db: Database, frames: AddressedFrame[]): Promise<void> {
  return publishEvents(
    db,
    // Parsing removes the fields that the frame's schema does not name.
    frames.map(({ userIds, frame }) => ({
      type: 'frame',
      userIds,
      frame: serverFrameSchema.parse(frame),
    })),
  );
}

/** Closes the sockets of `sessionIds` on every server process. */
export function closeSessionSockets(db: Database, sessionIds: string[]): Promise<void> {
  return publishEvents(
    db,
    sessionIds.map((sessionId) => ({ type: 'sessionEnded', sessionId })),
  );
}
