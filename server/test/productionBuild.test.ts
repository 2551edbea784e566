import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { spawnServer, type ServerProcess } from '../dev/serverProcess.ts';
import { buildDevSettings } from '../dev/settings.ts';
import { signIn } from './support/signIn.ts';
import { databaseUrl, inbox } from './support/testServer.ts';
import { createClient } from './support/users.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const RELEASE_PATHS = ['package.json', 'assets', 'data', 'migrations'];
// Without this flag a linked package would resolve its imports in the full node_modules.
const NODE_FLAGS = ['--preserve-symlinks'];
const BUILD_TIMEOUT_MS = 300_000;

const runProgram = promisify(execFile);
const releaseDirectory = await mkdtemp(join(tmpdir(), 'sunup-release-'));
let serverProcess: ServerProcess;

/** The top-level packages that `npm ci --omit=dev` installs. Linking them needs no network. */
async function listProductionPackages() {
  const lockFile = JSON.parse(await readFile(join(SERVER_DIRECTORY, 'package-lock.json'), 'utf8'));
  return Object.entries<{ dev?: boolean }>(lockFile.packages)
    .filter(
      ([path, { dev }]) =>
        path.lastIndexOf('node_modules/') === 0 && !dev && existsSync(join(SERVER_DIRECTORY, path)),
    )
    .map(([path]) => path);
}

async function buildRelease() {
  // `npm run typecheck` checks the types; --noCheck emits the same files in a fraction of the time.
  const buildArguments = ['--noCheck', '--outDir', join(releaseDirectory, 'dist')];
  await runProgram('npm', ['run', 'build', '--', ...buildArguments], { cwd: SERVER_DIRECTORY });
  for (const path of [...RELEASE_PATHS, ...(await listProductionPackages())]) {
    await mkdir(dirname(join(releaseDirectory, path)), { recursive: true });
    await symlink(join(SERVER_DIRECTORY, path), join(releaseDirectory, path));
  }
}

function runEntry(args: string[], env: Record<string, string> = { DATABASE_URL: databaseUrl }) {
  return runProgram(process.execPath, [...NODE_FLAGS, ...args], { cwd: releaseDirectory, env });
}

beforeAll(async () => {
  await buildRelease();
  serverProcess = await spawnServer(
    [...NODE_FLAGS, join(releaseDirectory, 'dist/main.js')],
    buildDevSettings(databaseUrl, inbox.url),
  );
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  await serverProcess?.stop();
  await rm(releaseDirectory, { recursive: true });
});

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
    expect((await runEntry(['dist/migrate.js'])).stdout).toContain('database is up to date');
  });

  it('runs an operator command', async () => {
    expect((await runEntry(['dist/moderate.js', 'reports'])).stdout).toBe('No open reports.\n');
  });

  it('exits with the names of missing settings', async () => {
    await expect(runEntry(['dist/main.js'], {})).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('AUTH_SECRET: is required'),
    });
  });
});
