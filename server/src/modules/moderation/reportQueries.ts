import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Reports } from '../../db/schema.ts';

type NewReport = Omit<Insertable<Reports>, 'photoJpeg'>;

export interface ReportRow extends Selectable<Reports> {
  authorReportCount: number;
}

/** Returns undefined if an identical report is open. */
export function insertReport(
  db: Database,
  report: NewReport,
  photoId: string | null,
): Promise<{ id: string } | undefined> {
  return db
    .insertInto('reports')
    .values({
      ...report,
      photoJpeg: db.selectFrom('photos').select('jpeg').where('id', '=', photoId),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
}

export function getIdenticalReport(
  db: Database,
  { reporterId, authorId, targetId, reason, details }: NewReport,
): Promise<{ id: string }> {
  return db
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and({ reporterId, authorId, targetId, reason, details }))
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
}

const authorReportCount = sql<number>`(
  SELECT count(*) FROM reports AS author_reports WHERE author_reports.author_id = reports.author_id
)`.as('authorReportCount');

export function findReport(db: Database, reportId: string): Promise<ReportRow | undefined> {
  return db
    .selectFrom('reports')
    .selectAll()
    .select(authorReportCount)
    .where('id', '=', reportId)
    .executeTakeFirst();
}

export function findOpenReports(db: Database): Promise<ReportRow[]> {
  return db
    .selectFrom('reports')
    .selectAll()
    .select(authorReportCount)
    .where('resolvedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

export async function deleteReportsResolvedBefore(db: Database, cutoffTime: Date): Promise<void> {
  await db.deleteFrom('reports').where('resolvedAt', '<', cutoffTime).execute();
}
