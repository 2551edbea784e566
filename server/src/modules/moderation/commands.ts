import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Database } from '../../db/database.ts';
import type { ModerationActionKind } from '../../db/schema.ts';
import { idSchema } from '../../http/schemas.ts';
import { findLatestActions } from './actionQueries.ts';
import { performAction } from './actionService.ts';
import { findOpenReports, findReport } from './reportQueries.ts';
import { describeReport } from './reportService.ts';

const LOG_ROW_COUNT = 100;

const USAGE = `Usage: npm run moderate -- COMMAND [ID] [--note TEXT] [--operator NAME]

  reports                     List the open reports, oldest first
  save-photo REPORT_ID        Write the reported profile's photo to a temporary file
  resolve REPORT_ID           Close a report
  remove-job JOB_ID           Cancel a job and take down its text
  remove-profile USER_ID      Replace a user's name, and remove the bio and photo
  remove-message MESSAGE_ID   Hide a message from both users
  remove-rating RATING_ID     Remove a review's comment; its stars stay
  suspend USER_ID             End a user's sessions and upcoming hires, and hide the user's jobs
  restore USER_ID             Lift a suspension
  log                         List the last ${LOG_ROW_COUNT} actions

Each action is recorded with --note and --operator, which defaults to the system user.`;

const ACTION_KINDS = new Map<string, ModerationActionKind>([
  ['resolve', 'resolve_report'],
  ['remove-job', 'remove_job'],
  ['remove-profile', 'remove_profile'],
  ['remove-message', 'remove_message'],
  ['remove-rating', 'remove_rating'],
  ['suspend', 'suspend_user'],
  ['restore', 'restore_user'],
]);

function parseId(argument = ''): string {
  const id = idSchema.safeParse(argument).data;
  if (!id) throw new Error(`ID must be a UUID, received "${argument}"`);
  return id;
}

async function listOpenReports(db: Database): Promise<string> {
  const reports = await findOpenReports(db);
  if (reports.length === 0) return 'No open reports.';
  const text = reports.map(describeReport).join('\n\n');
  // Users wrote this text, and a terminal would execute its control characters.
  return text.replace(/[^\P{Control}\n]/gu, ' ');
}

async function saveReportedPhoto(db: Database, reportId: string): Promise<string> {
  const report = await findReport(db, reportId);
  if (!report?.photoJpeg) throw new Error(`no report with a photo has id ${reportId}`);
  const path = join(await mkdtemp(join(tmpdir(), 'sunup-report-')), `${reportId}.jpg`);
  await writeFile(path, report.photoJpeg);
  return path;
}

async function listActions(db: Database): Promise<string> {
  const actions = await findLatestActions(db, LOG_ROW_COUNT);
  const lines = actions.map(({ createdAt, operator, kind, targetId, note }) =>
    [createdAt.toISOString(), operator, kind, targetId, note].join('\t'),
  );
  return lines.join('\n') || 'No actions.';
}

/** Runs the operator command in `args`, and returns its output. */
export async function runModerationCommand(
  db: Database,
  args: string[],
  now: Date,
): Promise<string> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      note: { type: 'string', default: '' },
      operator: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  const [command, id, ...extraArguments] = positionals;
  if (extraArguments.length > 0) throw new Error(`Unexpected argument "${extraArguments[0]}"`);
  if (command === undefined || values.help) return USAGE;
  if (command === 'reports') return listOpenReports(db);
  if (command === 'save-photo') return saveReportedPhoto(db, parseId(id));
  if (command === 'log') return listActions(db);

  const kind = ACTION_KINDS.get(command);
  if (!kind) throw new Error(`Unknown command "${command}"\n\n${USAGE}`);
  const targetId = parseId(id);
  const operator = values.operator ?? userInfo().username;
  await performAction(db, { kind, targetId, operator, note: values.note }, now);
  return `Recorded ${kind} ${targetId}`;
}
