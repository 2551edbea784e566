import type { Page } from '@playwright/test';

/** The heights of the status bar and of the home indicator or navigation bar. */
export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

/** Sets the page's `env(safe-area-inset-*)` values, which react-native-safe-area-context reads. */
export async function setSafeAreaInsets(page: Page, insets: SafeAreaInsets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Draws a clock and a home indicator in a screenshot, so that content under them stands out. */
export const SYSTEM_BARS_STYLE = `
  body::before, body::after {
    position: fixed;
    z-index: 10000;
    color: #14202b;
    @media (prefers-color-scheme: dark) { color: #eef3f7; }
  }
  body::before {
    content: '9:00';
    top: 0;
    left: 32px;
    font: 600 14px/env(safe-area-inset-top) sans-serif;
  }
  body::after {
    content: '';
    bottom: 8px;
    left: 33%;
    width: 34%;
    height: 5px;
    border-radius: 3px;
    background: currentColor;
  }
`;
