import { captureScreen, getTranslator, getVariantContent } from '../support/capture';
import { test } from '../support/fixtures';
import { createEmployer, createWorker, signInSeededUser } from '../support/users';

test('workers and the invitation sheet', async ({ server, openApp }) => {
  const t = getTranslator();
  await server.seedDatabase();
  const page = await openApp(await signInSeededUser(server, 'employer'));
  await page.getByRole('tab', { name: t('tabs.Workers') }).click();
  const inviteButton = page.getByText(t('invitations.invite'), { exact: true }).first();
  await inviteButton.waitFor();
  await captureScreen(page, 'workers');

  await inviteButton.click();
  await page.getByText(t('invitations.chooseJob')).waitFor();
  await captureScreen(page, 'workers-invite');
});

test('workers for a new employer', async ({ server, openApp }) => {
  const t = getTranslator();
  await createWorker(server, getVariantContent().user);
  const page = await openApp(await createEmployer(server));
  await page.getByRole('tab', { name: t('tabs.Workers') }).click();
  const skillChip = page.getByRole('checkbox', { name: t('categories.landscaping') });
  await skillChip.click();
  await page.getByText(t('workers.empty.title')).waitFor();
  await captureScreen(page, 'workers-empty');
  await skillChip.click();

  await page.getByRole('button', { name: '25 km' }).click();
  await captureScreen(page, 'workers-area');
  await page.getByRole('button', { name: t('workers.area.submit') }).click();

  await page.getByText(t('invitations.invite'), { exact: true }).click();
  await page.getByText(t('invitations.noOpenJobs')).waitFor();
  await captureScreen(page, 'workers-invite-no-jobs');
});
