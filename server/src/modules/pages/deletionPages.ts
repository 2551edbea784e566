import { html, type Html } from '../../html.ts';
import type { ApiError } from '../../http/errors.ts';
import type { Locale } from '../../http/schemas.ts';
import { PAGE_TEXT, renderContactCard, renderPage, renderSection } from './layout.ts';

export interface FormState {
  locale: Locale;
  email: string;
  error?: ApiError;
}

function getErrorText(locale: Locale, error: ApiError): string {
  const text = PAGE_TEXT[locale].deletion.errors;
  if (error.errors?.email) return text.emailInvalid;
  if (error.errors?.code || error.code === 'code_incorrect') return text.codeIncorrect;
  if (error.code === 'code_expired') return text.codeExpired;
  return error.code === 'rate_limited' ? text.rateLimited : text.unavailable;
}

function renderFieldMessage({ locale, error }: FormState, hint: string): Html {
  return error
    ? html`<p id="field-message" class="error" role="alert">${getErrorText(locale, error)}</p>`
    : html`<p id="field-message" class="hint">${hint}</p>`;
}

export function renderEmailPage(state: FormState): string {
  const { locale, email, error } = state;
  const text = PAGE_TEXT[locale].deletion;
  const form = html`<form class="card" method="post" action="/delete-account?lang=${locale}">
    <label for="email">${text.emailLabel}</label>
    <input
      id="email"
      name="email"
      type="email"
      autocomplete="email"
      required
      value="${email}"
      aria-describedby="field-message"
      aria-invalid="${String(error !== undefined)}"
    />
    ${renderFieldMessage(state, text.emailHint)}
    <button class="button">${text.sendCode}</button>
  </form>`;
  return renderPage({
    path: '/delete-account',
    locale,
    title: text.title,
    summary: text.summary,
    cards: [form, ...text.sections.map(renderSection)],
  });
}

export function renderCodePage(state: FormState): string {
  const { locale, email, error } = state;
  const text = PAGE_TEXT[locale].deletion;
  const form = html`<form
    class="card"
    method="post"
    action="/delete-account/confirm?lang=${locale}"
  >
    <input name="email" type="hidden" value="${email}" />
    <label for="code">${text.codeLabel}</label>
    <input
      id="code"
      name="code"
      class="code"
      inputmode="numeric"
      autocomplete="one-time-code"
      required
      aria-describedby="field-message"
      aria-invalid="${String(error !== undefined)}"
    />
    ${renderFieldMessage(state, text.codeHint)}
    <button class="button danger">${text.confirm}</button>
    <button class="button secondary" formaction="/delete-account?lang=${locale}" formnovalidate>
      ${text.resendCode}
    </button>
  </form>`;
  return renderPage({
    path: '/delete-account',
    locale,
    title: text.codeTitle,
    summary: text.codeSummary(email),
    cards: [form],
  });
}

export function renderResultPage(
  locale: Locale,
  wasDeleted: boolean,
  supportEmail: string,
): string {
  const text = PAGE_TEXT[locale].deletion;
  return renderPage({
    path: '/delete-account',
    locale,
    ...(wasDeleted ? text.deleted : text.noAccount),
    cards: [renderContactCard(locale, supportEmail)],
  });
}
