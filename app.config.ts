import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import type { SocialSignInConfig } from './src/lib/services/socialSignIn';

type Plugins = NonNullable<ExpoConfig['plugins']>;

interface PlatformSettings {
  hasMapsKey: boolean;
  hasFirebase: boolean;
}

/** Embedded in the app as `extra`, from which index.ts creates the services. */
export interface BuildSettings {
  apiUrl: string;
  ios: PlatformSettings;
  android: PlatformSettings;
  socialSignIn: SocialSignInConfig;
}

const APP_ID = 'app.sunup.mobile';

// Colours of src/constants/theme.ts, which Expo cannot import here.
const BRAND_COLOR = '#086EAE';
const DARK_PRIMARY_COLOR = '#6CC3F2';
const LIGHT_BACKGROUND_COLOR = '#F4F7FA';
const DARK_BACKGROUND_COLOR = '#0D151C';

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Sunup uses your location to show jobs near you and to mark where your job is.',
    NSCameraUsageDescription: 'Sunup uses the camera to take your profile photo.',
    NSPhotoLibraryUsageDescription: 'Sunup uses the photo you choose as your profile photo.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Sunup usa tu ubicación para mostrar trabajos cerca de ti y marcar dónde es tu trabajo.',
    NSCameraUsageDescription: 'Sunup usa la cámara para tomar tu foto de perfil.',
    NSPhotoLibraryUsageDescription: 'Sunup usa la foto que elijas como tu foto de perfil.',
  },
};

/** An empty variable, as in a copy of .env.example, counts as unset. */
function readSetting(name: string): string | undefined {
  const settings: Partial<Record<string, string>> = process.env;
  return settings[name] || undefined;
}

function readApiUrl(): string {
  const apiUrl = readSetting('SUNUP_API_URL');
  // Expo CLI sets NODE_ENV to production whenever it bundles for a release.
  if (readSetting('NODE_ENV') === 'production' && !/^https:\/\/\w/.test(apiUrl ?? '')) {
    throw new Error(
      `SUNUP_API_URL (${apiUrl ?? 'unset'}) must be an https:// address in a production build; see docs/release.md`,
    );
  }
  return (apiUrl ?? 'http://localhost:4000').replace(/\/+$/, '');
}

function getFirebasePlugins({ ios, android }: BuildSettings): Plugins {
  // The plugins make `expo prebuild` fail when there is no Firebase file.
  if (!ios.hasFirebase && !android.hasFirebase) return [];
  return [
    // Firebase's default, Swift Package Manager, does not support static frameworks.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
  ];
}

function getGoogleSignInPlugins({ googleIosClientId }: SocialSignInConfig): Plugins {
  if (!googleIosClientId) return [];
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

export default function createAppConfig(): ExpoConfig {
  const iosGoogleMapsApiKey = readSetting('GOOGLE_MAPS_IOS_KEY');
  const androidGoogleMapsApiKey = readSetting('GOOGLE_MAPS_ANDROID_KEY');
  const iosFirebaseFile = readSetting('FIREBASE_IOS_FILE');
  const androidFirebaseFile = readSetting('FIREBASE_ANDROID_FILE');
  const settings: BuildSettings = {
    apiUrl: readApiUrl(),
    ios: { hasMapsKey: Boolean(iosGoogleMapsApiKey), hasFirebase: Boolean(iosFirebaseFile) },
    android: {
      hasMapsKey: Boolean(androidGoogleMapsApiKey),
      hasFirebase: Boolean(androidFirebaseFile),
    },
    socialSignIn: {
      googleWebClientId: readSetting('GOOGLE_WEB_CLIENT_ID'),
      googleIosClientId: readSetting('GOOGLE_IOS_CLIENT_ID'),
      isAppleEnabled: readSetting('APPLE_SIGN_IN_ENABLED') === 'true',
    },
  };

  return {
    name: 'Sunup',
    slug: 'sunup',
    scheme: 'sunup',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: BRAND_COLOR,
    locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
    extra: settings,
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: readSetting('BUILD_NUMBER') ?? '1',
      googleServicesFile: iosFirebaseFile,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...PERMISSION_TEXTS.en },
    },
    android: {
      package: APP_ID,
      versionCode: Number(readSetting('BUILD_NUMBER') ?? '1'),
      googleServicesFile: androidFirebaseFile,
      // The offline cache holds addresses and messages, which must not reach a cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // Expo's template and libraries declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 112,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
      // Android would otherwise mirror the English screens on a phone that is set to Arabic.
      [
        'expo-localization',
        { supportedLocales: Object.keys(PERMISSION_TEXTS), supportsRTL: false },
      ],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
      'expo-apple-authentication',
      ['./plugins/withAndroidAccentColor', { light: BRAND_COLOR, dark: DARK_PRIMARY_COLOR }],
      ...getGoogleSignInPlugins(settings.socialSignIn),
      ...getFirebasePlugins(settings),
    ],
  };
}
