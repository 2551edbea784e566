import type { Page } from '@playwright/test';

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
import { createEmployer, createWorker, signInSeededUser } from '../support/users';

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 320);
  await page.mouse.wheel(0, distance);
}

async function openWorkRecord(page: Page) {
  const t = getTranslator();
  await page.getByRole('tab', { name: t('tabs.Profile') }).click();
  await page.getByRole('button', { name: t('workRecord.title') }).click();
}

test('my applications and the work record of the seeded worker', async ({ server, openApp }) => {
  const t = getTranslator();
  await server.seedDatabase();
  const page = await openApp(await signInSeededUser(server, 'worker'));
  await page.getByRole('tab', { name: t('tabs.MyApplications') }).click();
  await page.getByText(t('applications.groups.invited')).waitFor();
  await captureScreen(page, 'my-work-list');

  await page.getByRole('button', { name: t('applications.hired.confirm') }).click();
  await page.getByText(t('applications.hired.confirmed')).waitFor();
  await captureScreen(page, 'my-work-confirmed');

  await scrollDown(page, 680);
  await captureScreen(page, 'my-work-scrolled');

  await page.getByRole('button', { name: t('workRecord.title') }).click();
  await page.getByText(t('workRecord.agreedPay')).first().waitFor();
  await captureScreen(page, 'work-record-list');
});

test('my applications and the work record in their other states', async ({ server, openApp }) => {
  const t = getTranslator();
  const content = getVariantContent();
  const employer = await createEmployer(server, content.user);
  const worker = await createWorker(server);
  const page = await openApp(worker);
  await page.getByRole('tab', { name: t('tabs.MyApplications') }).click();
  await page.getByText(t('applications.empty.title')).waitFor();
  await captureScreen(page, 'my-work-empty');

  const job = await createJob(employer, { ...content.job, invitedWorkerIds: [worker.id] });
  await page.getByText(t('applications.groups.invited')).waitFor();
  await captureScreen(page, 'my-work-invitation');

  await hireWorker(employer, worker, job.id);
  await page.getByText(t('applications.hired.confirm')).waitFor();
  await page.setOffline(true);
  await page.getByText(t('applications.hired.confirmOffline')).waitFor();
  await captureScreen(page, 'my-work-offline');

  await page.setOffline(false);
  await openWorkRecord(page);
  await page.getByText(t('workRecord.empty.title')).waitFor();
  await captureScreen(page, 'work-record-empty');

  const doneJob = await createJob(employer, { ...content.job, date: TODAY, startTime: '10:00' });
  const endedJob = await createJob(employer, {
    category: 'painting',
    title: 'Paint two bedrooms',
    date: TODAY,
  });
  await hireWorker(employer, worker, doneJob.id);
  const { id } = await hireWorker(employer, worker, endedJob.id);
  await server.setTime('2026-05-14T22:00:00Z');
  await employer.api.POST('/applications/{id}/undo-hire', { params: { path: { id } } });
  await markJobDone(employer, doneJob.id);
  await page
    .getByRole('button', { name: t('workRecord.share.buttonLabel', { subject: doneJob.title }) })
    .waitFor();
  await page.setOffline(true);
  await page
    .getByRole('alert')
    .filter({ hasText: t('common.offline') })
    .waitFor();
  await captureScreen(page, 'work-record-offline');

  await scrollDown(page, 1000);
  await captureScreen(page, 'work-record-ended-early');
});

test('my applications and the work record without a response', async ({ server, openApp }) => {
  const t = getTranslator();
  const page = await openApp(await createWorker(server), {
    preparePage: (newPage) => failRequests(newPage, '/me/applications'),
  });
  await page.getByRole('tab', { name: t('tabs.MyApplications') }).click();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(page, 'my-work-error');

  await stallRequests(page, '/me/applications');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await captureScreen(page, 'my-work-loading');

  await failRequests(page, '/me/work-record');
  await openWorkRecord(page);
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(page, 'work-record-error');

  await stallRequests(page, '/me/work-record');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await captureScreen(page, 'work-record-loading');
});
