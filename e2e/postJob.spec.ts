import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createJob } from './support/jobs';
import { createEmployer } from './support/users';

async function openMovingTemplate(page: Page) {
  await page.getByRole('tab', { name: 'Post job' }).click();
  await page.getByRole('button', { name: 'Pack, lift, carry' }).click();
}

test('acceptance 2: a job published from the Moving template appears under Open', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createEmployer(server));
  await openMovingTemplate(page);
  await expect(page.getByText('Help with a move')).toBeVisible();
  await expect(page.getByText('Carry boxes and furniture')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Hours' })).toContainText('4');

  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByLabel('Pay per person').fill('25');
  await page.getByRole('button', { name: 'Increase Workers' }).click();
  await page.getByLabel('Street address').fill('100 Example Ave');
  await page.getByRole('button', { name: 'Publish job' }).click();

  await expect(page.getByRole('tab', { name: 'Open', selected: true })).toBeVisible();
  const jobCard = page.getByRole('button', { name: 'Help with a move' });
  await expect(jobCard).toContainText('Tomorrow, May 15 · 8:00 AM');
  await expect(jobCard).toContainText('$25/hr');
  await expect(jobCard).toContainText('0 of 2 hired');
});

test('acceptance 3: a pay of 0 and a past date block publishing with inline errors', async ({
  server,
  openApp,
}) => {
  const employer = await createEmployer(server);
  const page = await openApp(employer);
  await openMovingTemplate(page);

  await page.getByRole('radio', { name: 'Pick a date' }).click();
  await page.getByRole('textbox', { name: 'Date' }).fill('2026-05-13');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByLabel('Pay per person').fill('0');
  await page.getByLabel('Street address').fill('100 Example Ave');
  await page.getByRole('button', { name: 'Publish job' }).click();

  await expect(page.getByText('Choose today or a later date.')).toBeInViewport();
  await expect(page.getByText('Enter pay above $0.')).toBeVisible();
  const { data: jobs } = await employer.api.GET('/me/jobs');
  expect(jobs?.items).toEqual([]);
});

test('a returning employer publishes with 3 taps and the pay', async ({ server, openApp }) => {
  const employer = await createEmployer(server);
  await createJob(employer);
  const page = await openApp(employer);

  await page.getByRole('tab', { name: 'Post job' }).click();
  await page.getByRole('button', { name: 'Painting' }).click();
  await page.getByLabel('Pay per person').fill('28');
  await page.getByRole('button', { name: 'Publish job' }).click();

  await expect(page.getByRole('button', { name: 'Help with painting' })).toContainText('$28/hr');
});
