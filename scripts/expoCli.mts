import { execFileSync } from 'node:child_process';

/** Runs Expo CLI on the production project, without network access, and returns its output. */
export function runExpoCli(args: string[]): string {
  return execFileSync('npx', ['expo', ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { SUNUP_API_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1' },
  });
}
