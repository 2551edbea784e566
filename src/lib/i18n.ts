// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '../locales/en';
import { es } from '../locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'device';

const PREFERENCE_STORAGE_KEY = 'languagePreference';

export const i18n = createInstance();

let languagePreference: LanguagePreference = 'device';

export function isLanguage(value: string | null): value is Language {
  return LANGUAGES.some((language) => language === value);
}

export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? 'en';
}

/** Initializes i18next synchronously, in the device's language. */
export function initializeI18n(): void {
  languagePreference = 'device';
  void i18n.use(initReactI18next).init({
    resources: { en: { translation: en }, es: { translation: es } },
    lng: getDeviceLanguage(),
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as literal entities.
    interpolation: { escapeValue: false },
  });
}

export function getLanguagePreference(): LanguagePreference {
  return languagePreference;
}

export async function setLanguagePreference(preference: LanguagePreference): Promise<void> {
  await applyLanguagePreference(preference);
  await AsyncStorage.setItem(PREFERENCE_STORAGE_KEY, preference);
}

/** Applies the stored preference. Unreadable storage leaves the device's language in place. */
export async function restoreLanguagePreference(): Promise<void> {
  const storedValue = await AsyncStorage.getItem(PREFERENCE_STORAGE_KEY).catch(() => null);
  if (isLanguage(storedValue)) await applyLanguagePreference(storedValue);
}

async function applyLanguagePreference(preference: LanguagePreference): Promise<void> {
  languagePreference = preference;
  await i18n.changeLanguage(preference === 'device' ? getDeviceLanguage() : preference);
}
