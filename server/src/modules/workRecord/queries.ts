import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import { buildDisplayStatus } from '../applications/statusQueries.ts';
import { selectJobSummary } from '../jobs/queries/summaryQueries.ts';
import { selectUserSummary } from '../users/summaryQueries.ts';
import type { WorkRecordEntry } from './schemas.ts';

interface WorkRecordRow extends WorkRecordEntry {
  month: string;
  /** The number of entries on this page and on every later one. */
  remainingCount: number;
}

// Unlike a float, numeric rounds half a cent up exactly.
const AGREED_PAY_CENTS = sql<number>`(CASE jobs.pay_type
  WHEN 'fixed' THEN jobs.pay_cents
  ELSE round(jobs.pay_cents * jobs.duration_hours::numeric)::integer
END)`;

const MONTH = sql<string>`to_char(jobs.date, 'YYYY-MM')`;

/** Selects the latest PAGE_SIZE entries before `beforeMonth`, and the rest of their months. */
export function findWorkRecordRows(
  db: Database,
  workerId: string,
  beforeMonth: string | undefined,
  now: Date,
): Promise<WorkRecordRow[]> {
  const displayStatus = buildDisplayStatus(now);
  let entries = db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .select([
      'applications.id as applicationId',
      'applications.jobId',
      'applications.employerId',
      'jobs.placeLabel',
      'jobs.date',
      'jobs.startsAt',
      MONTH.as('month'),
      AGREED_PAY_CENTS.as('agreedPayCents'),
      sql<boolean>`${displayStatus} = 'ended_early'`.as('wasEndedEarly'),
      // The entries of one month share a rank.
      sql<number>`rank() OVER (ORDER BY ${MONTH} DESC)`.as('monthRank'),
      sql<number>`count(*) OVER ()`.as('remainingCount'),
    ])
    .where('applications.workerId', '=', workerId)
    .where(displayStatus, 'in', ['done', 'ended_early']);
  if (beforeMonth) entries = entries.where(MONTH, '<', beforeMonth);

  return db
    .selectFrom(entries.as('entries'))
    .select([
      'applicationId',
      'placeLabel',
      'month',
      'agreedPayCents',
      'wasEndedEarly',
      'remainingCount',
      selectJobSummary('entries.jobId').as('job'),
      selectUserSummary('entries.employerId').as('employer'),
    ])
    .where('monthRank', '<=', PAGE_SIZE)
    .orderBy('date', 'desc')
    .orderBy('startsAt', 'desc')
    .orderBy('applicationId')
    .execute();
}
