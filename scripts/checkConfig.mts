import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import configPlugins, { type AndroidConfig } from 'expo/config-plugins.js';

import { runExpoCli } from './expoCli.mjs';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  // expo-image-picker needs it to open the camera on Android 9 and older.
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// expo-dev-client adds this key, and an Xcode build phase that removes it from release builds.
const DEV_CLIENT_IOS_PERMISSION = 'NSLocalNetworkUsageDescription';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

interface IntrospectedConfig extends Pick<ExpoConfig, 'ios'> {
  locales: Record<string, { ios: Record<string, string> }>;
  _internal: { modResults: { android: { manifest: AndroidManifest } } };
}

/** Gradle merges these into the app's manifest, so Expo's resolved config does not list them. */
async function readLibraryManifests(): Promise<AndroidManifest[]> {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as {
    packages: object;
  };
  const manifestPaths = Object.keys(packages)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(
    manifestPaths.map(configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync),
  );
}

function getMergedPermissions(manifests: AndroidManifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $: attributes }) => attributes['android:name']));
  for (const { $: attributes } of entries) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
  }
  return [...names].sort();
}

function getUsageDescriptionKeys(infoPlist: object): string[] {
  return Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_IOS_PERMISSION)
    .sort();
}

const config = JSON.parse(
  runExpoCli(['config', '--type', 'introspect', '--json']),
) as IntrospectedConfig;
const infoPlist = config.ios?.infoPlist ?? {};
const manifests = [config._internal.modResults.android.manifest, ...(await readLibraryManifests())];

assert.deepEqual(
  {
    android: getMergedPermissions(manifests),
    ios: getUsageDescriptionKeys(infoPlist),
    iosSpanishTexts: getUsageDescriptionKeys(config.locales.es?.ios ?? {}),
    hasIosBackgroundModes: 'UIBackgroundModes' in infoPlist,
  },
  {
    android: EXPECTED_ANDROID_PERMISSIONS,
    ios: EXPECTED_IOS_PERMISSIONS,
    iosSpanishTexts: EXPECTED_IOS_PERMISSIONS,
    hasIosBackgroundModes: false,
  },
);
console.log('The resolved config requests only the expected permissions.');
