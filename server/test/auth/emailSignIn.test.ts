import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { getIncorrectCode, requestCode, signIn, verifyCode } from '../support/signIn.ts';
import { clock, context, inbox } from '../support/testServer.ts';
import { createClient, createWorker } from '../support/users.ts';

const EMAIL = 'maria@example.com';

describe('POST /auth/code', () => {
  it.each([
    [undefined, /^\d{6} is your Sunup code$/],
    ['es', /^\d{6} es tu código de Sunup$/],
  ])('emails a six-digit code for locale %s', async (locale, expectedSubject) => {
    await createClient().post('/auth/code', { email: EMAIL, locale }).expect(204);

    expect(inbox.emails).toMatchObject([
      { to: EMAIL, subject: expect.stringMatching(expectedSubject) },
    ]);
  });

  it.each([EMAIL, 'unknown@example.com'])('returns an empty 204 for %s', async (email) => {
    await createWorker({ email: EMAIL });

    const response = await createClient().post('/auth/code', { email });

    expect(response).toMatchObject({ status: 204, text: '' });
  });

  it.each([
    '',
    'maria',
    'maria@example.com, ana@example.com',
    'maria@example.com\nBcc: ana@example.com',
  ])('returns 400 for the email %j', async (email) => {
    const response = await createClient().post('/auth/code', { email }).expect(400);

    expect(response.body.errors.email.code).toBe('email_invalid');
  });
});

describe('POST /auth/code when the SMTP server rejects the email', () => {
  function requestUndeliveredCode() {
    const sendEmail = vi.spyOn(context.mailer, 'sendEmail').mockRejectedValueOnce(new Error('421'));
    onTestFinished(() => sendEmail.mockRestore());
    return createClient().post('/auth/code', { email: EMAIL });
  }

  it('returns 503', async () => {
    const response = await requestUndeliveredCode();

    expect(response.body).toMatchObject({ status: 503, code: 'email_unavailable' });
  });

  it('does not count towards the 5 codes an hour', async () => {
    for (let index = 0; index < 5; index += 1) await requestUndeliveredCode().expect(503);

    await createClient().post('/auth/code', { email: EMAIL }).expect(204);
  });

  it('keeps the earlier code valid', async () => {
    const code = await requestCode(EMAIL);

    await requestUndeliveredCode().expect(503);

    await verifyCode(EMAIL, code).expect(200);
  });
});

describe('POST /auth/verify', () => {
  it('returns a token and no user for a new email', async () => {
    const response = await signIn(EMAIL);

    expect(response.body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      user: null,
      suggestedDisplayName: null,
    });
  });

  it('signs in to one account whatever the case and padding of the email', async () => {
    const worker = await createWorker({ email: EMAIL });
    const code = await requestCode('Maria@Example.com ');

    const response = await verifyCode(EMAIL, code);

    expect(response.body.user).toMatchObject({ id: worker.id, email: EMAIL });
  });

  it('accepts a code pasted with spaces', async () => {
    const code = await requestCode(EMAIL);

    await verifyCode(EMAIL, ` ${code.slice(0, 3)} ${code.slice(3)} `).expect(200);
  });

  it('returns 400 for an incorrect code', async () => {
    const code = await requestCode(EMAIL);

    const response = await verifyCode(EMAIL, getIncorrectCode(code));

    expect(response.body).toMatchObject({ status: 400, code: 'code_incorrect' });
  });

  it('rejects the code of another email', async () => {
    const code = await requestCode('ana@example.com');

    await verifyCode(EMAIL, code).expect(400);
  });

  it.each([
    [599, 200],
    [600, 400],
  ])('answers a code that is %i seconds old with %i', async (seconds, expectedStatus) => {
    const code = await requestCode(EMAIL);
    clock.advanceTime({ seconds });

    await verifyCode(EMAIL, code).expect(expectedStatus);
  });

  async function submitIncorrectCodes(code: string, attemptCount: number) {
    await Promise.all(
      Array.from({ length: attemptCount }, () => verifyCode(EMAIL, getIncorrectCode(code))),
    );
  }

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'answers the correct code after %i incorrect ones with %i',
    async (attemptCount, expectedStatus) => {
      const code = await requestCode(EMAIL);
      await submitIncorrectCodes(code, attemptCount);

      await verifyCode(EMAIL, code).expect(expectedStatus);
    },
  );

  it('resets the attempt count with a new code', async () => {
    await submitIncorrectCodes(await requestCode(EMAIL), 5);

    expect((await signIn(EMAIL)).status).toBe(200);
  });

  it('issues one token when a code is verified twice at once', async () => {
    const code = await requestCode(EMAIL);

    const responses = await Promise.all([verifyCode(EMAIL, code), verifyCode(EMAIL, code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });
});
