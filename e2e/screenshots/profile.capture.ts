import type { Page } from '@playwright/test';

import {
  captureScreen,
  failRequests,
  getTranslator,
  getVariantContent,
  stallRequests,
} from '../support/capture';
import { test } from '../support/fixtures';
import { createJob } from '../support/jobs';
import { createEmployer, createWorker, signInSeededUser } from '../support/users';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

function openProfileTab(page: Page) {
  return page.getByRole('tab').last().click();
}

async function scrollDown(page: Page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 600);
}

test('profile and settings', async ({ server, openApp }) => {
  const t = getTranslator();
  await server.seedDatabase();
  const worker = await signInSeededUser(server, 'worker');
  await worker.api.PATCH('/me', { body: getVariantContent().user });
  const page = await openApp(worker);
  await openProfileTab(page);
  await captureScreen(page, 'profile');
  await scrollDown(page);
  await captureScreen(page, 'profile-end');

  for (const [label, name] of [
    [t('settings.publicProfile'), 'profile-public'],
    [t('settings.notifications.title'), 'settings-notifications'],
    [t('settings.language.title'), 'settings-language'],
    [t('settings.privacy.title'), 'settings-privacy'],
    [t('safety.help.title'), 'safety-help'],
    [t('settings.about.title'), 'settings-about'],
  ] as const) {
    await clickButton(page, label);
    await captureScreen(page, name);
    await clickButton(page, t('common.back'));
  }

  await clickButton(page, t('settings.signOut.action'));
  await captureScreen(page, 'profile-sign-out');
  await clickButton(page, t('common.cancel'));

  await clickButton(page, t('settings.privacy.title'));
  await clickButton(page, t('settings.deleteAccount.action'));
  await captureScreen(page, 'settings-delete-account');
  await page.setOffline(true);
  await clickButton(page, t('settings.deleteAccount.confirm'));
  await captureScreen(page, 'settings-delete-account-error');
  await clickButton(page, t('common.cancel'));
  await captureScreen(page, 'settings-privacy-offline');
});

test('edit profile', async ({ server, openApp }) => {
  const t = getTranslator();
  const page = await openApp(await createWorker(server, getVariantContent().user));
  await openProfileTab(page);
  await captureScreen(page, 'profile-new');
  await clickButton(page, t('settings.publicProfile'));
  await captureScreen(page, 'profile-public-new');

  await clickButton(page, t('profile.edit.title'));
  await captureScreen(page, 'profile-edit');
  await page.getByText(t('profile.fields.homeAreaHint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-edit-details');
  await clickButton(page, t('profile.edit.languages'));
  await captureScreen(page, 'profile-edit-languages');
  await clickButton(page, t('common.done'));
  await page.getByRole('textbox', { name: t('profile.edit.years') }).fill('99');
  await page.getByRole('checkbox', { name: t('categories.moving') }).click();
  await clickButton(page, t('common.save'));
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-edit-invalid');
  await clickButton(page, t('common.back'));
  await captureScreen(page, 'profile-edit-discard');
  await clickButton(page, t('common.discard.cancel'));
  await clickButton(page, t('profile.photo.add'));
  await captureScreen(page, 'profile-edit-photo-menu');

  await failRequests(page, '/me/photo');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('profile.photo.library'));
  await (await fileChooser).setFiles('assets/icon.png');
  await page.getByText(t('errors.codes.internal_error')).waitFor();
  await captureScreen(page, 'profile-edit-photo-error');
});

test("an employer's profile", async ({ server, openApp }) => {
  await server.seedDatabase();
  const job = await createJob(await signInSeededUser(server, 'employer'));
  const page = await openApp(await createWorker(server), { path: `/jobs/${job.id}` });

  await clickButton(page, job.employer.displayName);
  await captureScreen(page, 'profile-employer');
  await scrollDown(page);
  await captureScreen(page, 'profile-employer-reviews');
});

test("a worker's profile", async ({ server, openApp }) => {
  const t = getTranslator();
  const worker = await createWorker(server, { displayName: 'Ana C.' });
  const page = await openApp(await createEmployer(server));
  await page.getByRole('tab', { name: t('tabs.Workers') }).click();
  const workerName = page.getByText('Ana C.').first();
  await workerName.click();
  await captureScreen(page, 'profile-worker');

  await clickButton(page, t('common.moreOptions'));
  await clickButton(page, t('safety.block.action', { name: 'Ana C.' }));
  await page.getByRole('button', { name: t('safety.block.confirm'), exact: true }).click();
  await page.getByText(t('safety.block.notice')).waitFor();
  await captureScreen(page, 'profile-worker-blocked');
  await clickButton(page, t('safety.unblock.action'));
  await page.getByText(t('safety.block.notice')).waitFor({ state: 'hidden' });
  await clickButton(page, t('common.back'));

  await workerName.waitFor();
  await worker.api.DELETE('/me');
  await workerName.click();
  await page.getByText(t('profile.unavailable.title')).waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'profile-unavailable');
  await clickButton(page, t('common.goBack'));

  await openProfileTab(page);
  await failRequests(page, /^\/users\//);
  await clickButton(page, t('settings.publicProfile'));
  await captureScreen(page, 'profile-public-error');
  await stallRequests(page, /^\/users\//);
  await clickButton(page, t('common.retry'));
  await captureScreen(page, 'profile-public-loading');
});
