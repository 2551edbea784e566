import { expect, test } from './support/fixtures';
import { createJob, hireWorker } from './support/jobs';
import { TOMORROW } from './support/time';
import { createEmployer, createWorker } from './support/users';

test("acceptance 9: a done job prompts both sides, and a rating increments the employer's ratingCount", async ({
  server,
  openApp,
}) => {
  const employer = await createEmployer(server);
  const worker = await createWorker(server);
  const job = await createJob(employer, { date: TOMORROW, workersNeeded: 1 });
  await hireWorker(employer, worker, job.id);
  await server.setTime(`${TOMORROW}T22:00:00Z`);
  const employerPage = await openApp(employer);
  const workerPage = await openApp(worker);

  await employerPage.getByRole('button', { name: 'Mark done' }).click();
  await employerPage.getByRole('dialog').getByRole('button', { name: 'Mark done' }).click();
  await expect(employerPage.getByRole('button', { name: 'Send rating' })).toBeVisible();
  await expect(workerPage.getByText('How was working for Dana S.?')).toBeVisible();

  await workerPage.getByRole('button', { name: 'Rate now' }).click();
  await workerPage.getByRole('radio', { name: '4 stars' }).click();
  await workerPage.getByRole('radio', { name: 'Yes' }).click();
  await workerPage.getByRole('button', { name: 'Send rating' }).click();
  await expect(workerPage.getByText('Thanks, your rating is sent.')).toBeVisible();

  const { data: account } = await employer.api.GET('/me');
  expect(account).toMatchObject({ ratingCount: 1, ratingAvg: 4 });
});
