import { expect, test } from './support/fixtures';
import { applyToJob, createJob, hireWorker, markJobDone } from './support/jobs';
import { TODAY } from './support/time';
import { createEmployer, createWorker } from './support/users';

test('acceptance 8: hiring the only worker fills the job and reveals its address', async ({
  server,
  openApp,
}) => {
  const employer = await createEmployer(server);
  const worker = await createWorker(server);
  const job = await createJob(employer, { workersNeeded: 1, address: '2500 N Example Ave' });
  await applyToJob(worker, job.id);
  const workerPage = await openApp(worker, { path: `/jobs/${job.id}` });
  await expect(workerPage.getByRole('heading', { name: job.title })).toBeVisible();
  await expect(workerPage.getByText('2500 N Example Ave')).toBeHidden();
  const employerPage = await openApp(employer);

  await employerPage.getByRole('button', { name: '1 applicant' }).click();
  await employerPage.getByRole('button', { name: 'Hire Marco R.' }).click();
  await employerPage.getByRole('dialog').getByRole('button', { name: 'Hire' }).click();
  await employerPage.getByRole('button', { name: 'Back' }).click();

  await expect(employerPage.getByRole('tab', { name: 'Filled', selected: true })).toBeVisible();
  await expect(employerPage.getByRole('button', { name: job.title })).toContainText('1 of 1 hired');
  await expect(workerPage.getByText('2500 N Example Ave')).toBeVisible();
});

test('a done job is posted again in English and its crew confirms in Spanish', async ({
  server,
  openApp,
}) => {
  const employer = await createEmployer(server);
  const worker = await createWorker(server, { locale: 'es' });
  const doneJob = await createJob(employer, {
    title: 'Help with a move',
    isTemplateTitle: true,
    date: TODAY,
    workersNeeded: 1,
  });
  await hireWorker(employer, worker, doneJob.id);
  await markJobDone(employer, doneJob.id);
  const employerPage = await openApp(employer);
  const workerPage = await openApp(worker, { locale: 'es-US' });

  await test.step('the employer publishes and invites the crew with 3 taps', async () => {
    await employerPage.getByRole('tab', { name: 'Done' }).click();
    await employerPage.getByRole('button', { name: 'Post again' }).click();
    await employerPage.getByRole('button', { name: 'Publish and invite 1' }).click();
  });

  await test.step('the worker applies from the invitation', async () => {
    await workerPage.getByRole('tab', { name: 'Mi agenda' }).click();
    await expect(workerPage.getByText('Dana S. te invitó')).toBeVisible();
    await expect(
      workerPage.getByRole('button', { name: /Ayuda con una mudanza.*vie 15\smay/ }),
    ).toBeVisible();
    await workerPage.getByRole('button', { name: 'Solicitar' }).click();
  });

  await test.step('the employer hires and the worker confirms', async () => {
    await employerPage.getByRole('button', { name: '1 applicant' }).click();
    await employerPage.getByRole('button', { name: 'Hire Marco R.' }).click();
    await employerPage.getByRole('dialog').getByRole('button', { name: 'Hire' }).click();
    await workerPage.getByRole('button', { name: 'Ahí estaré' }).click();
  });

  await employerPage.getByRole('button', { name: 'Back' }).click();
  await expect(employerPage.getByText('1 of 1 confirmed')).toBeVisible();
});
