import { test, type Page, type Route } from '@playwright/test';
import { createInstance } from 'i18next';

import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';
import { SYSTEM_BARS_STYLE } from './systemBars';
import { runWithTextScale } from './textScale';

const MAX_SETTLE_ATTEMPTS = 8;

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  interpolation: { escapeValue: false },
});

function getVariant() {
  return test.info().project.name.replace('screenshots-', '');
}

/** The app's translation function in the current project's language, for locators. */
export function getTranslator() {
  return i18n.getFixedT(getVariant() === 'spanish' ? 'es' : 'en');
}

/** Overrides for the builders: the longest content in the narrow Spanish variant, else none. */
export function getVariantContent() {
  if (getVariant() !== 'spanish') return { job: {}, user: {} };
  return {
    job: {
      title: 'Descargar y acomodar materiales de construcción en un edificio de cuatro niveles',
      payCents: 10_000_000,
      durationHours: 12,
    },
    user: { displayName: 'María Guadalupe de los Ángeles Hernández Villaseñor y Montes' },
  };
}

/** Saves the page once two consecutive frames are equal. */
async function saveSettledImage(page: Page, path: string) {
  let previousImage = await page.screenshot({ path, style: SYSTEM_BARS_STYLE });
  // A skeleton or spinner never settles, so the attempts are bounded.
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(150);
    const image = await page.screenshot({ path, style: SYSTEM_BARS_STYLE });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

/** Saves screenshots/<variant>/<name>.png, and for the Spanish variant also a copy at 130% text. */
export async function captureScreen(page: Page, name: string) {
  await saveSettledImage(page, `screenshots/${getVariant()}/${name}.png`);
  if (getVariant() !== 'spanish') return;
  await runWithTextScale(page, 1.3, () =>
    saveSettledImage(page, `screenshots/large-text/${name}.png`),
  );
}

function routeApiRequests(
  page: Page,
  pathname: string | RegExp,
  handleRoute: (route: Route) => Promise<void> | undefined,
) {
  return page.route(
    (url) =>
      typeof pathname === 'string' ? url.pathname === pathname : pathname.test(url.pathname),
    (route, request) =>
      request.resourceType() === 'fetch' ? handleRoute(route) : route.fallback(),
  );
}

/** Leaves matching API requests unanswered, for a loading state. */
export function stallRequests(page: Page, pathname: string | RegExp) {
  return routeApiRequests(page, pathname, () => undefined);
}

/** Answers matching API requests with a 500, for an error state. */
export function failRequests(page: Page, pathname: string | RegExp) {
  return routeApiRequests(page, pathname, (route) =>
    route.fulfill({
      status: 500,
      json: {
        type: 'about:blank',
        title: 'Internal Server Error',
        status: 500,
        code: 'internal_error',
        detail: '',
      },
    }),
  );
}
