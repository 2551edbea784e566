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

function formatJobStart({ date, startTime }: JobSummary, locale: Locale): string {
  // Parsed and formatted as UTC, so that the date and time appear as the employer typed them.
  return new Date(`${date}T${startTime}Z`).toLocaleString(EMAIL_TEXT[locale].languageTag, {
    timeZone: 'UTC',
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

function formatJobTerms(job: JobSummary, locale: Locale): string {
  const text = EMAIL_TEXT[locale];
  const amount = (job.payCents / 100).toLocaleString(text.languageTag, {
    style: 'currency',
    currency: job.currency,
    trailingZeroDisplay: 'stripIfInteger',
  });
  const duration = job.durationHours.toLocaleString(text.languageTag, {
    style: 'unit',
    unit: 'hour',
    unitDisplay: 'long',
  });
  return `${amount} ${text.payTypes[job.payType]} · ${duration}`;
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
    card: { title, lines: [formatJobStart(job, locale), formatJobTerms(job, locale)] },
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
