import type { AppContext } from '../../context.ts';
import type { Page } from '../../http/pagination.ts';
import { findWorkRecordRows } from './queries.ts';
import type { WorkRecordEntry, WorkRecordMonth } from './schemas.ts';

function sumPayByCurrency(entries: WorkRecordEntry[]): WorkRecordMonth['totalPay'] {
  const centsByCurrency = new Map<string, number>();
  for (const { job, agreedPayCents } of entries) {
    centsByCurrency.set(job.currency, (centsByCurrency.get(job.currency) ?? 0) + agreedPayCents);
  }
  return Array.from(centsByCurrency, ([currency, agreedPayCents]) => ({
    currency,
    agreedPayCents,
  }));
}

function buildMonth(month: string, entries: WorkRecordEntry[]): WorkRecordMonth {
  const doneEntries = entries.filter((entry) => !entry.wasEndedEarly);
  return {
    month,
    entries,
    jobCount: doneEntries.length,
    totalHours: doneEntries.reduce((sum, entry) => sum + entry.job.durationHours, 0),
    totalPay: sumPayByCurrency(doneEntries),
  };
}

/** A page holds whole months, so that their totals are complete. Its cursor is its last month. */
export async function listWorkRecord(
  { db, clock }: AppContext,
  workerId: string,
  cursor: string | undefined,
): Promise<Page<WorkRecordMonth>> {
  const rows = await findWorkRecordRows(db, workerId, cursor, clock.now());
  const months = new Set(rows.map((row) => row.month));
  const lastRow = rows.at(-1);
  return {
    items: Array.from(months, (month) =>
      buildMonth(
        month,
        rows.filter((row) => row.month === month),
      ),
    ),
    nextCursor: lastRow && lastRow.remainingCount > rows.length ? lastRow.month : null,
  };
}
