import { expect, test } from './support/fixtures';
import { createJob } from './support/jobs';
import { createEmployer, createWorker } from './support/users';

test('a job report is emailed to support', async ({ server, openApp }) => {
  const job = await createJob(await createEmployer(server));
  const page = await openApp(await createWorker(server), { path: `/jobs/${job.id}` });

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Report this job' }).click();
  await page.getByRole('radio', { name: 'Scam' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('Asked for a deposit.');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByRole('heading', { name: 'Thanks for telling us' })).toBeVisible();
  await expect
    .poll(async () => (await server.getEmails('support@sunup.example')).at(-1)?.text)
    .toContain('Asked for a deposit.');
});

test("blocking an employer removes their job from the worker's list", async ({
  server,
  openApp,
}) => {
  await createJob(await createEmployer(server), { title: 'Unload a truck' });
  const page = await openApp(await createWorker(server));

  await page.getByRole('button', { name: 'Unload a truck' }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block Dana S.' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No jobs nearby yet' })).toBeVisible();
});

test("unblocking an employer returns their job to the worker's list", async ({
  server,
  openApp,
}) => {
  const employer = await createEmployer(server);
  const worker = await createWorker(server);
  await createJob(employer, { title: 'Unload a truck' });
  await worker.api.PUT('/me/blocks/{userId}', { params: { path: { userId: employer.id } } });
  const page = await openApp(worker);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Privacy and account' }).click();
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await page.getByRole('button', { name: 'Unblock Dana S.' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Jobs' }).click();

  await expect(page.getByRole('button', { name: 'Unload a truck' })).toBeVisible();
});
