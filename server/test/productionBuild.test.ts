import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { ServerProcess } from '../dev/serverProcess.ts';
import { buildDevSettings } from '../dev/settings.ts';
import { runReleaseEntry, spawnReleaseServer } from './support/release.ts';
import { signIn } from './support/signIn.ts';
import { databaseUrl, inbox } from './support/testServer.ts';
import { createClient } from './support/users.ts';

const DATABASE_SETTINGS = { DATABASE_URL: databaseUrl };

let serverProcess: ServerProcess;

beforeAll(async () => {
  serverProcess = await spawnReleaseServer(buildDevSettings(databaseUrl, inbox.url));
});

afterAll(() => serverProcess.stop());

describe('the built server without dev dependencies', () => {
  it('signs a user in with a code sent over SMTP', async () => {
    const response = await signIn('maria@example.com', createClient(undefined, serverProcess.url));

    await createClient(response.body.token, serverProcess.url)
      .get('/places', { query: 'chicago' })
      .expect(200);
  });

  describe.each(['google', 'apple'])('with the provider %s', (provider) => {
    it.each(['test-login:worker', 'test-login:employer', 'test-login:new'])(
      'rejects the ID token %s',
      async (idToken) => {
        const response = await createClient(undefined, serverProcess.url).post('/auth/social', {
          provider,
          idToken,
        });

        expect(response.body).toMatchObject({ status: 400, code: 'identity_token_invalid' });
      },
    );
  });

  it('serves the assets of the public pages', async () => {
    await createClient(undefined, serverProcess.url).get('/assets/pages.css').expect(200);
  });

  it('runs the migrations', async () => {
    const { stdout } = await runReleaseEntry(['dist/migrate.js'], DATABASE_SETTINGS);

    expect(stdout).toContain('database is up to date');
  });

  it('runs an operator command', async () => {
    const { stdout } = await runReleaseEntry(['dist/moderate.js', 'reports'], DATABASE_SETTINGS);

    expect(stdout).toBe('No open reports.\n');
  });

  it('exits with the names of missing settings', async () => {
    await expect(runReleaseEntry(['dist/main.js'], {})).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('AUTH_SECRET: is required'),
    });
  });
});
