import { screen, userEvent } from '@testing-library/react-native';

import { buildSignInResult } from '../../../test/builders';
import { createFakeApi, stallRequest } from '../../../test/fakes/api';
import { createFakeSocialSignInService } from '../../../test/fakes/socialSignIn';
import { renderApp } from '../../../test/renderApp';
import type { SocialSignInService } from '../../lib/services/socialSignIn';

async function submitEmail(email: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText('Email'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function signInWithGoogle(requestCredential: SocialSignInService['requestCredential']) {
  const api = createFakeApi();
  api.on('POST /auth/social', buildSignInResult({ user: null }));
  await renderApp(api, {
    socialSignIn: createFakeSocialSignInService({ providers: ['google'], requestCredential }),
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));
  return api;
}

// The code screen's countdown would otherwise tick between a test's steps.
beforeEach(() => {
  jest.useFakeTimers();
});

describe('SignInScreen', () => {
  it('requests a code for the trimmed email and opens the code screen', async () => {
    const api = createFakeApi();
    api.on('POST /auth/code');
    await renderApp(api);

    await submitEmail('maria@example.com ');

    expect(await screen.findByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')).toMatchObject([
      { body: { email: 'maria@example.com', locale: 'en' } },
    ]);
  });

  it('reopens on the code screen when the app restarts after a code request', async () => {
    const api = createFakeApi();
    api.on('POST /auth/code');
    const { restartApp } = await renderApp(api);
    await submitEmail('maria@example.com');
    await screen.findByLabelText('6-digit code');

    await restartApp();

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });

  it.each(['', 'maria', 'maria@example'])(
    'shows an inline error for the email %p',
    async (email) => {
      await renderApp(createFakeApi());

      await submitEmail(email);

      expect(await screen.findByText('Enter an email like you@example.com.')).toBeOnTheScreen();
    },
  );

  it('sends the same email on Retry after a failure', async () => {
    const api = createFakeApi();
    api.fail('POST /auth/code', { status: 503, code: 'email_unavailable' });
    await renderApp(api);
    await submitEmail('maria@example.com');
    await screen.findByText(/We couldn't send the email/);
    api.on('POST /auth/code');

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await screen.findByLabelText('6-digit code');
    expect(api.getRequests('POST /auth/code')[1]?.body.email).toBe('maria@example.com');
  });

  it('switches to Spanish', async () => {
    await renderApp(createFakeApi());

    await userEvent.press(await screen.findByRole('button', { name: 'Español' }));

    expect(await screen.findByRole('button', { name: 'Enviarme un código' })).toBeOnTheScreen();
  });

  it('translates a visible error when the language changes', async () => {
    await renderApp(createFakeApi());
    await submitEmail('maria');

    await userEvent.press(screen.getByRole('button', { name: 'Español' }));

    expect(await screen.findByRole('alert')).toHaveTextContent(/Escribe un correo/);
  });

  it('shows no button for a provider that is not configured', async () => {
    await renderApp(createFakeApi());

    await screen.findByLabelText('Email');
    expect(screen.queryByRole('button', { name: /Continue with/ })).not.toBeOnTheScreen();
  });

  it("exchanges the provider's ID token for a session", async () => {
    const api = await signInWithGoogle(() =>
      Promise.resolve({ provider: 'google', idToken: 'id-token' }),
    );

    expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/social')).toMatchObject([{ body: { idToken: 'id-token' } }]);
  });

  it("shows no error when the user cancels the provider's sheet", async () => {
    await signInWithGoogle(() => Promise.resolve(null));

    await screen.findByRole('button', { name: 'Continue with Google', busy: false });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it("disables Google while Apple's sign-in is in progress", async () => {
    const socialSignIn = createFakeSocialSignInService({
      providers: ['apple', 'google'],
      requestCredential: stallRequest,
    });
    await renderApp(createFakeApi(), { socialSignIn });

    await userEvent.press(await screen.findByRole('button', { name: 'Continue with Apple' }));

    await screen.findByRole('button', { name: 'Continue with Apple', busy: true });
    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeDisabled();
  });

  it('shows an error when the provider fails', async () => {
    await signInWithGoogle(() => Promise.reject(new Error('Play services are missing')));

    expect(await screen.findByRole('alert')).toHaveTextContent('Something went wrong. Try again.');
  });
});
