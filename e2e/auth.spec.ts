import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createJob } from './support/jobs';
import type { TestServer } from './support/testServer';
import { createEmployer, createWorker } from './support/users';

async function readSignInCode(server: TestServer, address: string) {
  await expect.poll(() => server.getEmails(address)).not.toHaveLength(0);
  const [email] = await server.getEmails(address);
  return /\b\d{6}\b/.exec(email!.text)![0];
}

function getStorageKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage));
}

/** Answers the browser's location prompt with "Block", and calls `onPrompt` each time it appears. */
async function denyLocationPrompts(page: Page, onPrompt: () => void) {
  await page.exposeFunction('reportLocationPrompt', onPrompt);
  await page.addInitScript(`
    navigator.geolocation.getCurrentPosition = (onPosition, onError) =>
      reportLocationPrompt().then(() => onError({ code: 1, PERMISSION_DENIED: 1 }));
  `);
}

test('a new user signs in by email, denies location in onboarding, and sees jobs near home', async ({
  server,
  openApp,
}) => {
  await createJob(await createEmployer(server), { title: 'Unload a truck' });
  let locationPromptCount = 0;
  const page = await openApp(null, {
    preparePage: (newPage) => denyLocationPrompts(newPage, () => (locationPromptCount += 1)),
  });

  await page.getByRole('textbox', { name: 'Email' }).fill('maria@example.com');
  await page.getByRole('button', { name: 'Email me a code' }).click();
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

  await expect(page.getByRole('button', { name: 'search area: Logan Square, IL' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Unload a truck' })).toBeVisible();
  expect(locationPromptCount).toBe(1);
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

  await expect(page.getByRole('button', { name: /search area: .*, IL/ })).toBeVisible();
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
