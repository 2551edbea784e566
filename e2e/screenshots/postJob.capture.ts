import {
  captureScreen,
  failRequests,
  getTranslator,
  getVariantContent,
  stallRequests,
} from '../support/capture';
import { test } from '../support/fixtures';
import { createJob, hireWorker, markJobDone } from '../support/jobs';
import { TODAY } from '../support/time';
import { createEmployer, createWorker } from '../support/users';

test('post job from a template', async ({ server, openApp }) => {
  const t = getTranslator();
  const page = await openApp(await createEmployer(server));
  await page.getByRole('tab', { name: t('tabs.PostJob') }).click();
  await captureScreen(page, 'post-job-templates');

  await page.getByRole('button', { name: t('templates.moving.hint') }).click();
  await captureScreen(page, 'post-job-form');

  await page.getByRole('button', { name: t('jobForm.startTime') }).click();
  await captureScreen(page, 'post-job-time-picker');
  await page.getByRole('button', { name: t('common.done') }).click();

  await page.getByRole('radio', { name: t('jobForm.pickDate') }).click();
  await page.getByRole('textbox', { name: t('jobForm.date') }).fill('2026-05-20');
  await captureScreen(page, 'post-job-date-picker');
  await page.getByRole('button', { name: t('common.done') }).click();
  await captureScreen(page, 'post-job-picked-date');

  const publishButton = page.getByRole('button', { name: t('jobForm.publish') });
  await page.getByLabel(t('jobForm.payPerPerson')).fill('0');
  await page
    .getByRole('button', { name: t('common.increase', { label: t('jobForm.workers') }) })
    .click();
  await publishButton.click();
  await captureScreen(page, 'post-job-invalid');

  await page
    .getByLabel(t('jobForm.payPerPerson'))
    .fill(String((getVariantContent().job.payCents ?? 2500) / 100));
  await captureScreen(page, 'post-job-total');

  await page.getByLabel(t('jobForm.address')).fill('2500 N Example Ave');
  await page.getByText(t('jobForm.privateFieldHint')).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'post-job-location');

  await page.getByRole('button', { name: t('common.edit') }).click();
  await failRequests(page, '/jobs');
  await publishButton.click();
  await page.getByText(t('errors.codes.internal_error')).waitFor();
  await captureScreen(page, 'post-job-failed');

  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen(page, 'post-job-discard');
});

test('the job form in the loading state', async ({ server, openApp }) => {
  const t = getTranslator();
  const page = await openApp(await createEmployer(server), {
    preparePage: (newPage) => stallRequests(newPage, '/me/jobs/overview'),
  });
  await page.getByRole('tab', { name: t('tabs.PostJob') }).click();
  await page.getByRole('button', { name: t('templates.moving.hint') }).click();
  await captureScreen(page, 'post-job-loading');
});

test('edit and cancel a job with a hire', async ({ server, openApp }) => {
  const t = getTranslator();
  const employer = await createEmployer(server);
  const job = await createJob(employer, {
    ...getVariantContent().job,
    date: TODAY,
    startTime: '14:00',
  });
  await hireWorker(employer, await createWorker(server), job.id);
  const page = await openApp(employer, { path: `/jobs/${job.id}` });
  const cancelButton = page.getByRole('button', { name: t('myJobs.actions.cancel') });
  await cancelButton.waitFor();
  await captureScreen(page, 'job-actions');

  await cancelButton.click();
  await captureScreen(page, 'job-actions-cancel');
  await page.getByRole('button', { name: t('myJobs.cancel.dismiss') }).click();

  await page.getByRole('button', { name: t('myJobs.actions.edit') }).click();
  await captureScreen(page, 'post-job-edit');

  const saveButton = page.getByRole('button', { name: t('jobForm.saveChanges') });
  await page.getByLabel(t('jobForm.payPerPerson')).fill('20');
  await saveButton.click();
  await page.getByText(t('errors.fields.pay_decreased')).waitFor();
  await captureScreen(page, 'post-job-edit-refused');

  await page.setOffline(true);
  await saveButton.click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('common.discard.confirm') }).click();
  await page.getByText(t('myJobs.offlineNote')).waitFor();
  await captureScreen(page, 'job-actions-offline');

  await page.getByRole('button', { name: t('myJobs.actions.edit') }).click();
  await captureScreen(page, 'post-job-offline');
});

test('post a done job again', async ({ server, openApp }) => {
  const t = getTranslator();
  const employer = await createEmployer(server);
  const job = await createJob(employer, {
    ...getVariantContent().job,
    date: TODAY,
    workersNeeded: 3,
  });
  for (const profile of [
    getVariantContent().user,
    { displayName: 'Ana C.' },
    { displayName: 'Luis O.' },
  ]) {
    await hireWorker(employer, await createWorker(server, profile), job.id);
  }
  await markJobDone(employer, job.id);
  const page = await openApp(employer, { path: `/jobs/${job.id}` });
  const repostButton = page.getByRole('button', { name: t('myJobs.actions.repost') });
  await repostButton.waitFor();
  await captureScreen(page, 'job-actions-done');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('tab', { name: t('tabs.PostJob') }).click();
  await captureScreen(page, 'post-job-templates-returning');

  await page.getByRole('button', { name: t('jobForm.headers.repost') }).click();
  await page.getByRole('checkbox', { name: 'Luis O.' }).click();
  await captureScreen(page, 'post-job-again');

  await page
    .getByRole('button', { name: t('jobForm.publishAndInvite', { inviteeCount: 2 }) })
    .click();
  await page.getByText(t('jobForm.publishedAndInvited', { count: 2 })).waitFor();
  await captureScreen(page, 'post-job-published');
});
