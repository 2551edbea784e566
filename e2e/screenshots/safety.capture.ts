import { captureScreen, getTranslator, getVariantContent } from '../support/capture';
import { test } from '../support/fixtures';
import { createJob } from '../support/jobs';
import { createEmployer, createWorker } from '../support/users';

test('report and block', async ({ server, openApp }) => {
  const t = getTranslator();
  const job = await createJob(await createEmployer(server, getVariantContent().user));
  const page = await openApp(await createWorker(server), { path: `/jobs/${job.id}` });
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const name = job.employer.displayName;

  await clickButton(t('common.moreOptions'));
  await captureScreen(page, 'safety-menu');
  await clickButton(t('safety.report.titles.job'));
  await clickButton(t('safety.report.send'));
  await captureScreen(page, 'safety-report-invalid');
  await page.getByRole('radio', { name: t('safety.report.reasons.scam.label') }).click();
  await captureScreen(page, 'safety-report');
  await clickButton(t('safety.report.send'));
  await page.getByText(t('safety.report.sentTitle')).waitFor();
  await captureScreen(page, 'safety-report-sent');
  await clickButton(t('common.done'));

  await clickButton(t('common.moreOptions'));
  await clickButton(t('safety.block.action', { name }));
  await captureScreen(page, 'safety-block');
  await clickButton(t('safety.block.confirm'));
  await page.getByRole('tab').last().click();
  await clickButton(t('settings.privacy.title'));
  await clickButton(t('safety.blocked.title'));
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'safety-blocked');
  await clickButton(t('safety.unblock.label', { name }));
  await page.getByText(t('safety.blocked.emptyTitle')).waitFor();
  await captureScreen(page, 'safety-blocked-empty');
});
