import { fileURLToPath } from 'node:url';
import express, { Router, type Request, type RequestHandler } from 'express';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { prepareErrorResponse } from '../../http/errorHandler.ts';
import { idParamsSchema, localeSchema, type Locale } from '../../http/schemas.ts';
import { parseInput } from '../../http/validation.ts';
import { sendCode } from '../auth/codeService.ts';
import { codeRequestSchema, codeVerificationSchema } from '../auth/schemas.ts';
import { deleteAccountWithCode } from '../users/deletionService.ts';
import {
  renderCodePage,
  renderEmailPage,
  renderResultPage,
  type FormState,
} from './deletionPages.ts';
import { DOCUMENT_NAMES, LINKED_RESOURCES, renderAppLinkPage, renderDocument } from './layout.ts';

const ASSETS_DIRECTORY = fileURLToPath(new URL('../../../assets', import.meta.url));

// Accepts any body, so that a form can be shown again with what was typed.
const formFieldsSchema = z.object({ email: z.string().catch(''), code: z.string().catch('') });

interface Submission extends z.infer<typeof formFieldsSchema> {
  locale: Locale;
  ipAddress: string;
}

/** The `lang` query parameter, else the browser's preference. */
function getLocale(request: Request): Locale {
  const browserLocale = request.acceptsLanguages('en', 'es') === 'es' ? 'es' : 'en';
  return localeSchema.catch(browserLocale).parse(request.query.lang);
}

/** Sends the page that `submitForm` returns, or on failure the same form with its error. */
function createFormHandler(
  renderForm: (state: FormState) => string,
  submitForm: (submission: Submission) => Promise<string>,
): RequestHandler {
  return async (request, response) => {
    const locale = getLocale(request);
    const { email, code } = formFieldsSchema.parse(request.body ?? {});
    response.set('Cache-Control', 'no-store');
    try {
      response.send(await submitForm({ locale, email, code, ipAddress: request.ip ?? '' }));
    } catch (cause) {
      const error = prepareErrorResponse(cause, request, response);
      response.send(renderForm({ locale, email, error }));
    }
  };
}

/** The public web pages. They are HTML for browsers, so they are not in the OpenAPI document. */
export function createPageRouter(context: AppContext): Router {
  const supportEmail = context.config.SUPPORT_EMAIL;
  const router = Router();
  router.use('/assets', express.static(ASSETS_DIRECTORY, { maxAge: '1h' }));
  router.get('/', (_request, response) => response.redirect('/support'));

  for (const name of DOCUMENT_NAMES) {
    router.get(`/${name}`, (request, response) => {
      response.vary('Accept-Language').send(renderDocument(name, getLocale(request), supportEmail));
    });
  }

  for (const resource of LINKED_RESOURCES) {
    router.get(`/open/${resource}/:id`, (request, response) => {
      const { id } = parseInput(idParamsSchema, request.params);
      response.vary('Accept-Language').send(renderAppLinkPage(resource, id, getLocale(request)));
    });
  }

  router.use('/delete-account', express.urlencoded({ limit: '4kb' }));
  router.get('/delete-account{/confirm}', (request, response) => {
    response
      .vary('Accept-Language')
      .send(renderEmailPage({ locale: getLocale(request), email: '' }));
  });
  router.post(
    '/delete-account',
    createFormHandler(renderEmailPage, async (submission) => {
      const codeRequest = parseInput(codeRequestSchema, submission);
      await sendCode(context, 'delete_account', codeRequest, submission.ipAddress);
      return renderCodePage(codeRequest);
    }),
  );
  router.post(
    '/delete-account/confirm',
    createFormHandler(renderCodePage, async (submission) => {
      const verification = parseInput(codeVerificationSchema, submission);
      const wasDeleted = await deleteAccountWithCode(context, verification);
      return renderResultPage(submission.locale, wasDeleted, supportEmail);
    }),
  );
  return router;
}
