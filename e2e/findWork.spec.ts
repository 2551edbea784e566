import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createJob, hireWorker } from './support/jobs';
import { createEmployer, createWorker } from './support/users';

const JOB_CARD = { name: /Help moving a two-bedroom home/ };
const DENVER = { latitude: 39.7392, longitude: -104.9903 };

/** The query cache is written after a throttle delay, so a restart must wait for that write. */
async function waitUntilCached(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}

test('acceptance 1: a new worker in an area with no jobs sees the radius advice', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createWorker(server));

  await expect(page.getByText('No jobs nearby yet — widen your radius.')).toBeVisible();
});

test('acceptance 4: a pin at the approximate point opens Job detail without the address', async ({
  server,
  openApp,
}) => {
  await createJob(await createEmployer(server), { lat: 41.9231, lng: -87.7012 });
  const page = await openApp(await createWorker(server));

  await page.getByRole('tab', { name: 'Map' }).click();
  const pin = page
    .locator('[data-lat="41.92"][data-lng="-87.7"]')
    .getByRole('button', { name: 'Moving, $25/hr' });
  await expect(pin).toBeInViewport({ ratio: 1 });
  await pin.click();
  await page.getByRole('button', { name: 'View job' }).click();

  await expect(page.getByText('Address shown once hired')).toBeVisible();
  await expect(page.getByText('2500 N Example Ave')).toHaveCount(0);
});

test('acceptance 5: one tap on Apply shows Applied, and the applicant count becomes 1', async ({
  server,
  openApp,
}) => {
  const employer = await createEmployer(server);
  await createJob(employer);
  const employerPage = await openApp(employer);
  await expect(employerPage.getByText('0 applicants')).toBeVisible();
  const workerPage = await openApp(await createWorker(server));

  await workerPage.getByRole('button', JOB_CARD).click();
  await workerPage.getByRole('button', { name: 'Apply' }).click();

  await expect(workerPage.getByRole('status', { name: 'Applied' })).toBeVisible();
  await expect(employerPage.getByText('1 applicant')).toBeVisible();
});

for (const [offset, timezoneId] of [
  ['UTC-8', 'Pacific/Pitcairn'],
  ['UTC+10', 'Australia/Brisbane'],
]) {
  test(`acceptance 10: a job dated the 15th shows the 15th at ${offset}`, async ({
    server,
    openApp,
  }) => {
    await createJob(await createEmployer(server), { date: '2026-05-15' });
    const page = await openApp(await createWorker(server), { timezoneId });
    await expect(page.getByText('Fri, May 15')).toBeVisible();

    await page.getByRole('button', JOB_CARD).click();

    await expect(page.getByText('Tomorrow, Fri, May 15')).toBeVisible();
    await expect(page.getByText('8:00 AM to 12:00 PM')).toBeVisible();
  });
}

test('acceptance 11: the list is centred on the home area when location is denied', async ({
  server,
  openApp,
}) => {
  await createJob(await createEmployer(server));
  const page = await openApp(await createWorker(server), { geolocation: DENVER, permissions: [] });

  await page.getByRole('button', { name: /^Change search area/ }).click();
  await page.getByRole('radio', { name: /My current location/ }).click();
  await expect(page.getByText("Sunup isn't allowed to use your location.")).toBeVisible();
  await page.getByRole('button', { name: 'Show jobs' }).click();

  await expect(
    page.getByRole('button', { name: /^Change search area: Chicago, IL/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', JOB_CARD)).toContainText('Logan Square · 9 km');
});

test('opens a saved job with Apply disabled after two offline restarts', async ({
  server,
  openApp,
}) => {
  await createJob(await createEmployer(server));
  const page = await openApp(await createWorker(server));
  await waitUntilCached(page, 'two-bedroom');
  await page.setOffline(true);

  for (let restartCount = 0; restartCount < 2; restartCount += 1) {
    await page.reload();
    await expect(page.getByText(/^You're offline\. Saved at 9:0\d\sAM/)).toBeVisible();
  }
  await page.getByRole('button', JOB_CARD).click();

  await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('shows the address of a hired job that was never opened after an offline restart', async ({
  server,
  openApp,
}) => {
  const [employer, worker] = [await createEmployer(server), await createWorker(server)];
  const job = await createJob(employer, { workersNeeded: 1, arrivalNotes: 'Use the side gate.' });
  await hireWorker(employer, worker, job.id);
  const page = await openApp(worker);
  await waitUntilCached(page, '2500 N Example Ave');
  await page.setOffline(true);
  await page.reload();

  await page.getByRole('tab', { name: 'My work' }).click();
  await page.getByRole('button', JOB_CARD).click();

  await expect(page.getByText("You're hired", { exact: true })).toBeVisible();
  await expect(page.getByText('2500 N Example Ave').last()).toBeVisible();
  await expect(page.getByText('Use the side gate.').last()).toBeVisible();
});
