import { buildEmail } from '../../mail/layout.ts';
import type { Email } from '../../mail/mailer.ts';
import type { ReportRow } from './reportQueries.ts';

const TARGETS: Record<ReportRow['targetType'], { name: string; removalCommand: string }> = {
  job: { name: 'job', removalCommand: 'remove-job' },
  user: { name: 'profile', removalCommand: 'remove-profile' },
  message: { name: 'message', removalCommand: 'remove-message' },
  rating: { name: 'review', removalCommand: 'remove-rating' },
};

const REASONS: Record<ReportRow['reason'], string> = {
  not_paid: 'not paid',
  scam: 'scam',
  unsafe: 'unsafe',
  harassment: 'harassment',
  other: 'another reason',
};

export function buildReportEmail(to: string, report: ReportRow): Email {
  const { name, removalCommand } = TARGETS[report.targetType];
  const subject = `Reported ${name}: ${REASONS[report.reason]}`;
  return buildEmail({
    to,
    locale: 'en',
    subject,
    heading: subject,
    paragraphs: [
      report.details ? `“${report.details}”` : 'The reporter gave no details.',
      `Reports against its author so far: ${report.authorReportCount}`,
    ],
    card: { title: `The ${name} when it was reported`, lines: [report.content] },
    references: {
      ...(report.photoJpeg && { 'See the photo': `save-photo ${report.id}` }),
      [`Remove the ${name}`]: `${removalCommand} ${report.targetId}`,
      'Suspend its author': `suspend ${report.authorId}`,
      'Close this report': `resolve ${report.id}`,
    },
    footer: `Run a command on the server, after "npm run moderate --". The reporter's id is ${report.reporterId}.`,
  });
}
