import { html, type Html } from '../../html.ts';
import type { Locale } from '../../http/schemas.ts';
import { en, type PageText } from './locales/en.ts';
import { es } from './locales/es.ts';

export const PAGE_TEXT: Record<Locale, PageText> = { en, es };

export const DOCUMENT_NAMES = ['terms', 'privacy', 'support'] as const;
export const LINKED_RESOURCES = ['jobs', 'conversations'] as const;

interface PageContent {
  path: string;
  locale: Locale;
  title: string;
  summary: string;
  cards: Html[];
}

function renderNavigation({ path, locale }: PageContent): Html {
  const links = Object.entries(PAGE_TEXT[locale].navigation).map(
    ([name, label]) =>
      html`<a href="/${name}?lang=${locale}" aria-current="${String(path === `/${name}`)}">
        ${label}
      </a>`,
  );
  return html`<nav>${links}</nav>`;
}

export function renderPage(content: PageContent): string {
  const { path, locale, title, summary, cards } = content;
  const otherLocale = locale === 'en' ? 'es' : 'en';
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Sunup</title>
        <link rel="icon" href="/assets/mark.svg" />
        <link rel="stylesheet" href="/assets/pages.css" />
      </head>
      <body>
        <header>
          <a class="brand" href="/support?lang=${locale}">
            <img src="/assets/mark.svg" alt="" width="44" height="30" /> Sunup
          </a>
          <a class="language" href="${path}?lang=${otherLocale}" lang="${otherLocale}">
            ${PAGE_TEXT[otherLocale].languageName}
          </a>
        </header>
        <main>
          <h1>${title}</h1>
          <p class="summary">${summary}</p>
          ${cards}
        </main>
        ${renderNavigation(content)}
      </body>
    </html>`.markup;
}

export function renderSection({ heading, items }: { heading: string; items: string[] }): Html {
  return html`<section class="card">
    <h2>${heading}</h2>
    <ul>
      ${items.map((item) => html`<li>${item}</li>`)}
    </ul>
  </section>`;
}

export function renderContactCard(locale: Locale, supportEmail: string): Html {
  const { heading, body } = PAGE_TEXT[locale].contact;
  return html`<section class="card">
    <h2>${heading}</h2>
    <p>${body}</p>
    <a class="button secondary" href="mailto:${supportEmail}">${supportEmail}</a>
  </section>`;
}

export function renderDocument(
  name: (typeof DOCUMENT_NAMES)[number],
  locale: Locale,
  supportEmail: string,
): string {
  const { title, summary, sections } = PAGE_TEXT[locale][name];
  const cards = [...sections.map(renderSection), renderContactCard(locale, supportEmail)];
  return renderPage({ path: `/${name}`, locale, title, summary, cards });
}

/** Emails link to this page, because email clients remove links with the app's own scheme. */
export function renderAppLinkPage(
  resource: (typeof LINKED_RESOURCES)[number],
  id: string,
  locale: Locale,
): string {
  const text = PAGE_TEXT[locale].appLink;
  const card = html`<section class="card">
    <a class="button" href="sunup://${resource}/${id}">${text.open}</a>
    <p class="hint">${text.hint}</p>
  </section>`;
  return renderPage({ path: `/open/${resource}/${id}`, locale, ...text[resource], cards: [card] });
}
