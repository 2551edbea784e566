import type { SpokenLanguage } from '../lib/api/models';

/** Each name is in its own language, so that its speakers recognize it in either translation. */
export const LANGUAGE_NAMES: Record<SpokenLanguage, string> = {
  en: 'English',
  es: 'Español',
  pl: 'Polski',
  pt: 'Português',
  fr: 'Français',
  ht: 'Kreyòl',
  zh: '中文',
  vi: 'Tiếng Việt',
  tl: 'Tagalog',
  // The left-to-right mark aligns this name with the others in a list.
  ar: '\u200Eالعربية',
  uk: 'Українська',
  ru: 'Русский',
};

export const SPOKEN_LANGUAGES = Object.keys(LANGUAGE_NAMES) as SpokenLanguage[];

export function formatLanguageNames(languages: SpokenLanguage[]): string {
  return languages.map((language) => LANGUAGE_NAMES[language]).join(', ');
}
