// These packages publish ES modules or untranspiled source, which Jest cannot load as they are.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
];

const SERVICES_DIRECTORY = '<rootDir>/src/lib/services/';
const SERVICE_TESTS = `${SERVICES_DIRECTORY}*.test.{ts,tsx}`;

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['<rootDir>/test/setup/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/lifecycle.ts'],
  clearMocks: true,
  // React stops scheduling work for the rest of the file if one of its faked microtasks never runs.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
    // Babel plugins and presets are part of the transformer itself.
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  // With an empty transform cache, the first render compiles React Native's lazily required modules.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core CI machine.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [SERVICES_DIRECTORY],
    },
    { ...sharedConfig, displayName: 'ios', preset: 'jest-expo/ios', testMatch: [SERVICE_TESTS] },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: [SERVICE_TESTS],
    },
  ],
};
