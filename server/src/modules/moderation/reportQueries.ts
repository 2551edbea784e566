import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Reports } from '../../db/schema.ts';

type NewReport = Omit<Insertable<Reports>, 'photoJpeg'>;

export interface ReportRow extends Selectable<Reports> {
  authorReportCount: number | null;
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

/** Selects the report `reportId`, or without it every open report, oldest first. */
export function findReports(db: Database, reportId?: string): Promise<ReportRow[]> {
  return db
    .selectFrom('reports')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('reports as authorReports')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('authorReports.authorId', '=', 'reports.authorId')
        .as('authorReportCount'),
    )
    .where((eb) => (reportId ? eb('id', '=', reportId) : eb('resolvedAt', 'is', null)))
    .orderBy('createdAt')
    .execute();
}

export async function deleteReportsResolvedBefore(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('reports').where('resolvedAt', '<', cutoff).execute();
}
