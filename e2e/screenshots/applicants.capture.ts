import { captureScreen, getTranslator, getVariantContent } from '../support/capture';
import { test } from '../support/fixtures';
import { applyToJob, createJob, hireWorker } from '../support/jobs';
import { createEmployer, createWorker, signInSeededUser } from '../support/users';

test('applicants and their decisions', async ({ server, openApp }) => {
  const t = getTranslator();
  await server.seedDatabase();
  const employer = await createEmployer(server);
  const job = await createJob(employer, {
    ...getVariantContent().job,
    date: '2026-05-29',
    workersNeeded: 3,
  });
  const luis = await createWorker(server, { displayName: 'Luis O.', phone: '(312) 555-0123' });
  const hire = await hireWorker(employer, luis, job.id);
  await luis.api.POST('/applications/{id}/confirm', { params: { path: { id: hire.id } } });
  const marco = await signInSeededUser(server, 'worker');
  const application = await applyToJob(marco, job.id);
  await marco.api.PATCH('/applications/{id}', {
    params: { path: { id: application.id } },
    body: { note: t('jobDetail.note.placeholder') },
  });
  const ana = await createWorker(server, { displayName: 'Ana C.', ...getVariantContent().user });
  await hireWorker(
    employer,
    ana,
    (await createJob(employer, { date: job.date, workersNeeded: 1 })).id,
  );
  await applyToJob(ana, job.id);
  const page = await openApp(employer);
  await page.getByRole('button', { name: t('myJobs.applicants', { count: 3 }) }).click();
  await page.getByText('Luis O.').waitFor();
  await captureScreen(page, 'applicants');

  const declineButton = page.getByRole('button', { name: t('applicants.decline.action') }).last();
  await declineButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'applicants-waiting');

  await page
    .getByRole('button', { name: t('applicants.viewProfile') })
    .first()
    .click();
  const hireButton = page.getByRole('button', { name: t('applicants.hire.action'), exact: true });
  await hireButton.waitFor();
  await captureScreen(page, 'applicants-profile');

  await hireButton.click();
  await captureScreen(page, 'applicants-hire');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('applicants.hire.action') })
    .click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await declineButton.click();
  await captureScreen(page, 'applicants-decline');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('applicants.decline.action') })
    .click();
  await page.getByText(t('applicants.sections.notHired')).waitFor();
  await captureScreen(page, 'applicants-decided');

  await page
    .getByRole('button', { name: t('applicants.moreOptions', { name: 'Luis O.' }) })
    .click();
  await captureScreen(page, 'applicants-menu');
  await page.getByRole('button', { name: t('applicants.undo_hire.action') }).click();
  await captureScreen(page, 'applicants-undo-hire');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('applicants.undo_hire.dismiss') })
    .click();

  await page.getByRole('button', { name: t('applicants.crewMessage.title') }).click();
  await page.getByRole('textbox').fill('Bring boots and gloves.');
  await captureScreen(page, 'applicants-message-all');
});

test('the last hire fills a job', async ({ server, openApp }) => {
  const t = getTranslator();
  const employer = await createEmployer(server);
  const job = await createJob(employer, { workersNeeded: 1 });
  const worker = await createWorker(server, {
    ...getVariantContent().user,
    isListedInDirectory: false,
  });
  await applyToJob(worker, job.id);
  const page = await openApp(employer);
  await page.getByRole('button', { name: t('myJobs.applicants', { count: 1 }) }).click();
  await page.getByRole('button', { name: t('myJobs.actions.invite') }).click();
  await page.getByText(t('invitations.empty.title')).waitFor();
  await captureScreen(page, 'invite-workers-empty');
  await page.getByRole('button', { name: t('common.back') }).click();

  const hireButton = page.getByRole('button', { name: t('applicants.hire.action') }).last();
  await hireButton.click();
  await page.setOffline(true);
  await hireButton.click();
  await page.getByText(t('errors.codes.network_unreachable')).last().waitFor();
  await captureScreen(page, 'applicants-hire-failed');

  await page.getByRole('button', { name: t('applicants.hire.dismiss') }).click();
  await captureScreen(page, 'applicants-offline');

  await page.setOffline(false);
  await hireButton.click();
  await hireButton.click();
  await page.getByText(t('applicants.filledNotice')).waitFor();
  await captureScreen(page, 'applicants-filled');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('tab', { name: t('myJobs.statuses.open') }).click();
  await page.getByText(t('myJobs.showFilled')).waitFor();
  await captureScreen(page, 'my-jobs-all-filled');
});

test('inviting workers to a job without applicants', async ({ server, openApp }) => {
  const t = getTranslator();
  await server.seedDatabase();
  const employer = await signInSeededUser(server, 'employer');
  const job = await createJob(employer, getVariantContent().job);
  const page = await openApp(employer, { path: `/jobs/${job.id}` });
  await page
    .getByRole('button', { name: t('myJobs.actions.view_applicants', { applicantCount: 0 }) })
    .click();
  await page.getByText(t('applicants.empty.title')).waitFor();
  await captureScreen(page, 'applicants-empty');

  await page
    .getByRole('button', { name: t('myJobs.actions.invite') })
    .last()
    .click();
  await page.getByText(t('invitations.invite'), { exact: true }).first().click();
  await page.getByText(t('invitations.invited')).waitFor();
  await captureScreen(page, 'invite-workers');
});
