import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { inject } from 'vitest';
import { spawnServer } from '../../dev/serverProcess.ts';

const RELEASE_DIRECTORY = inject('releaseDirectory');
// Without this flag a linked package would resolve its imports in the full node_modules.
const NODE_FLAGS = ['--preserve-symlinks'];

export function spawnReleaseServer(settings: Record<string, string>) {
  return spawnServer([...NODE_FLAGS, join(RELEASE_DIRECTORY, 'dist/main.js')], settings);
}

/** Runs `node ...nodeArguments` in the release with only `settings` set, and waits for its exit. */
export function runReleaseEntry(nodeArguments: string[], settings: Record<string, string>) {
  return promisify(execFile)(process.execPath, [...NODE_FLAGS, ...nodeArguments], {
    cwd: RELEASE_DIRECTORY,
    env: settings,
  });
}
