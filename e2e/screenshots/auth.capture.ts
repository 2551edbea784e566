import {
  captureScreen,
  failRequests,
  getTranslator,
  getVariantContent,
  stallRequests,
} from '../support/capture';
import { test } from '../support/fixtures';
import { createWorker } from '../support/users';

test('sign-in', async ({ openApp }) => {
  const t = getTranslator();
  const page = await openApp(null);
  const emailInput = page.getByRole('textbox', { name: t('auth.signIn.emailLabel') });
  await emailInput.waitFor();
  await captureScreen(page, 'sign-in');

  await emailInput.fill('marco@example');
  await emailInput.press('Enter');
  await captureScreen(page, 'sign-in-invalid');

  await page.setOffline(true);
  await emailInput.fill('maria.guadalupe.hernandez@example.com');
  await emailInput.press('Enter');
  await captureScreen(page, 'sign-in-error');

  await page.setOffline(false);
  await emailInput.press('Enter');
  const codeInput = page.getByLabel(t('auth.code.label'));
  await codeInput.fill('407');
  await captureScreen(page, 'enter-code');

  await page.clock.fastForward(30_000);
  await codeInput.fill('407000');
  await page.getByText(t('errors.codes.code_incorrect')).waitFor();
  await captureScreen(page, 'enter-code-incorrect');
});

test('onboarding', async ({ openApp }) => {
  const t = getTranslator();
  const page = await openApp(null, { permissions: ['geolocation'] });
  const continueButton = page.getByRole('button', { name: t('common.continue'), exact: true });
  await page.getByRole('button', { name: t('auth.signIn.google') }).click();
  await page.getByRole('button', { name: 'New user' }).click();
  await continueButton.waitFor();
  await captureScreen(page, 'onboarding-role');

  await continueButton.click();
  await captureScreen(page, 'onboarding-details');
  await continueButton.click();
  await captureScreen(page, 'onboarding-details-invalid');

  await page
    .getByLabel(t('auth.details.nameLabel'))
    .fill(getVariantContent().user.displayName ?? 'Marco R.');
  await continueButton.click();
  await captureScreen(page, 'onboarding-terms-invalid');
  await page.getByRole('checkbox').click();
  await continueButton.click();
  await captureScreen(page, 'onboarding-area');

  await page.getByRole('button', { name: t('auth.area.homeLabel') }).click();
  const searchInput = page.getByLabel(t('places.searchLabel'));
  await searchInput.fill('qqqq');
  await page.getByText(t('places.noResults')).waitFor();
  await captureScreen(page, 'place-search-empty');
  await searchInput.fill('springfield');
  const result = page.getByRole('button', { name: 'Springfield, IL' });
  await result.waitFor();
  await captureScreen(page, 'place-search');

  await result.click();
  await page.getByRole('button', { name: t('auth.area.useLocation') }).click();
  await page.getByText(t('auth.area.locationGranted')).waitFor();
  await page.setOffline(true);
  await page.getByRole('button', { name: t('auth.area.finish') }).click();
  await captureScreen(page, 'onboarding-area-error');
});

test('account loading', async ({ server, openApp }) => {
  const t = getTranslator();
  const page = await openApp(await createWorker(server), {
    preparePage: (newPage) => stallRequests(newPage, '/me'),
  });
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'account-loading');

  await failRequests(page, '/me');
  await page.reload();
  await page.getByText(t('errors.accountLoadFailed')).waitFor();
  await captureScreen(page, 'account-error');
});
