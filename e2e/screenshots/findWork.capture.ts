import {
  captureScreen,
  failRequests,
  getTranslator,
  getVariantContent,
  stallRequests,
} from '../support/capture';
import { test } from '../support/fixtures';
import { createJob } from '../support/jobs';
import { TODAY } from '../support/time';
import { createEmployer, createWorker, signInSeededUser } from '../support/users';

test('job list and its sheets', async ({ server, openApp }) => {
  const t = getTranslator();
  await server.seedDatabase();
  await createJob(await createEmployer(server), {
    ...getVariantContent().job,
    date: TODAY,
    startTime: '11:00',
  });
  const page = await openApp(await signInSeededUser(server, 'worker'));
  await page.getByRole('heading', { name: t('format.today') }).waitFor();
  await captureScreen(page, 'jobs-rate-prompt');
  await page.getByRole('button', { name: t('ratings.prompt.dismiss') }).click();
  await page.reload();
  await page.getByRole('heading', { name: t('format.today') }).waitFor();
  await captureScreen(page, 'jobs');

  await page.getByRole('button', { name: /25 km$/ }).click();
  await captureScreen(page, 'jobs-area');
  await page.getByRole('button', { name: t('jobs.filters.submit') }).click();

  await page.getByRole('button', { name: t('jobs.filters.title') }).click();
  await captureScreen(page, 'jobs-filters');
  await page
    .getByRole('dialog')
    .getByRole('checkbox', { name: t('categories.moving') })
    .click();
  await page.getByRole('radio', { name: t('jobs.filters.pickDates') }).click();
  await captureScreen(page, 'jobs-filters-calendar');
  await page.getByRole('dialog').getByText('14', { exact: true }).click();
  await page.getByRole('dialog').getByText('19', { exact: true }).click();
  await captureScreen(page, 'jobs-filters-range');
  await page.getByRole('button', { name: t('common.done'), exact: true }).click();
  await page.getByRole('button', { name: t('jobs.filters.submit') }).click();
  await captureScreen(page, 'jobs-filtered');

  await page.setOffline(true);
  await page.getByRole('checkbox', { name: t('jobs.allCategories'), exact: true }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'jobs-offline');
});

test('job list on a phone that is 360 wide', async ({ server, openApp }) => {
  const t = getTranslator();
  await server.seedDatabase();
  const page = await openApp(await createWorker(server), { viewport: { width: 360, height: 720 } });

  await page.getByRole('heading', { name: t('format.today') }).waitFor();
  await captureScreen(page, 'jobs-360');
});

test('job alerts, and the list without content', async ({ server, openApp }) => {
  const t = getTranslator();
  const page = await openApp(await createWorker(server));
  const alertsButton = page.getByRole('button', { name: t('jobs.empty.openAlerts') });
  await alertsButton.waitFor();
  await captureScreen(page, 'jobs-empty');

  await alertsButton.click();
  await captureScreen(page, 'jobs-alerts');
  await page.getByRole('button', { name: t('alerts.turnOn') }).click();
  await page.getByRole('button', { name: t('jobs.empty.editAlerts') }).click();
  await page.getByText(t('alerts.saved')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'jobs-alerts-on');
  await failRequests(page, '/me');
  await page.getByRole('button', { name: t('common.save') }).click();
  await captureScreen(page, 'jobs-alerts-error');
  await page.getByRole('button', { name: t('common.back') }).click();

  await page.getByRole('button', { name: t('jobs.empty.widenRadius', { radiusKm: 50 }) }).click();
  await page.getByRole('checkbox', { name: t('categories.landscaping') }).click();
  await page.getByText(t('jobs.empty.filteredMessage')).waitFor();
  await captureScreen(page, 'jobs-empty-filtered');

  await stallRequests(page, '/jobs');
  await page.getByRole('checkbox', { name: t('categories.moving') }).click();
  await captureScreen(page, 'jobs-loading');
  await failRequests(page, '/jobs');
  await page.getByRole('checkbox', { name: t('categories.cleaning') }).click();
  await captureScreen(page, 'jobs-error');
});
