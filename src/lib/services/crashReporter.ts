import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/** Has no way to attach a user id or attributes, so that reports carry no personal data. */
export interface CrashReporter {
  recordError: (error: Error) => void;
}

/** `isConfigured` is false in a build without a Firebase file, where `getCrashlytics` throws. */
export function createCrashReporter({ isConfigured }: { isConfigured: boolean }): CrashReporter {
  if (!isConfigured) return { recordError: () => undefined };

  // Creating the instance also installs the handlers for uncaught errors and rejections.
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, error) };
}
