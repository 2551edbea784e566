import { getLocales } from 'expo-localization';
import { useMemo, useSyncExternalStore } from 'react';

import {
  getLanguagePreference,
  i18n,
  isLanguage,
  setLanguagePreference,
  type Language,
  type LanguagePreference,
} from '../i18n';

interface LanguageState {
  language: Language;
  /** BCP 47 tag for `Intl`: the app's language in the device's region, such as `es-US`. */
  locale: string;
  preference: LanguagePreference;
  setPreference: (preference: LanguagePreference) => void;
}

export function useLanguage(): LanguageState {
  const language = useSyncExternalStore(subscribeToLanguage, getLanguage);
  const preference = useSyncExternalStore(subscribeToLanguage, getLanguagePreference);
  const locale = useMemo(() => `${language}-${getLocales()[0].regionCode ?? 'US'}`, [language]);

  return { language, locale, preference, setPreference };
}

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}

function setPreference(preference: LanguagePreference): void {
  void setLanguagePreference(preference);
}
