import { captureScreen, failRequests, getTranslator, getVariantContent } from '../support/capture';
import { test } from '../support/fixtures';
import { createJob, hireWorker, markJobDone } from '../support/jobs';
import { TODAY } from '../support/time';
import { createEmployer, createWorker } from '../support/users';

test('an employer marks a job done and rates its workers', async ({ server, openApp }) => {
  const t = getTranslator();
  const employer = await createEmployer(server);
  const job = await createJob(employer, getVariantContent().job);
  await hireWorker(employer, await createWorker(server), job.id);
  await hireWorker(employer, await createWorker(server, { displayName: 'Ana C.' }), job.id);
  await server.setTime('2026-05-16T14:00:00Z');
  const page = await openApp(employer);
  const markDoneButton = page.getByRole('button', { name: t('myJobs.actions.mark_done') }).last();
  await markDoneButton.waitFor();
  await captureScreen(page, 'mark-done-prompt');

  await page.getByRole('button', { name: t('myJobs.applicants', { count: 2 }) }).click();
  await page.getByText('Ana C.').waitFor();
  await captureScreen(page, 'applicants-started');
  await page.getByRole('button', { name: t('common.back') }).click();

  await markDoneButton.click();
  await captureScreen(page, 'mark-done-dialog');

  await markDoneButton.click();
  const sendButton = page.getByRole('button', { name: t('ratings.send') });
  await sendButton.waitFor();
  await captureScreen(page, 'rate-worker');

  await sendButton.click();
  await captureScreen(page, 'rate-invalid');
});

test('a worker rates an employer', async ({ server, openApp }) => {
  const t = getTranslator();
  const [employer, worker] = [
    await createEmployer(server, getVariantContent().user),
    await createWorker(server),
  ];
  const job = await createJob(employer, { ...getVariantContent().job, date: TODAY });
  await hireWorker(employer, worker, job.id);
  await markJobDone(employer, job.id);
  const page = await openApp(worker);
  await page.getByRole('tab', { name: t('tabs.MyApplications') }).click();
  const rateButton = page.getByRole('button', { name: t('ratings.prompt.rate') }).first();
  await rateButton.waitFor();
  await captureScreen(page, 'rate-prompt');

  await rateButton.click();
  await page
    .getByLabel(t('ratings.comment'))
    .fill('Clear instructions and cold water all morning.');
  await page.getByRole('radio', { name: t('ratings.yes') }).click();
  await page.getByRole('radio', { name: t('common.stars', { count: 4 }) }).click();
  await captureScreen(page, 'rate-employer');

  await failRequests(page, /\/ratings$/);
  await page.getByRole('button', { name: t('ratings.send') }).click();
  await page.getByText(t('errors.codes.internal_error')).waitFor();
  await captureScreen(page, 'rate-failed');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('common.discard.confirm') }).click();
  await worker.api.POST('/jobs/{id}/ratings', {
    params: { path: { id: job.id } },
    body: { rateeId: employer.id, stars: 4 },
  });
  await rateButton.click();
  await page.getByText(t('ratings.empty.title')).waitFor();
  await captureScreen(page, 'rate-empty');
});
