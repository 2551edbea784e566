import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readFile, symlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const RELEASE_PATHS = ['package.json', 'assets', 'data', 'migrations'];

/** The top-level packages that `npm ci --omit=dev` installs. Linking them needs no network. */
async function listProductionPackages() {
  const lockFile = JSON.parse(await readFile(join(SERVER_DIRECTORY, 'package-lock.json'), 'utf8'));
  return Object.entries<{ dev?: boolean }>(lockFile.packages)
    .filter(([path, { dev }]) => path.lastIndexOf('node_modules/') === 0 && !dev)
    .map(([path]) => path)
    .filter((path) => existsSync(join(SERVER_DIRECTORY, path)));
}

/** Fills `directory` with the built server and no dev dependency. */
export async function buildRelease(directory: string) {
  // `npm run typecheck` checks the types; --noCheck emits the same files in a fraction of the time.
  const buildArguments = ['run', 'build', '--', '--noCheck', '--outDir', join(directory, 'dist')];
  await promisify(execFile)('npm', buildArguments, { cwd: SERVER_DIRECTORY });
  for (const path of [...RELEASE_PATHS, ...(await listProductionPackages())]) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await symlink(join(SERVER_DIRECTORY, path), join(directory, path));
  }
}
