import { html, type Html } from '../html.ts';
import type { Locale } from '../http/schemas.ts';
import type { Email } from './mailer.ts';

interface EmailCard {
  title: string;
  lines: string[];
}

interface EmailAction {
  label: string;
  url: string;
}

/** Every field is plain text. The parts appear in this order. */
export interface EmailContent {
  to: string;
  locale: Locale;
  subject: string;
  heading: string;
  code?: string;
  paragraphs: string[];
  card?: EmailCard;
  action?: EmailAction;
  /** Labelled values for the reader to copy, such as ids. */
  references?: Record<string, string>;
  footer: string;
}

// Email clients drop style sheets, so every style is inline.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#F4F7FA;color:#14202B;font:16px/24px Inter,Helvetica,Arial,sans-serif',
  column: 'max-width:480px;margin:0 auto;overflow-wrap:anywhere',
  brand: 'margin:0 4px 16px;font-size:22px;font-weight:800',
  horizon:
    'display:inline-block;margin-right:4px;padding:0 4px 2px;border-bottom:3px solid #086EAE',
  sun: 'display:block;width:24px;height:12px;border-radius:12px 12px 0 0;background:#FFB020',
  content: 'padding:24px 24px 8px;border-radius:20px;background:#FFFFFF',
  heading: 'margin:0 0 12px;font-size:22px;line-height:28px;font-weight:800',
  code: 'margin:0 0 16px;padding:20px 0;border-radius:14px;background:#E1F2FC;color:#086EAE;font-size:32px;font-weight:800;letter-spacing:8px;text-align:center',
  paragraph: 'margin:0 0 16px;white-space:pre-line',
  card: 'margin:0 0 16px;padding:16px;border-radius:14px;background:#F4F7FA',
  cardLine: 'color:#55636F;white-space:pre-line',
  reference: 'margin:0 0 16px;color:#55636F;font-size:13px;line-height:18px',
  referenceValue: 'color:#14202B;font:12px/18px Menlo,Consolas,monospace',
  action:
    'display:block;margin:0 0 16px;padding:14px;border-radius:14px;background:#086EAE;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none',
  footer: 'margin:16px 4px 0;color:#55636F;font-size:13px;line-height:18px',
};

function renderCard({ title, lines }: EmailCard): Html {
  return html`<div style="${STYLES.card}">
    <strong>${title}</strong>
    ${lines.map((line) => html`<div style="${STYLES.cardLine}">${line}</div>`)}
  </div>`;
}

function renderReference([label, value]: [string, string]): Html {
  return html`<p style="${STYLES.reference}">
    ${label}<br /><code style="${STYLES.referenceValue}">${value}</code>
  </p>`;
}

function renderHtml(content: EmailContent): Html {
  const {
    locale,
    subject,
    heading,
    code,
    paragraphs,
    card,
    action,
    references = {},
    footer,
  } = content;
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <div style="${STYLES.column}">
          <p style="${STYLES.brand}">
            <span style="${STYLES.horizon}"><span style="${STYLES.sun}"></span></span> Sunup
          </p>
          <div style="${STYLES.content}">
            <h1 style="${STYLES.heading}">${heading}</h1>
            ${code && html`<p style="${STYLES.code}">${code}</p>`}
            ${paragraphs.map((text) => html`<p style="${STYLES.paragraph}">${text}</p>`)}
            ${card && renderCard(card)}
            ${action && html`<a href="${action.url}" style="${STYLES.action}">${action.label}</a>`}
            ${Object.entries(references).map(renderReference)}
          </div>
          <p style="${STYLES.footer}">${footer}</p>
        </div>
      </body>
    </html>`;
}

function renderText(content: EmailContent): string {
  const { heading, code, paragraphs, card, action, references = {}, footer } = content;
  const blocks = [
    heading,
    code,
    ...paragraphs,
    card && [card.title, ...card.lines].join('\n'),
    action && `${action.label}: ${action.url}`,
    ...Object.entries(references).map(([label, value]) => `${label}: ${value}`),
    footer,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

export function buildEmail(content: EmailContent): Email {
  const { to, subject } = content;
  return { to, subject, text: renderText(content), html: renderHtml(content).markup };
}
