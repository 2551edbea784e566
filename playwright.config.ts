import { execSync } from 'node:child_process';

import { defineConfig, type PlaywrightTestOptions, type Project } from '@playwright/test';

import type { DeviceOptions } from './e2e/support/fixtures';

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || true', { encoding: 'utf8' }).trim();
  if (path === '') throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return path;
}

function defineScreenshotProject(
  variant: string,
  use: Partial<PlaywrightTestOptions & DeviceOptions>,
): Project<DeviceOptions> {
  return { name: `screenshots-${variant}`, testMatch: '*.capture.ts', timeout: 300_000, use };
}

export default defineConfig<DeviceOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Without hinting, glyphs have the widths that they have on a phone.
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    defineScreenshotProject('light', {}),
    defineScreenshotProject('dark', { colorScheme: 'dark' }),
    defineScreenshotProject('spanish', {
      locale: 'es-US',
      viewport: { width: 320, height: 640 },
      // A small Android phone with gesture navigation.
      safeAreaInsets: { top: 24, bottom: 24 },
    }),
  ],
});
