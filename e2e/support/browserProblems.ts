import type { Page } from '@playwright/test';

const EXTERNAL_MESSAGES = [
  // Chromium logs every failed request, including those that a test causes.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web warns about props that React Navigation, Paper and the toast library use.
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
];

/** Calls `onProblem` with each of the page's uncaught errors, console errors and console warnings. */
export function watchBrowserProblems(page: Page, onProblem: (problem: string) => void) {
  page.on('pageerror', (error) => onProblem(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !EXTERNAL_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      onProblem(message.text());
    }
  });
}
