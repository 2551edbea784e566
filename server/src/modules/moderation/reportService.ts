import { subYears } from 'date-fns/subYears';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { enqueueTask } from '../../tasks/queue.ts';
import { buildReportEmail } from './reportEmail.ts';
import {
  deleteReportsResolvedBefore,
  findReport,
  getIdenticalReport,
  insertReport,
  type ReportRow,
} from './reportQueries.ts';
import type { ReportInput } from './schemas.ts';
import { findReportTarget, type ReportTarget } from './targetQueries.ts';

// The privacy page states this period.
const RESOLVED_REPORT_RETENTION_YEARS = 1;

function formatFields(fields: Partial<ReportTarget>): string {
  return Object.entries(fields)
    .filter(([, value]) => value !== null && value !== '')
    .map(([name, value]) => `${name}: ${value}`)
    .join('\n');
}

export async function createReport(
  { db, clock, rateLimiter }: AppContext,
  reporterId: string,
  input: ReportInput,
): Promise<{ id: string }> {
  const now = clock.now();
  const target = await findReportTarget(db, reporterId, input, now);
  if (!target) {
    throw new ApiError('not_found', `${input.targetType} ${input.targetId} does not exist`);
  }
  const { authorId, photoId = null, ...fields } = target;
  if (authorId === reporterId) {
    throw new ApiError('forbidden', 'users cannot report their own content');
  }
  await rateLimiter.consumePoints('reports', reporterId);

  const report = {
    ...input,
    details: input.details ?? '',
    reporterId,
    authorId,
    content: formatFields(fields),
    createdAt: now,
  };
  return db.transaction().execute(async (transaction) => {
    const receipt = await insertReport(transaction, report, photoId);
    if (!receipt) return getIdenticalReport(transaction, report);

    await enqueueTask(transaction, 'emailReport', { reportId: receipt.id }, now);
    return receipt;
  });
}

/** Describes a report for the operator's terminal. */
export function describeReport(report: ReportRow): string {
  const summary = formatFields({
    report: report.id,
    created: report.createdAt.toISOString(),
    reason: report.reason,
    reporter: report.reporterId,
    target: `${report.targetType} ${report.targetId}`,
    author: `${report.authorId} (report count: ${report.authorReportCount})`,
    photo: report.photoJpeg && `npm run moderate -- save-photo ${report.id}`,
    details: report.details,
  });
  return `${summary}\nContent when reported:\n${report.content}`;
}

export async function emailReport(
  { config, db, mailer }: AppContext,
  { reportId }: { reportId: string },
): Promise<void> {
  const report = await findReport(db, reportId);
  if (report) await mailer.sendEmail(buildReportEmail(config.SUPPORT_EMAIL, report));
}

export function deleteOldReports({ db, clock }: AppContext): Promise<void> {
  return deleteReportsResolvedBefore(db, subYears(clock.now(), RESOLVED_REPORT_RETENTION_YEARS));
}
