import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { applyToJob, createJob } from './support/jobs';
import type { TestServer } from './support/testServer';
import { createEmployer, createWorker } from './support/users';

async function createConversation(server: TestServer) {
  const employer = await createEmployer(server);
  const worker = await createWorker(server);
  const application = await applyToJob(worker, (await createJob(employer)).id);
  return { employer, worker, application, path: `/conversations/${application.conversationId}` };
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

test("acceptance 6: the worker's message appears on the employer's device within 2 seconds", async ({
  server,
  openApp,
}) => {
  const { employer, worker, path } = await createConversation(server);
  const employerPage = await openApp(employer, { path });
  const workerPage = await openApp(worker, { path });
  await expect(employerPage.getByText('No messages yet')).toBeVisible();

  await sendMessage(workerPage, 'Can I start at 7?');

  await expect(employerPage.getByText('Can I start at 7?')).toBeVisible({ timeout: 2000 });
});

test('acceptance 7: a message sent offline is pending, then delivered exactly once', async ({
  server,
  openApp,
}) => {
  const { employer, worker, application, path } = await createConversation(server);
  const employerPage = await openApp(employer, { path });
  const workerPage = await openApp(worker, { path });
  await expect(workerPage.getByText('No messages yet')).toBeVisible();

  await workerPage.setOffline(true);
  await sendMessage(workerPage, 'I am on the train.');
  await expect(workerPage.getByText('Sending')).toBeVisible();
  await workerPage.setOffline(false);

  await expect(workerPage.getByText('· Read')).toBeVisible();
  await expect(employerPage.getByText('I am on the train.')).toHaveCount(1);
  const { data: history } = await employer.api.GET('/conversations/{id}/messages', {
    params: { path: { id: application.conversationId } },
  });
  expect(history?.items).toMatchObject([{ body: 'I am on the train.' }]);
});

test('messages that were missed offline can be read after a brief connection', async ({
  server,
  openApp,
}) => {
  const { employer, worker, path } = await createConversation(server);
  const workerPage = await openApp(worker);
  await expect(workerPage.getByRole('tab', { name: 'Messages' })).toBeVisible();
  await workerPage.setOffline(true);
  const employerPage = await openApp(employer, { path });
  await sendMessage(employerPage, 'Use the side gate.');
  await sendMessage(employerPage, 'Ask for Ray.');
  await expect(employerPage.getByText('Sending')).toBeHidden();

  const historyResponse = workerPage.waitForResponse(/\/messages$/);
  await workerPage.setOffline(false);
  await historyResponse;
  await workerPage.setOffline(true);
  await workerPage.getByRole('tab', { name: 'Messages' }).click();
  await workerPage.getByText('Ask for Ray.').click();

  await expect(workerPage.getByText('Use the side gate.')).toBeVisible();
});

test('My applications shows a hire without a refresh', async ({ server, openApp }) => {
  const { employer, worker, application } = await createConversation(server);
  const page = await openApp(worker);
  await page.getByRole('tab', { name: 'My work' }).click();
  await expect(page.getByRole('heading', { name: 'Waiting for an answer' })).toBeVisible();

  await employer.api.POST('/applications/{id}/hire', { params: { path: { id: application.id } } });

  await expect(page.getByRole('heading', { name: 'Hired' })).toBeVisible();
  await expect(page.getByText('2500 N Example Ave')).toBeVisible();
});
