import type { Page } from '@playwright/test';

import { stallRequests } from './support/capture';
import { expect, test } from './support/fixtures';
import { readSignInCode } from './support/signInCode';
import { createWorker } from './support/users';

async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

function getStorageKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage));
}

test('a new user signs in with an email code and completes onboarding', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);

  await requestCode(page, 'maria@example.com');
  await page.getByLabel('6-digit code').fill(await readSignInCode(server, 'maria@example.com'));
  await page.getByRole('radio', { name: 'I want to work' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Name').fill('María G.');
  await page.getByRole('checkbox', { name: "I'm 18 or older" }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Home area' }).click();
  await page.getByLabel('Search for a place').fill('logan square');
  await page.getByRole('button', { name: 'Logan Square, IL' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByText('Logan Square, IL · 25 km')).toBeVisible();
});

test('the code screen reopens after a restart and accepts the code', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await requestCode(page, 'luis@example.com');
  await expect(page.getByLabel('6-digit code')).toBeAttached();

  await page.reload();
  await page.getByLabel('6-digit code').fill(await readSignInCode(server, 'luis@example.com'));

  await expect(page.getByRole('heading', { name: 'What brings you here?' })).toBeVisible();
});

test('the seeded worker login starts in Chicago on a device in Madrid', async ({
  server,
  openApp,
}) => {
  await server.seedDatabase();
  const page = await openApp(null, {
    permissions: ['geolocation'],
    geolocation: { latitude: 40.42, longitude: -3.7 },
  });

  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: /^Worker/ }).click();

  await expect(page.getByText(/, IL · 25 km/)).toBeVisible();
});

test("signing out deletes the token and the account's saved data", async ({ server, openApp }) => {
  const worker = await createWorker(server);
  const page = await openApp(worker);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect.poll(() => getStorageKeys(page)).toContain(`account.${worker.id}.queryCache`);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await expect.poll(() => getStorageKeys(page)).toEqual([]);
});

test('a revoked session returns the open app to Sign in', async ({ server, openApp }) => {
  const worker = await createWorker(server);
  const page = await openApp(worker);
  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();

  await worker.api.DELETE('/auth/session');

  await expect(page.getByText("You've been signed out.")).toBeVisible();
});

test('an unreachable server keeps the user signed in until it returns', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createWorker(server));
  await expect(page.getByText('No jobs nearby yet')).toBeVisible();
  await page.setOffline(true);
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('tab', { name: 'Jobs' }).click();
  const offlineBanner = page.getByRole('alert').filter({ hasText: "You're offline" });
  await expect(offlineBanner).toBeVisible();

  await page.setOffline(false);

  await expect(offlineBanner).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();
});

test('a request without a response times out with Retry', async ({ openApp }) => {
  const page = await openApp(null, { preparePage: (page) => stallRequests(page, '/auth/code') });
  await requestCode(page, 'ana@example.com');
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeDisabled();

  await page.clock.fastForward(15_000);

  await expect(page.getByText('This is taking too long.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
});
