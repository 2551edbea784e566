import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildConversation,
  buildJob,
  buildMe,
  buildPage,
  buildReceivedInvitation,
  buildUserSummary,
} from '../test/builders';
import { getDialog } from '../test/dialogs';
import { createFakeApi, stallRequest, type FakeApi } from '../test/fakes/api';
import { createFakeSocketService } from '../test/fakes/socket';
import { createFakeTokenStorage } from '../test/fakes/tokenStorage';
import { renderApp } from '../test/renderApp';
import type { Job } from './lib/api/models';
import type { Services } from './lib/services/services';

let mockLinkingUrl: string | null = null;

jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  getLinkingURL: () => mockLinkingUrl,
  clearInitialURL() {
    mockLinkingUrl = null;
  },
}));

function buildFutureJob(title: string): Job {
  return buildJob({ title, date: '2099-01-15' });
}

function createWorkerApi(): FakeApi {
  const api = createFakeApi();
  api.on('GET /me', buildMe());
  api.on('GET /jobs', buildPage([buildFutureJob('Paint a fence')]));
  return api;
}

function renderSignedInApp(api: FakeApi, services: Partial<Services> = {}) {
  const session = { status: 'signedIn', token: 'token-1', userId: 'worker-1' } as const;
  return renderApp(api, { tokenStorage: createFakeTokenStorage(session), ...services });
}

async function renderAppWithSavedList(api: FakeApi) {
  const app = await renderSignedInApp(api);
  await waitFor(async () => {
    expect(await AsyncStorage.getItem('account.worker-1.queryCache')).toContain('Paint a fence');
  });
  return app;
}

// Cache writes are throttled: with real timers, one test's last write would land in the next test.
beforeEach(() => {
  jest.useFakeTimers();
});

describe('session', () => {
  it('shows Sign in when reading secure storage throws', async () => {
    const tokenStorage = createFakeTokenStorage();
    jest.spyOn(tokenStorage, 'read').mockRejectedValue(new Error('could not decrypt the value'));

    await renderApp(createFakeApi(), { tokenStorage });

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });

  it('returns to Sign in with a notice after a 401', async () => {
    const api = createWorkerApi();
    api.fail('GET /jobs', { status: 401, code: 'unauthenticated' });

    await renderSignedInApp(api);

    expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
  });

  it('stays signed in and offers Retry when the account cannot be loaded', async () => {
    const api = createWorkerApi();
    api.fail('GET /me', { status: 503, code: 'service_unavailable' });
    await renderSignedInApp(api);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.on('GET /me', buildMe());

    await userEvent.press(retryButton);

    expect(await screen.findByText('Paint a fence')).toBeOnTheScreen();
  });

  it('offers Sign out when the account cannot be loaded', async () => {
    const api = createWorkerApi();
    api.fail('GET /me', { status: 500, code: 'internal_error' });
    await renderSignedInApp(api);

    await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
    await userEvent.press(getDialog('Sign out?').getByRole('button', { name: 'Sign out' }));

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });

  it("sends the app's language as the account's locale", async () => {
    const api = createWorkerApi();
    api.on('GET /me', buildMe({ locale: 'es' }));
    api.on('PATCH /me', buildMe({ locale: 'en' }));

    await renderSignedInApp(api);

    await waitFor(() => expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ locale: 'en' }));
  });
});

describe('navigation', () => {
  it.each([
    ['worker', ['Jobs', 'Map', 'My work', 'Messages', 'Profile']],
    ['employer', ['My jobs', 'Workers', 'Post job', 'Messages', 'Profile']],
  ] as const)('shows the tabs of the %s role', async (activeRole, tabNames) => {
    const api = createWorkerApi();
    api.on('GET /me', buildMe({ activeRole }));

    await renderSignedInApp(api);

    for (const name of tabNames) expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
  });

  it('shows the unread message count on the Messages tab', async () => {
    const api = createWorkerApi();
    api.on('GET /me/unread-counts', { messageCount: 2, notificationCount: 5 });

    await renderSignedInApp(api);

    expect(await screen.findByRole('tab', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
  });

  it('shows the unanswered invitations on the My work tab', async () => {
    const api = createWorkerApi();
    api.on('GET /me/invitations', buildPage([buildReceivedInvitation()]));

    await renderSignedInApp(api);

    expect(await screen.findByRole('tab', { name: 'My work, 1 unread' })).toBeOnTheScreen();
  });

  it('opens a job from a deep link', async () => {
    const api = createWorkerApi();
    api.on('GET /jobs/{id}', ({ params }) => buildFutureJob(`Job ${params.id}`));
    mockLinkingUrl = 'sunup://jobs/42';

    await renderSignedInApp(api);

    expect(await screen.findByText('Job 42')).toBeOnTheScreen();
  });

  it('opens a chat from a deep link', async () => {
    const api = createWorkerApi();
    const otherUser = buildUserSummary({ displayName: 'Dana K.' });
    api.on('GET /conversations/{id}', buildConversation({ id: '7', otherUser }));
    mockLinkingUrl = 'sunup://conversations/7';

    await renderSignedInApp(api);

    expect(await screen.findByText('Dana K.')).toBeOnTheScreen();
  });

  it('does not follow a link again when the navigator remounts', async () => {
    mockLinkingUrl = 'sunup://jobs/42';
    const { restartApp } = await renderSignedInApp(createWorkerApi());
    await screen.findByRole('button', { name: 'Back' });

    await restartApp();

    expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeOnTheScreen();
  });

  it('goes back from a linked screen to the tabs', async () => {
    const api = createWorkerApi();
    api.on('GET /jobs/{id}', buildFutureJob('Unload a truck'));
    mockLinkingUrl = 'sunup://jobs/42';
    await renderSignedInApp(api);
    await screen.findByText('Unload a truck');

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Paint a fence')).toBeOnTheScreen();
  });
});

describe('saved data', () => {
  it('is drawn on a cold start before any request returns', async () => {
    const api = createWorkerApi();
    const { restartApp } = await renderAppWithSavedList(api);
    api.on('GET /me', stallRequest);
    api.on('GET /jobs', stallRequest);

    await restartApp();

    expect(await screen.findByText('Paint a fence')).toBeOnTheScreen();
  });

  it('is refreshed when the connection returns', async () => {
    const api = createWorkerApi();
    const { restartApp } = await renderAppWithSavedList(api);
    api.disconnect();
    await restartApp();
    await screen.findByText(/You're offline/);
    api.on('GET /jobs', buildPage([buildFutureJob('Unload a truck')]));

    api.reconnect();

    expect(await screen.findByText('Unload a truck')).toBeOnTheScreen();
  });

  it('is refreshed when the app returns to the foreground', async () => {
    const api = createWorkerApi();
    await renderAppWithSavedList(api);
    act(() => focusManager.setFocused(false));
    api.on('GET /jobs', buildPage([buildFutureJob('Unload a truck')]));

    act(() => focusManager.setFocused(true));

    expect(await screen.findByText('Unload a truck')).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  const error = new Error('native module is missing');

  function renderCrashingApp(api = createWorkerApi()) {
    jest.spyOn(console, 'error').mockImplementation();
    const socket = createFakeSocketService();
    jest.spyOn(socket, 'openConnection').mockImplementationOnce(() => {
      throw error;
    });
    return renderSignedInApp(api, { socket });
  }

  it('reports the error', async () => {
    const { services } = await renderCrashingApp();

    await screen.findByRole('button', { name: 'Back to Sunup' });
    expect(services.crashReporter.recordError).toHaveBeenCalledWith(error);
  });

  it('returns to the first screen with the session intact', async () => {
    await renderCrashingApp();

    await userEvent.press(await screen.findByRole('button', { name: 'Back to Sunup' }));

    expect(await screen.findByText('Paint a fence')).toBeOnTheScreen();
  });

  it('discards a cached response that caused the crash', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const api = createWorkerApi();
    api.on('GET /jobs', buildPage([{ ...buildFutureJob('Paint a fence'), currency: 'invalid' }]));
    await renderSignedInApp(api);
    const restartButton = await screen.findByRole('button', { name: 'Back to Sunup' });
    api.on('GET /jobs', buildPage([buildFutureJob('Unload a truck')]));

    await userEvent.press(restartButton);

    expect(await screen.findByText('Unload a truck')).toBeOnTheScreen();
  });

  it('keeps the saved data when it recovers offline', async () => {
    const api = createWorkerApi();
    await renderAppWithSavedList(api);
    await screen.unmountAsync();
    api.disconnect();
    await renderCrashingApp(api);
    const restartButton = await screen.findByRole('button', { name: 'Back to Sunup' });
    onlineManager.setOnline(false);

    await userEvent.press(restartButton);

    expect(await screen.findByText('Paint a fence')).toBeOnTheScreen();
  });
});
