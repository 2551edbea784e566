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
  const page = await openApp(null);
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await clickButton(t('auth.signIn.google'));
  await page.getByRole('button', { name: 'New user' }).click();
  await page.getByRole('radiogroup').waitFor();
  await captureScreen(page, 'onboarding-role');
  await clickButton(t('common.back'));
  await captureScreen(page, 'onboarding-leave');
  await clickButton(t('common.cancel'));

  await clickButton(t('common.continue'));
  await captureScreen(page, 'onboarding-details');
  await clickButton(t('common.continue'));
  await captureScreen(page, 'onboarding-details-invalid');
  await page
    .getByLabel(t('profile.fields.name'))
    .fill(getVariantContent().user.displayName ?? 'Marco R.');
  await clickButton(t('common.continue'));
  await captureScreen(page, 'onboarding-terms-invalid');

  await page.getByRole('checkbox').click();
  await clickButton(t('common.continue'));
  await captureScreen(page, 'onboarding-area');

  await clickButton(t('common.back'));
  await clickButton(t('common.back'));
  await page.getByRole('radio', { name: t('auth.role.employer.title') }).click();
  await clickButton(t('common.continue'));
  await clickButton(t('common.continue'));
  await clickButton(t('auth.area.finish'));
  await captureScreen(page, 'onboarding-area-employer-invalid');

  await clickButton(t('profile.fields.homeArea'));
  await captureScreen(page, 'place-search-idle');
  const searchInput = page.getByLabel(t('places.searchLabel'));
  await searchInput.fill('qqqq');
  await page.getByText(t('places.noResults')).waitFor();
  await captureScreen(page, 'place-search-empty');
  await searchInput.fill('springfield');
  await page.getByRole('button', { name: 'Springfield, IL' }).waitFor();
  await captureScreen(page, 'place-search');
  await clickButton('Springfield, IL');

  await stallRequests(page, '/places');
  await clickButton(t('profile.fields.homeArea'));
  await searchInput.fill('chicago');
  await captureScreen(page, 'place-search-loading');
  await failRequests(page, '/places');
  await searchInput.fill('cicero');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'place-search-error');
  await clickButton(t('common.cancel'));

  await page.setOffline(true);
  await clickButton(t('auth.area.finish'));
  await page.getByRole('alert').waitFor();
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
  await page.getByRole('button', { name: t('settings.signOut.action') }).click();
  await captureScreen(page, 'account-error-sign-out');
});

test('crash and expired session', async ({ server, openApp }) => {
  const t = getTranslator();
  const worker = await createWorker(server);
  const page = await openApp(worker, {
    expectedProblem: /TypeError/,
    // An account without `skills` makes the Profile screen throw while it renders.
    preparePage: (newPage) =>
      newPage.route('**/me', async (route) => {
        const { data: me } = await worker.api.GET('/me');
        await route.fulfill({ json: { ...me, skills: null } });
      }),
  });
  await page.getByRole('tab').last().click();
  const restartButton = page.getByRole('button', { name: t('errors.crash.restart') });
  await restartButton.waitFor();
  await captureScreen(page, 'crash');

  await page.unroute('**/me');
  await worker.api.DELETE('/auth/session');
  await restartButton.click();
  await page.getByText(t('errors.codes.unauthenticated')).waitFor();
  await captureScreen(page, 'sign-in-expired');
});
