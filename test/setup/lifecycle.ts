import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { initializeI18n } from '../../src/lib/i18n';

// With an empty transform cache, a wait can include compiling a lazily imported library.
configure({ asyncUtilTimeout: 30_000 });

// TanStack Query notifies its observers from a timer, outside the act() scope of the user event.
notifyManager.setNotifyFunction((notify) => {
  act(notify);
});

// A query's garbage collection timer lasts for days, and must not keep the test process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// FlashList renders again from its own timers, which no test can await.
const FLASH_LIST_ACT_WARNING = /^An update to (ViewHolderCollection|ForwardRef\(FlashList\)) /;

let consoleMessages: string[] = [];

function recordConsoleMessage(...args: unknown[]): void {
  const message = format(...args);
  if (!FLASH_LIST_ACT_WARNING.test(message)) consoleMessages.push(message);
}

beforeEach(async () => {
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  onlineManager.setOnline(true);
  initializeI18n();
  await AsyncStorage.clear();
});

// A test that expects a console message replaces the spy's implementation.
afterEach(() => {
  jest.useRealTimers();
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
