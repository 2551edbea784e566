import type { Page } from '@playwright/test';

import type { Notification } from '../../src/lib/api/models';
import { notifications as englishText } from '../../src/locales/en/notifications';
import {
  captureScreen,
  failRequests,
  getTranslator,
  getVariantContent,
  stallRequests,
} from '../support/capture';
import { test } from '../support/fixtures';
import { createJob, hireWorker } from '../support/jobs';
import { createEmployer, createWorker, signInSeededUser } from '../support/users';

function openNotifications(page: Page) {
  return page.getByRole('button', { name: getTranslator()('notifications.title') }).click();
}

async function reopenNotifications(page: Page) {
  await page.getByRole('button', { name: getTranslator()('common.back'), exact: true }).click();
  await openNotifications(page);
}

/** Replaces the list with a copy of its first notification for each kind. */
function listEveryKind(page: Page) {
  return page.route('**/notifications', async (route) => {
    const response = await route.fetch();
    const [notification] = ((await response.json()) as { items: Notification[] }).items;
    const items = Object.keys(englishText.kinds).map((kind) => ({
      ...notification,
      id: kind,
      kind,
    }));
    await route.fulfill({ response, json: { items, nextCursor: null } });
  });
}

test('the notifications of the seeded worker', async ({ server, openApp }) => {
  const t = getTranslator();
  await server.seedDatabase();
  const page = await openApp(await signInSeededUser(server, 'worker'));
  await openNotifications(page);
  await page.getByRole('button', { name: t('notifications.markAllRead') }).waitFor();
  await captureScreen(page, 'notifications-list');

  await page.evaluate(() => localStorage.setItem('sunup.blockNotifications', 'true'));
  await page.getByRole('button', { name: t('notifications.markAllRead') }).click();
  await page.getByText(t('notifications.permission.message')).waitFor();
  await captureScreen(page, 'notifications-permission-blocked');

  await page.evaluate(() => localStorage.removeItem('sunup.blockNotifications'));
  await listEveryKind(page);
  await reopenNotifications(page);
  await page.getByText(t('notifications.kinds.application_declined')).hover();
  await captureScreen(page, 'notifications-kinds');

  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'notifications-kinds-scrolled');
});

test('notifications in their other states', async ({ server, openApp }) => {
  const t = getTranslator();
  const content = getVariantContent();
  const worker = await createWorker(server);
  const page = await openApp(worker);
  await openNotifications(page);
  await page.getByText(t('notifications.empty.title')).waitFor();
  await captureScreen(page, 'notifications-empty');

  const employer = await createEmployer(server, content.user);
  await hireWorker(employer, worker, (await createJob(employer, content.job)).id);
  await page.getByRole('button', { name: t('notifications.markAllRead') }).waitFor();
  await page.getByText(t('notifications.empty.title')).waitFor({ state: 'hidden' });
  await page.setOffline(true);
  await page
    .getByRole('button', { name: t('notifications.markAllRead'), disabled: true })
    .waitFor();
  await captureScreen(page, 'notifications-offline');
});

test('notifications without a response', async ({ server, openApp }) => {
  const t = getTranslator();
  const page = await openApp(await createWorker(server));
  await failRequests(page, '/notifications');
  await openNotifications(page);
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(page, 'notifications-error');

  await stallRequests(page, '/notifications');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await captureScreen(page, 'notifications-loading');
});
