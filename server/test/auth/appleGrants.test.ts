import { generateKeyPairSync } from 'node:crypto';
import { UnsecuredJWT, jwtVerify } from 'jose';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createAppleClient } from '../../src/modules/auth/appleClient.ts';
import { startAppleServer } from '../support/appleServer.ts';
import { dumpDatabase } from '../support/databaseDump.ts';
import { clock, context, runDueTasks } from '../support/testServer.ts';
import { createClient } from '../support/users.ts';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APPLE_SETTINGS = {
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: privateKey,
};

afterEach(() => {
  context.appleClient = null;
  vi.restoreAllMocks();
});

async function connectAppleServer() {
  const appleServer = await startAppleServer();
  context.appleClient = createAppleClient(
    { ...context.config, ...APPLE_SETTINGS },
    clock,
    appleServer.url,
  );
  vi.spyOn(context.identityVerifier, 'verifyCredential').mockResolvedValue({
    subject: '1',
    verifiedEmail: null,
  });
  return appleServer;
}

function postCredential(overrides = {}) {
  const idToken = new UnsecuredJWT({ aud: 'app.sunup' }).encode();
  return createClient().post('/auth/social', {
    provider: 'apple',
    idToken,
    authorizationCode: 'apple-code',
    ...overrides,
  });
}

async function signInAndDeleteAccount() {
  const response = await postCredential().expect(200);
  await createClient(response.body.token).delete('/me').expect(204);
}

describe('signing in with an Apple authorization code', () => {
  it("exchanges the code under the ID token's client id", async () => {
    const appleServer = await connectAppleServer();

    await postCredential().expect(200);

    expect(appleServer.exchanges).toMatchObject([
      { client_id: 'app.sunup', grant_type: 'authorization_code', code: 'apple-code' },
    ]);
  });

  it('authenticates with a client secret signed by APPLE_PRIVATE_KEY', async () => {
    const appleServer = await connectAppleServer();

    await postCredential().expect(200);

    const clientSecret = appleServer.exchanges[0]?.client_secret ?? '';
    expect(await jwtVerify(clientSecret, publicKey, { currentDate: clock.now() })).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
      payload: {
        iss: 'TEAM123456',
        sub: 'app.sunup',
        aud: 'https://appleid.apple.com',
        iat: 1_799_938_800,
        exp: 1_799_939_100,
      },
    });
  });

  it('does not store the refresh token in plain text', async () => {
    await connectAppleServer();

    await postCredential().expect(200);

    expect(await dumpDatabase()).not.toContain('apple-refresh-token');
  });

  it('succeeds while Apple is unavailable', async () => {
    const appleServer = await connectAppleServer();
    appleServer.isAvailable = false;

    await postCredential().expect(200);
  });

  it('does not exchange the code of an invalid ID token', async () => {
    const appleServer = await connectAppleServer();
    vi.spyOn(context.identityVerifier, 'verifyCredential').mockResolvedValue(null);

    await postCredential().expect(400);

    expect(appleServer.exchanges).toEqual([]);
  });

  it('does not exchange a code that is sent for Google', async () => {
    const appleServer = await connectAppleServer();

    await postCredential({ provider: 'google' }).expect(200);

    expect(appleServer.exchanges).toEqual([]);
  });
});

describe('deleting an account that signed in with Apple', () => {
  it('revokes the refresh token', async () => {
    const appleServer = await connectAppleServer();

    await signInAndDeleteAccount();
    await runDueTasks();

    expect(appleServer.revocations).toMatchObject([
      { client_id: 'app.sunup', token: 'apple-refresh-token', token_type_hint: 'refresh_token' },
    ]);
  });

  it('revokes the token after a retried sign-in reused its code', async () => {
    const appleServer = await connectAppleServer();
    await postCredential().expect(200);

    await signInAndDeleteAccount();
    await runDueTasks();

    expect(appleServer.revocations).toHaveLength(1);
  });

  it('revokes the token once Apple is available again', async () => {
    // The task queue schedules a retry from the database's time.
    clock.setTime(new Date());
    const appleServer = await connectAppleServer();
    await signInAndDeleteAccount();
    appleServer.isAvailable = false;
    await runDueTasks();

    appleServer.isAvailable = true;
    clock.advanceTime({ hours: 1 });
    await runDueTasks();

    expect(appleServer.revocations).toHaveLength(1);
  });
});
