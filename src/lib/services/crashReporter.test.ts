import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics instance'),
  recordError: jest.fn(),
}));

describe('createCrashReporter', () => {
  it('starts Crashlytics before the first error', () => {
    createCrashReporter({ isConfigured: true });

    expect(getCrashlytics).toHaveBeenCalledTimes(1);
  });

  it('records an error in Crashlytics', () => {
    const error = new Error('render failed');

    createCrashReporter({ isConfigured: true }).recordError(error);

    expect(recordError).toHaveBeenCalledWith('crashlytics instance', error);
  });

  it('does not call Firebase in a build without its configuration file', () => {
    createCrashReporter({ isConfigured: false }).recordError(new Error('render failed'));

    expect(getCrashlytics).not.toHaveBeenCalled();
  });
});
