import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildMe, buildSignInResult } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { createFakeServices } from '../../../test/fakes/services';
import { ConnectivityMonitor } from '../api/ConnectivityMonitor';
import type { Services } from '../services/services';
import { savePendingSignIn } from './pendingSignIn';
import { SessionStore } from './SessionStore';

const FIRST_SIGN_IN = buildSignInResult({ token: 'token-1', user: buildMe({ id: 'user-1' }) });
const SECOND_SIGN_IN = buildSignInResult({ token: 'token-2', user: buildMe({ id: 'user-2' }) });

async function restoreStore(services: Services): Promise<SessionStore> {
  const store = new SessionStore(services, new ConnectivityMonitor(services));
  await store.restore();
  return store;
}

async function restoreSession(services: Services) {
  return (await restoreStore(services)).getScope().session;
}

async function createSignedInStore(signInResult = FIRST_SIGN_IN) {
  const api = createFakeApi();
  const services = createFakeServices(api);
  const store = await restoreStore(services);
  await store.signIn(signInResult);
  await AsyncStorage.setItem('account.user-1.queryCache', '{}');
  await AsyncStorage.setItem('account.user-1.outbox', '[]');
  api.on('DELETE /auth/session');
  api.fail('GET /me', { status: 401, code: 'unauthenticated' });
  return { api, services, store, scope: store.getScope() };
}

describe('SessionStore.restore', () => {
  it('restores a signed-in session', async () => {
    const { services } = await createSignedInStore();

    expect(await restoreSession(services)).toEqual({
      status: 'signedIn',
      token: 'token-1',
      userId: 'user-1',
    });
  });

  it('restores an unfinished onboarding with the name from the provider', async () => {
    const { services } = await createSignedInStore(
      buildSignInResult({ user: null, suggestedDisplayName: 'Ana Cruz' }),
    );

    expect(await restoreSession(services)).toMatchObject({
      status: 'onboarding',
      suggestedDisplayName: 'Ana Cruz',
    });
  });

  it.each(['not JSON', '{"status":"signedIn"}'])(
    'is signed out when the storage holds %p',
    async (value) => {
      const services = createFakeServices(createFakeApi());
      await services.tokenStorage.write(value);

      expect(await restoreSession(services)).toEqual({ status: 'signedOut' });
    },
  );

  it('drops a code request that is 10 minutes old', async () => {
    await savePendingSignIn({ email: 'ana@example.com', sentAtMs: Date.now() - 600_000 });

    expect(await restoreSession(createFakeServices(createFakeApi()))).toEqual({
      status: 'signedOut',
    });
  });
});

describe('SessionStore.signIn', () => {
  it('signs in although the token cannot be stored', async () => {
    const services = createFakeServices(createFakeApi());
    jest.spyOn(services.tokenStorage, 'write').mockRejectedValue(new Error('keystore is locked'));
    const store = await restoreStore(services);

    await store.signIn(FIRST_SIGN_IN);

    expect(store.getScope().session.status).toBe('signedIn');
  });

  it('ends the code request, so that signing out does not reopen the code screen', async () => {
    await savePendingSignIn({ email: 'ana@example.com', sentAtMs: Date.now() });
    const { services, store, scope } = await createSignedInStore();

    await store.signOut(scope);

    expect(await restoreSession(services)).toEqual({ status: 'signedOut' });
  });

  it("does not expose the previous account's query cache", async () => {
    const { store, scope } = await createSignedInStore();
    scope.queryClient.setQueryData(['jobs'], ['12 Elm St']);
    await store.signOut(scope);

    await store.signIn(SECOND_SIGN_IN);

    expect(store.getScope().queryClient.getQueryData(['jobs'])).toBeUndefined();
  });
});

describe('SessionStore.signOut', () => {
  it('revokes the token on the server', async () => {
    const { api, store, scope } = await createSignedInStore();

    await store.signOut(scope);

    const [request] = api.getRequests('DELETE /auth/session');
    expect(request?.headers.get('Authorization')).toBe('Bearer token-1');
  });

  it('deletes the stored token when the server is unreachable', async () => {
    const { api, services, store, scope } = await createSignedInStore();
    api.disconnect();

    await store.signOut(scope);

    expect(await services.tokenStorage.read()).toBeNull();
  });

  it("deletes the account's stored data and no other", async () => {
    const { store, scope } = await createSignedInStore();
    await AsyncStorage.setItem('account.user-10.outbox', '[]');

    await store.signOut(scope);

    expect(await AsyncStorage.getAllKeys()).toEqual(['account.user-10.outbox']);
  });

  it("deletes the account's stored data when a 401 has already ended the session", async () => {
    const { store, scope } = await createSignedInStore();
    await expect(scope.api.GET('/me')).rejects.toThrow();

    await store.signOut(scope);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('a 401 response', () => {
  it('ends the session that sent the request', async () => {
    const { store, scope } = await createSignedInStore();

    await expect(scope.api.GET('/me')).rejects.toThrow();

    expect(store.getScope().session).toEqual({ status: 'signedOut', hasExpired: true });
  });

  it('deletes the saved cache and keeps the outbox', async () => {
    jest.useFakeTimers();
    const { scope } = await createSignedInStore();

    await expect(scope.api.GET('/me')).rejects.toThrow();
    // The cleanup continues after the request has been rejected.
    await jest.runOnlyPendingTimersAsync();

    expect(await AsyncStorage.getAllKeys()).toEqual(['account.user-1.outbox']);
  });

  it('does not end a later session', async () => {
    const { store, scope } = await createSignedInStore();
    await store.signOut(scope);
    await store.signIn(SECOND_SIGN_IN);

    await expect(scope.api.GET('/me')).rejects.toThrow();

    expect(store.getScope().session).toMatchObject({ status: 'signedIn', userId: 'user-2' });
  });
});
