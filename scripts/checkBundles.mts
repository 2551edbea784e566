import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoCli } from './expoCli.mjs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|server)\/|^\/src\/.*\.test\./;

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readOutputJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function checkSources(bundle: string): void {
  const { sources } = readOutputJson(`${bundle}.map`) as { sources: string[] };
  // Without this, a change in the source map's path format would make the next check always pass.
  assert(sources.includes('/src/App.tsx'), `${bundle}.map does not list /src/App.tsx`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert(forbiddenSources.length === 0, `${bundle} contains ${forbiddenSources.join(', ')}`);
}

function checkBytecodeSize(platform: string, bundle: string): void {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `${bundle} (${size} bytes) exceeds ${MAX_BYTECODE_BYTES} bytes`,
  );
}

console.log('Exporting the production bundles...');
runExpoCli([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);

const { fileMetadata } = readOutputJson('metadata.json') as ExportMetadata;
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  checkSources(bundle);
  if (hasHermesCompiler) checkBytecodeSize(platform, bundle);
  else
    console.log(`${platform}: bytecode size not checked, no Hermes compiler for ${process.arch}`);
}
console.log('The bundles contain no development or test code.');
