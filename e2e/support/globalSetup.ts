import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';

/** Exports the browser preview, unless PREVIEW_URL names one that is already running. */
export default async function exportPreview() {
  if (process.env.PREVIEW_URL) return undefined;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sunup-preview-'));
  const exportOptions = [
    '--platform=web',
    `--output-dir=${outputDirectory}`,
    '--no-minify',
    // The default leaves one core idle, which is half of a two-core machine.
    `--max-workers=${availableParallelism()}`,
  ];
  execFileSync('npx', ['expo', 'export', ...exportOptions, 'dev'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
