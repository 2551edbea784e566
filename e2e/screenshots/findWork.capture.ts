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

test('job alerts, and the list and the map without content', async ({ server, openApp }) => {
  const t = getTranslator();
  const page = await openApp(await createWorker(server));
  const alertsButton = page.getByRole('button', { name: t('jobs.empty.openAlerts') });
  await alertsButton.waitFor();
  await captureScreen(page, 'jobs-empty');

  await alertsButton.click();
  await captureScreen(page, 'jobs-alerts');
  await page.getByRole('button', { name: t('alerts.turnOn') }).click();
  await alertsButton.click();
  await page.getByText(t('alerts.saved')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'jobs-alerts-on');
  await page.getByRole('button', { name: t('common.back') }).click();

  await stallRequests(page, '/jobs');
  await page.getByRole('checkbox', { name: t('categories.landscaping') }).click();
  await captureScreen(page, 'jobs-loading');
  await failRequests(page, '/jobs');
  await page.getByRole('checkbox', { name: t('categories.moving') }).click();
  await captureScreen(page, 'jobs-error');

  await page.route(/chicago.*\.png/, (route) => route.abort());
  await page.getByRole('tab', { name: t('tabs.Map') }).click();
  await page.getByText(t('map.failure.title')).waitFor();
  await captureScreen(page, 'map-failure');
});

test('map', async ({ server, openApp }) => {
  const t = getTranslator();
  await server.seedDatabase();
  const page = await openApp(await signInSeededUser(server, 'worker'));
  await page.getByRole('tab', { name: t('tabs.Map') }).click();
  const pins = page.locator('[data-lat]').getByRole('button', { name: /\$/ });
  await pins.first().waitFor();
  await captureScreen(page, 'map');

  await page.mouse.move(40, 300);
  await page.mouse.down();
  await page.mouse.move(80, 420, { steps: 4 });
  await page.mouse.up();
  await captureScreen(page, 'map-panned');
});

test('map cards and states', async ({ server, openApp }) => {
  const t = getTranslator();
  const employer = await createEmployer(server);
  await createJob(employer, { ...getVariantContent().job, lat: 41.87, lng: -87.66 });
  for (const title of ['Paint two bedrooms', 'Stain a back deck']) {
    await createJob(employer, { title, category: 'painting', lat: 41.84, lng: -87.64 });
  }
  const page = await openApp(await createWorker(server));
  await page.getByRole('tab', { name: t('tabs.Map') }).click();
  const markers = page.locator('[data-lat]');

  await markers.getByRole('button', { name: /\$/ }).click();
  await page.getByRole('button', { name: t('map.viewJob') }).waitFor();
  await captureScreen(page, 'map-pin');
  await markers
    .getByRole('button', { name: t('map.jobCount', { count: 2 }) })
    .dispatchEvent('click');
  await page.getByText(t('map.jobsHere', { count: 2 })).waitFor();
  await captureScreen(page, 'map-shared-pin');

  await page.getByRole('checkbox', { name: t('categories.landscaping') }).click();
  await captureScreen(page, 'map-empty');
  await failRequests(page, '/jobs/pins');
  await page.getByRole('checkbox', { name: t('categories.moving') }).click();
  await captureScreen(page, 'map-error');
  await page.setOffline(true);
  await page.getByRole('checkbox', { name: t('jobs.allCategories'), exact: true }).click();
  await captureScreen(page, 'map-offline');
});
