import type { Locale } from '../../http/schemas.ts';
import { buildEmail, type EmailContent } from '../../mail/layout.ts';
import type { Email } from '../../mail/mailer.ts';
import type { JobSummary } from '../jobs/schemas.ts';
import type { UserSummary } from '../users/schemas.ts';
import type { UnreadMessage } from './deliveryQueries.ts';
import type { EmailedKind } from './deliveryRules.ts';
import { EMAIL_TEXT } from './emailText.ts';

type Addressee = Pick<EmailContent, 'to' | 'locale'>;

interface EmailedNotification {
  kind: EmailedKind;
  job: JobSummary;
  actor: UserSummary | null;
}

function formatUserName(user: UserSummary | null, locale: Locale): string {
  return user && !user.isDeleted ? user.displayName : EMAIL_TEXT[locale].formerUser;
}

/** Returns three lines: the date, the start time with the duration, and the pay. */
function formatJobTerms(job: JobSummary, locale: Locale): string[] {
  const { languageTag, payTypes } = EMAIL_TEXT[locale];
  // Parsed and formatted as UTC, so that the date and time appear as the employer typed them.
  const start = new Date(`${job.date}T${job.startTime}Z`);
  const date = start.toLocaleDateString(languageTag, {
    timeZone: 'UTC',
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });
  const time = start.toLocaleTimeString(languageTag, { timeZone: 'UTC', timeStyle: 'short' });
  const duration = job.durationHours.toLocaleString(languageTag, {
    style: 'unit',
    unit: 'hour',
    unitDisplay: 'long',
  });
  const pay = (job.payCents / 100).toLocaleString(languageTag, {
    style: 'currency',
    currency: job.currency,
    trailingZeroDisplay: 'stripIfInteger',
  });
  return [
    // A Spanish weekday is in lower case.
    date.charAt(0).toUpperCase() + date.slice(1),
    `${time} · ${duration}`,
    `${pay} ${payTypes[job.payType]}`,
  ];
}

function buildJobEmail(
  addressee: Addressee,
  job: JobSummary,
  content: Pick<EmailContent, 'heading' | 'paragraphs' | 'action'>,
): Email {
  const { locale } = addressee;
  const text = EMAIL_TEXT[locale];
  const title = job.isTemplateTitle ? text.templateTitles[job.category] : job.title;
  return buildEmail({
    ...addressee,
    ...content,
    subject: `${content.heading}: ${title}`,
    card: { title, lines: formatJobTerms(job, locale) },
    footer: text.footer,
  });
}

export function buildNotificationEmail(
  addressee: Addressee,
  { kind, job, actor }: EmailedNotification,
  publicUrl: string,
): Email {
  const text = EMAIL_TEXT[addressee.locale];
  return buildJobEmail(addressee, job, {
    heading: text.headings[kind](formatUserName(actor, addressee.locale)),
    paragraphs: [text.bodies[kind]],
    action: {
      label: text.openJob,
      url: `${publicUrl}/open/jobs/${job.id}?lang=${addressee.locale}`,
    },
  });
}

export function buildMessageEmail(
  addressee: Addressee,
  message: UnreadMessage,
  publicUrl: string,
): Email {
  const { job, sender, conversationId, body, quickReplyKey } = message;
  const text = EMAIL_TEXT[addressee.locale];
  return buildJobEmail(addressee, job, {
    heading: text.headings.message_received(formatUserName(sender, addressee.locale)),
    paragraphs: [`“${quickReplyKey ? text.quickReplies[quickReplyKey] : body}”`],
    action: {
      label: text.openChat,
      url: `${publicUrl}/open/conversations/${conversationId}?lang=${addressee.locale}`,
    },
  });
}
