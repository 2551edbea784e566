import { describe, expect, it } from 'vitest';
import { runOperatorCommand } from '../support/moderation.ts';
import {
  getIncorrectCode,
  getLatestCode,
  requestCode,
  signIn,
  verifyCode,
} from '../support/signIn.ts';
import { inbox } from '../support/testServer.ts';
import { createClient, createWorker } from '../support/users.ts';

function submitForm(path: string, fields: Record<string, string>) {
  return createClient().post(path).type('form').send(fields);
}

async function requestDeletionCode(email: string) {
  await submitForm('/delete-account', { email }).expect(200);
  return getLatestCode();
}

async function deleteAccountByEmail(email: string) {
  return submitForm('/delete-account/confirm', { email, code: await requestDeletionCode(email) });
}

describe('public pages', () => {
  it.each([
    ['/terms', 'Terms of use'],
    ['/terms?lang=es', 'Términos de uso'],
    ['/privacy', 'Privacy policy'],
    ['/privacy?lang=es', 'Política de privacidad'],
    ['/support?lang=fr', 'Support'],
    ['/support?lang=es', 'Ayuda'],
    ['/delete-account', 'Delete your account'],
    ['/delete-account?lang=es', 'Elimina tu cuenta'],
  ])('serves %s with the heading "%s"', async (path, expectedHeading) => {
    const response = await createClient()
      .get(path)
      .expect('Content-Type', /^text\/html/);

    expect(response.text).toContain(`<h1>${expectedHeading}</h1>`);
  });

  it('follows Accept-Language without a lang parameter', async () => {
    const response = await createClient().get('/terms').set('Accept-Language', 'es-MX,en;q=0.8');

    expect(response.text).toContain('<html lang="es">');
  });

  it('redirects the root to the support page', async () => {
    await createClient().get('/').expect(302).expect('Location', '/support');
  });

  it('links to SUPPORT_EMAIL', async () => {
    const response = await createClient().get('/support');

    expect(response.text).toContain('href="mailto:support@sunup.example"');
  });

  it.each(['jobs', 'conversations'])('links /open/%s/{id} to the app', async (resource) => {
    const path = `${resource}/7f1d9c52-3b0a-4e7e-9a55-0c6f1b2d3e4f`;

    const response = await createClient().get(`/open/${path}`);

    expect(response.text).toContain(`href="sunup://${path}"`);
  });

  it.each(['pages.css', 'mark.svg', 'inter.woff2'])('serves the asset %s', async (fileName) => {
    await createClient().get(`/assets/${fileName}`).expect(200);
  });
});

describe('account deletion page', () => {
  it('deletes the account of a confirmed email', async () => {
    const worker = await createWorker();

    const response = await deleteAccountByEmail(worker.email);

    expect(response.text).toContain('Your account is deleted');
    await worker.get('/me').expect(401);
  });

  it("states the code's purpose in the email, in the page's language", async () => {
    await submitForm('/delete-account?lang=es', { email: 'maria@example.com' });

    expect(inbox.emails[0]?.subject).toMatch(
      /^\d{6} es tu código para eliminar tu cuenta de Sunup$/,
    );
  });

  it('shows the same code form for known and unknown emails', async () => {
    const unknownResponse = await submitForm('/delete-account', { email: 'maria@example.com' });
    await createWorker({ email: 'maria@example.com' });

    const knownResponse = await submitForm('/delete-account', { email: 'maria@example.com' });

    expect(knownResponse.text).toBe(unknownResponse.text);
  });

  it('reports that a confirmed email has no account', async () => {
    const response = await deleteAccountByEmail('maria@example.com');

    expect(response.text).toContain('Nothing to delete');
  });

  it('keeps the account after an incorrect code', async () => {
    const worker = await createWorker();
    const code = getIncorrectCode(await requestDeletionCode(worker.email));

    await submitForm('/delete-account/confirm', { email: worker.email, code }).expect(
      400,
      /That code isn’t right/,
    );

    await worker.get('/me').expect(200);
  });

  it('does not accept a sign-in code', async () => {
    const { email } = await createWorker();
    const code = await requestCode(email);

    await submitForm('/delete-account/confirm', { email, code }).expect(400);
  });

  it('issues a code that cannot sign in', async () => {
    const code = await requestDeletionCode('maria@example.com');

    await verifyCode('maria@example.com', code).expect(400);
  });

  it('shows an invalid email again as escaped text', async () => {
    const response = await submitForm('/delete-account', { email: `"<b>O'Neil</b> & Sons` }).expect(
      400,
    );

    expect(response.text).toContain('value="&quot;&lt;b&gt;O&#39;Neil&lt;/b&gt; &amp; Sons"');
  });

  it('refuses a new account for the email of a deleted suspended user', async () => {
    const worker = await createWorker();
    await runOperatorCommand('suspend', worker.id);
    await deleteAccountByEmail(worker.email);

    const response = await signIn(worker.email);

    expect(response.body).toMatchObject({ status: 403, code: 'account_suspended' });
  });

  it('allows a new account once a deleted suspended user is restored', async () => {
    const worker = await createWorker();
    await runOperatorCommand('suspend', worker.id);
    await deleteAccountByEmail(worker.email);
    await runOperatorCommand('restore', worker.id);

    const response = await signIn(worker.email);

    expect(response).toMatchObject({ status: 200, body: { user: null } });
  });
});
