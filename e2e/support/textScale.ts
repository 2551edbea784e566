import type { Page } from '@playwright/test';

// The preview drops `allowFontScaling`, so the app's fixed-size text is recognised by its test id.
const SCALED_TEXT_SELECTOR =
  ':is([dir=auto], span, input, textarea):not([data-testid=fixed-size-text])';

/**
 * Applies a phone's text size setting, which the preview lacks, while `runScaled` runs. `scale`
 * must not exceed 1.3, the app's lowest `maxFontSizeMultiplier`. The window's `fontScale` stays 1.
 */
export async function runWithTextScale(page: Page, scale: number, runScaled: () => Promise<void>) {
  const rules = await page.locator(SCALED_TEXT_SELECTOR).evaluateAll(
    (elements, factor) =>
      elements.flatMap((element, index) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        // Icons are text too, but a phone does not scale them.
        if (!fontFamily.includes('Inter')) return [];

        element.dataset.textIndex = String(index);
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${factor}) !important;
          line-height: calc(${lineHeight} * ${factor}) !important;
        }`;
      }),
    scale,
  );
  // The newline keeps `content` from being empty, which Playwright rejects, on a page without text.
  const styleElement = await page.addStyleTag({ content: `${rules.join('')}\n` });

  await runScaled();
  await styleElement.evaluate((style: HTMLStyleElement) => style.remove());
}
