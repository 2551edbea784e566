import { renderHook } from '@testing-library/react-native';
import * as Localization from 'expo-localization';

import { i18n, setLanguagePreference } from '../i18n';
import { useDeviceLanguageSync } from './useDeviceLanguageSync';

function stubDeviceLanguage(languageCode: string): void {
  const locale = { ...Localization.getLocales()[0], languageCode };
  jest.spyOn(Localization, 'getLocales').mockReturnValue([locale]);
  jest.spyOn(Localization, 'useLocales').mockReturnValue([locale]);
}

it.each([
  ['device', 'es'],
  ['en', 'en'],
] as const)(
  'with the preference %p, shows %p after the device changes to Spanish',
  async (preference, expectedLanguage) => {
    stubDeviceLanguage('en');
    await setLanguagePreference(preference);
    const { rerender } = renderHook(useDeviceLanguageSync);

    stubDeviceLanguage('es');
    rerender(undefined);

    expect(i18n.language).toBe(expectedLanguage);
  },
);
