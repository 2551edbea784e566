import type { Database } from '../../db/database.ts';
import type { ReportInput } from './schemas.ts';

/** The author of the reported content, and the fields of it that the report copies. */
export interface ReportTarget {
  authorId: string;
  photoId?: string | null;
  [field: string]: string | number | boolean | null | undefined;
}

/** Finds only what `reporterId` can read. A job's address is left out, since the copy is emailed. */
export function findReportTarget(
  db: Database,
  reporterId: string,
  { targetType, targetId }: ReportInput,
  now: Date,
): Promise<ReportTarget | undefined> {
  switch (targetType) {
    case 'job':
      return db
        .selectFrom('jobs')
        .select(['employerId as authorId', 'title', 'description', 'placeLabel', 'date'])
        .select(['startTime', 'durationHours', 'payCents', 'payType', 'currency'])
        .where('id', '=', targetId)
        .executeTakeFirst();
    case 'user':
      return db
        .selectFrom('users')
        .select(['id as authorId', 'displayName', 'bio', 'photoId'])
        .where('id', '=', targetId)
        .executeTakeFirst();
    case 'message':
      return db
        .selectFrom('messages')
        .select(['senderId as authorId', 'body'])
        .where('id', '=', targetId)
        .where('recipientId', '=', reporterId)
        .executeTakeFirst();
    case 'rating':
      return db
        .selectFrom('ratings')
        .select(['raterId as authorId', 'stars', 'comment'])
        .where('id', '=', targetId)
        .where('publishedAt', '<=', now)
        .executeTakeFirst();
  }
}
