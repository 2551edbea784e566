import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { buildMe, buildSignInResult } from '../../../test/builders';
import { createFakeApi, stallRequest } from '../../../test/fakes/api';
import { renderApp } from '../../../test/renderApp';
import { savePendingSignIn } from '../../lib/session/pendingSignIn';

async function openCodeScreen({ codeAgeMs = 0 } = {}) {
  const api = createFakeApi();
  api.on('POST /auth/code');
  api.on('POST /auth/verify', buildSignInResult({ user: null }));
  await savePendingSignIn({ email: 'maria@example.com', sentAtMs: Date.now() - codeAgeMs });
  const { restartApp } = await renderApp(api);
  return { api, restartApp, codeInput: await screen.findByLabelText('6-digit code') };
}

// The countdown would otherwise tick between a test's steps.
beforeEach(() => {
  jest.useFakeTimers();
});

describe('EnterCodeScreen', () => {
  it('submits a code that was pasted with spaces once', async () => {
    const { api, codeInput } = await openCodeScreen();

    await fireEventAsync.changeText(codeInput, ' 012 345 ');

    await screen.findByText('What brings you here?');
    expect(api.getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: 'maria@example.com', code: '012345' } },
    ]);
  });

  it('ignores further input while the code is being verified', async () => {
    const { api, codeInput } = await openCodeScreen();
    api.on('POST /auth/verify', stallRequest);
    await userEvent.type(codeInput, '012345');

    await userEvent.type(codeInput, '6');

    expect(codeInput).toHaveDisplayValue('012345');
  });

  it('opens the tabs for an existing account', async () => {
    const { api, codeInput } = await openCodeScreen();
    api.on('POST /auth/verify', buildSignInResult({ user: buildMe() }));

    await fireEventAsync.changeText(codeInput, '012345');

    expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeOnTheScreen();
  });

  it('shows an error for an incorrect code', async () => {
    const { api, codeInput } = await openCodeScreen();
    api.fail('POST /auth/verify', { status: 400, code: 'code_incorrect' });

    await userEvent.type(codeInput, '111111');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn't right/);
  });

  it('starts a new code when the user types after an incorrect one', async () => {
    const { api, codeInput } = await openCodeScreen();
    api.fail('POST /auth/verify', { status: 400, code: 'code_incorrect' });
    await userEvent.type(codeInput, '111111');
    await screen.findByRole('alert');

    await userEvent.type(codeInput, '40');

    expect(codeInput).toHaveDisplayValue('40');
  });

  it('does not submit a rejected code again when autofill repeats it', async () => {
    const { api, codeInput } = await openCodeScreen();
    api.fail('POST /auth/verify', { status: 400, code: 'code_incorrect' });
    await fireEventAsync.changeText(codeInput, '111111');
    await screen.findByRole('alert');

    await fireEventAsync.changeText(codeInput, '111111');

    await screen.findByRole('alert');
    expect(api.getRequests('POST /auth/verify')).toHaveLength(1);
  });

  it('submits the same code on Retry after a network failure', async () => {
    const { api, codeInput } = await openCodeScreen();
    api.disconnect();
    await fireEventAsync.changeText(codeInput, '012345');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.reconnect();

    await userEvent.press(retryButton);

    await screen.findByText('What brings you here?');
    expect(api.getRequests('POST /auth/verify')).toMatchObject([{ body: { code: '012345' } }]);
  });

  it('counts down to the next code request', async () => {
    await openCodeScreen({ codeAgeMs: 20_000 });

    expect(await screen.findByText('Send a new code in 0:08')).toBeOnTheScreen();
  });

  it('restarts the countdown after sending a new code', async () => {
    await openCodeScreen({ codeAgeMs: 30_000 });

    await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText('Send a new code in 0:30')).toBeOnTheScreen();
  });

  it('does not reopen after the user went back and the app restarted', async () => {
    const { restartApp } = await openCodeScreen();
    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });
});
