import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { watchBrowserProblems } from './browserProblems';
import { createNetworkSwitch } from './network';
import { setSafeAreaInsets, type SafeAreaInsets } from './systemBars';
import { startTestServer, type TestServer } from './testServer';
import { START_TIME } from './time';
import type { TestUser } from './users';

interface OpenAppOptions extends BrowserContextOptions {
  /** A deep link, such as `/jobs/<id>`. */
  path?: string;
  /** Matches the errors and warnings that the test causes on purpose. Any other fails it. */
  expectedProblem?: RegExp;
  /** Runs before the app loads, for example to install `page.route` handlers. */
  preparePage?: (page: Page) => Promise<unknown>;
}

export type AppPage = Page & { setOffline(isOffline: boolean): Promise<void> };

export interface DeviceOptions {
  safeAreaInsets: SafeAreaInsets;
}

interface TestFixtures extends DeviceOptions {
  /** The worker's server, with no data and its clock at START_TIME. */
  server: TestServer;
  /** Opens the app in a new browser context: one device, signed in unless `user` is null. */
  openApp: (user: TestUser | null, options?: OpenAppOptions) => Promise<AppPage>;
}

function buildStorageState(origin: string, user: TestUser | null) {
  if (!user) return undefined;
  const value = JSON.stringify({ status: 'signedIn', token: user.token, userId: user.id });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'sunup.session', value }] }] };
}

export const test = baseTest.extend<TestFixtures, { workerServer: TestServer }>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  server: async ({ workerServer }, provide) => {
    await workerServer.deleteAllData();
    await workerServer.setTime(START_TIME);
    await provide(workerServer);
  },

  openApp: async ({ browser, server, safeAreaInsets }, provide) => {
    const origin = process.env.PREVIEW_URL ?? server.url;
    const pages: Page[] = [];
    const problems: string[] = [];

    await provide(async (user, options = {}) => {
      const { path = '/', expectedProblem, preparePage, ...contextOptions } = options;
      const storageState = buildStorageState(origin, user);
      const context = await browser.newContext({ storageState, ...contextOptions });
      await context.clock.setSystemTime(await server.getTime());
      // A running preview must not reload the page when a source file changes.
      await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
      const page = await context.newPage();
      pages.push(page);
      watchBrowserProblems(page, (problem) => {
        if (!expectedProblem?.test(problem)) problems.push(problem);
      });
      await setSafeAreaInsets(page, safeAreaInsets);
      const setOffline = await createNetworkSwitch(page, server.url);
      await preparePage?.(page);
      await page.goto(`${origin}${path}?apiUrl=${server.url}`);
      return Object.assign(page, { setOffline });
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(problems).toEqual([]);
  },
});

export { expect };
