import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { ClientFrame, Message } from '../../src/lib/api/models';
import {
  captureScreen,
  failRequests,
  getTranslator,
  getVariantContent,
  stallRequests,
} from '../support/capture';
import { expect, test } from '../support/fixtures';
import { applyToJob, createJob } from '../support/jobs';
import { createEmployer, createWorker, signInSeededUser } from '../support/users';

const REFUSED_TEXT = 'Is there parking?';
const UNACKNOWLEDGED_TEXT = 'See you then.';

function interceptSendFrames(page: Page) {
  return page.routeWebSocket('**/socket', (socket) => {
    const serverSocket = socket.connectToServer();
    socket.onMessage((data) => {
      const frame = JSON.parse(String(data)) as ClientFrame;
      if (frame.type !== 'message:send') return serverSocket.send(data);
      const { body, clientId } = frame;
      if (body === REFUSED_TEXT) {
        return socket.send(
          JSON.stringify({ type: 'message:error', clientId, code: 'internal_error' }),
        );
      }
      if (body !== UNACKNOWLEDGED_TEXT) serverSocket.send(data);
    });
  });
}

function markFirstMessageRemoved(page: Page) {
  return page.route('**/conversations/*/messages*', async (route) => {
    const response = await route.fetch();
    const json = (await response.json()) as { items: Message[] };
    json.items = json.items.map((message) =>
      message.sequenceNumber === 1 ? { ...message, body: '', isRemoved: true } : message,
    );
    await route.fulfill({ response, json });
  });
}

async function sendMessage(page: Page, text: string) {
  const name = getTranslator()('messages.composer.send');
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name, exact: true }).click();
}

test('the inbox and a chat of the seeded worker', async ({ server, openApp }) => {
  const t = getTranslator();
  await server.seedDatabase();
  const page = await openApp(await signInSeededUser(server, 'worker'), {
    preparePage: interceptSendFrames,
  });
  await page.getByRole('tab', { name: t('tabs.Messages') }).click();
  await page.getByText('I will pick the crew tonight.').waitFor();
  await captureScreen(page, 'messages-inbox');

  await page.getByText('I will pick the crew tonight.').click();
  await page.getByText('Hi Marco, can you start at 8?').waitFor();
  await sendMessage(page, REFUSED_TEXT);
  await sendMessage(page, UNACKNOWLEDGED_TEXT);
  await captureScreen(page, 'messages-chat');

  await page.getByRole('textbox').fill('I can bring straps, gloves and a dolly. '.repeat(26));
  await captureScreen(page, 'messages-chat-too-long');
  await page.getByRole('textbox').clear();

  await page.getByText('Please do. I have two dollies here.').click({ delay: 1000 });
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'messages-chat-menu');
  await page.getByRole('button', { name: t('messages.actions.report') }).click();
  await page.goBack();
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await captureScreen(page, 'messages-inbox-unsent');

  await page.getByRole('radio', { name: t('messages.filters.unread') }).click();
  await page.getByText(t('messages.empty.unreadTitle')).waitFor();
  await captureScreen(page, 'messages-inbox-no-unread');

  await markFirstMessageRemoved(page);
  await page.getByRole('button', { name: t('messages.empty.showAll') }).click();
  await page.getByText(REFUSED_TEXT).click();
  await page.getByText(t('messages.removed')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'messages-chat-removed');
});

test('the inbox without data', async ({ server, openApp }) => {
  const t = getTranslator();
  const page = await openApp(await createWorker(server), {
    preparePage: (newPage) => failRequests(newPage, '/conversations'),
  });
  await page.getByRole('tab', { name: t('tabs.Messages') }).click();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(page, 'messages-inbox-error');

  await stallRequests(page, '/conversations');
  await page.getByRole('radio', { name: t('messages.filters.unread') }).click();
  await captureScreen(page, 'messages-inbox-loading');

  await page.unrouteAll();
  await page.getByRole('radio', { name: t('messages.filters.all') }).click();
  await page.getByText(t('messages.empty.title')).waitFor();
  await captureScreen(page, 'messages-inbox-empty');
});

test('a new chat in each state', async ({ server, openApp }) => {
  const t = getTranslator();
  const content = getVariantContent();
  const employer = await createEmployer(server);
  const worker = await createWorker(server, content.user);
  const { conversationId } = await applyToJob(worker, (await createJob(employer, content.job)).id);
  const page = await openApp(employer, { path: `/conversations/${conversationId}` });
  await page.getByText(t('messages.empty.title')).waitFor();
  await captureScreen(page, 'messages-chat-empty');

  const hireButton = { name: t('applicants.hire.action'), exact: true };
  await page.getByRole('button', hireButton).click();
  await captureScreen(page, 'messages-chat-hire');
  await page.getByRole('button', hireButton).last().click();
  await page.getByRole('button', { name: t('messages.quickReplies.see_you_there') }).waitFor();

  await sendMessage(page, content.job.title ?? 'Can you start at 7?');
  await page.getByText(`· ${t('messages.status.sent')}`).waitFor();
  await page.setOffline(true);
  await page.getByRole('button', { name: t('messages.quickReplies.see_you_there') }).click();
  await page.getByText(t('messages.offline')).waitFor();
  await captureScreen(page, 'messages-chat-offline');

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await page.getByRole('tab', { name: t('tabs.Messages') }).click();
  await captureScreen(page, 'messages-inbox-offline');
  await page.getByText(t('messages.quickReplies.see_you_there')).click();

  await worker.api.DELETE('/me');
  await page.setOffline(false);
  await page.getByText(t('messages.readOnly')).waitFor();
  await captureScreen(page, 'messages-chat-read-only');

  const secondPage = await openApp(employer, {
    path: `/conversations/${conversationId}`,
    preparePage: (newPage) => failRequests(newPage, /\/messages$/),
  });
  await secondPage.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(secondPage, 'messages-chat-error');

  await stallRequests(secondPage, /\/messages$/);
  await secondPage.getByRole('button', { name: t('common.retry') }).click();
  await captureScreen(secondPage, 'messages-chat-loading');
});

test('a link to a chat that does not exist', async ({ server, openApp }) => {
  const page = await openApp(await createWorker(server), {
    path: `/conversations/${randomUUID()}`,
  });
  await page.getByRole('button', { name: getTranslator()('common.goBack') }).waitFor();
  await captureScreen(page, 'messages-chat-not-found');
});

test('a chat scrolled through three pages of history', async ({ server, openApp }) => {
  const employer = await createEmployer(server);
  const worker = await createWorker(server);
  const { conversationId } = await applyToJob(worker, (await createJob(employer)).id);
  const path = `/conversations/${conversationId}`;
  const workerPage = await openApp(worker, { path });
  const frames = Array.from({ length: 70 }, (_, index) =>
    JSON.stringify({
      type: 'message:send',
      conversationId,
      clientId: randomUUID(),
      body: `Box ${index + 1} is loaded.`,
    }),
  );
  await workerPage.evaluate(
    (input) => {
      const socket = new WebSocket(input.url, ['bearer', input.token]);
      socket.onopen = () => input.frames.forEach((frame) => socket.send(frame));
    },
    { url: `${server.url.replace('http', 'ws')}/socket`, token: worker.token, frames },
  );
  await workerPage.getByText('Box 70 is loaded.').waitFor();

  const page = await openApp(employer, { path });
  await page.getByText('Box 70 is loaded.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Box 1 is loaded.')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
  await captureScreen(page, 'messages-chat-history');
});
