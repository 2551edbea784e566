import type { Page } from '@playwright/test';

/**
 * Approximates a phone's text size setting, which the preview lacks, while `runScaled` runs.
 * Layouts that switch on `fontScale`, and `maxFontSizeMultiplier`, do not respond to it.
 */
export async function runWithTextScale(page: Page, scale: number, runScaled: () => Promise<void>) {
  const styleElement = await page.evaluateHandle((factor) => {
    const rules: string[] = [];
    document
      .querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea')
      .forEach((element, index) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        // Icons are text too, but a phone does not scale them.
        if (!fontFamily.includes('Inter')) return;
        element.dataset.textIndex = String(index);
        rules.push(`[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important;
      }`);
      });
    const style = document.createElement('style');
    style.textContent = rules.join('\n');
    return document.head.appendChild(style);
  }, scale);

  await runScaled();
  await styleElement.evaluate((style) => style.remove());
}
