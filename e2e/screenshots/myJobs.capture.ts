import {
  captureScreen,
  failRequests,
  getTranslator,
  getVariantContent,
  stallRequests,
} from '../support/capture';
import { test } from '../support/fixtures';
import { applyToJob, createJob, hireWorker, markJobDone } from '../support/jobs';
import { TODAY } from '../support/time';
import { createEmployer, createWorker } from '../support/users';

test('my jobs in each status', async ({ server, openApp }) => {
  const t = getTranslator();
  const employer = await createEmployer(server);
  const [marco, ana] = [
    await createWorker(server),
    await createWorker(server, { displayName: 'Ana C.' }),
  ];
  const openJob = await createJob(employer, getVariantContent().job);
  await hireWorker(employer, marco, openJob.id);
  await applyToJob(ana, openJob.id);
  const deckJob = await createJob(employer, {
    category: 'construction',
    title: 'Frame a backyard deck',
    date: '2026-05-16',
    workersNeeded: 4,
  });
  await applyToJob(ana, deckJob.id);
  await createJob(employer, {
    category: 'cleaning',
    title: 'Move-out deep clean',
    date: '2026-05-19',
    payType: 'fixed',
    payCents: 16_000,
  });
  const page = await openApp(employer);
  await page.getByText(openJob.title).waitFor();
  await captureScreen(page, 'my-jobs-open');

  await page.getByRole('tab', { name: t('myJobs.statuses.done') }).click();
  await page.getByText(t('myJobs.empty.done.title')).waitFor();
  await captureScreen(page, 'my-jobs-empty-tab');

  const paintJob = await createJob(employer, {
    category: 'painting',
    title: 'Paint two bedrooms',
    date: TODAY,
    startTime: '13:00',
    workersNeeded: 1,
  });
  const { id } = await hireWorker(employer, ana, paintJob.id);
  await ana.api.POST('/applications/{id}/confirm', { params: { path: { id } } });
  await page.getByRole('tab', { name: t('myJobs.statuses.filled') }).click();
  await page.getByText(paintJob.title).waitFor();
  await captureScreen(page, 'my-jobs-filled');

  await markJobDone(employer, paintJob.id);
  await page.getByRole('tab', { name: t('myJobs.statuses.done') }).click();
  await page.getByText(t('myJobs.actions.repost')).waitFor();
  await captureScreen(page, 'my-jobs-done');

  const haulJob = await createJob(employer, { category: 'hauling', title: 'Clear out a garage' });
  await applyToJob(ana, haulJob.id);
  await employer.api.POST('/jobs/{id}/cancel', { params: { path: { id: haulJob.id } } });
  await page.getByRole('tab', { name: t('myJobs.statuses.cancelled') }).click();
  await page.getByText(haulJob.title).waitFor();
  await captureScreen(page, 'my-jobs-cancelled');

  await page.setOffline(true);
  await page.reload();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'my-jobs-offline');
});

test('my jobs without data', async ({ server, openApp }) => {
  const t = getTranslator();
  const page = await openApp(await createEmployer(server));
  await page.getByText(t('myJobs.empty.noJobs.title')).waitFor();
  await captureScreen(page, 'my-jobs-empty');

  await failRequests(page, '/me/jobs');
  await page.getByRole('tab', { name: t('myJobs.statuses.filled') }).click();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(page, 'my-jobs-error');

  await stallRequests(page, '/me/jobs');
  await page.getByRole('tab', { name: t('myJobs.statuses.done') }).click();
  await captureScreen(page, 'my-jobs-loading');
});
