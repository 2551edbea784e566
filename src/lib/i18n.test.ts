import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Localization from 'expo-localization';

import { i18n, initializeI18n, restoreLanguagePreference, setLanguagePreference } from './i18n';

const [defaultLocale] = Localization.getLocales();

async function startApp(deviceLanguageCodes: string[]): Promise<void> {
  const [firstLocale = defaultLocale, ...otherLocales] = deviceLanguageCodes.map(
    (languageCode) => ({ ...defaultLocale, languageCode }),
  );
  jest.spyOn(Localization, 'getLocales').mockReturnValue([firstLocale, ...otherLocales]);
  initializeI18n();
  await restoreLanguagePreference();
}

it.each([
  [['es'], 'es'],
  [['pl', 'es', 'en'], 'es'],
  [['pl'], 'en'],
])('resolves the device languages %j to %s', async (deviceLanguageCodes, expected) => {
  await startApp(deviceLanguageCodes);

  expect(i18n.language).toBe(expected);
});

it('restores a stored language in place of the device language', async () => {
  await startApp(['en']);
  await setLanguagePreference('es');

  await startApp(['en']);

  expect(i18n.language).toBe('es');
});

it('follows the device again after the preference is reset', async () => {
  await startApp(['en']);
  await setLanguagePreference('es');
  await setLanguagePreference('device');

  await startApp(['en']);

  expect(i18n.language).toBe('en');
});

it('uses the device language when storage cannot be read', async () => {
  jest.spyOn(AsyncStorage, 'getItem').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await startApp(['es']);

  expect(i18n.language).toBe('es');
});

it('interpolates a name without HTML escaping', async () => {
  await startApp(['en']);

  expect(i18n.t('safety.block.action', { name: "<b>O'Neil</b> & Sons" })).toBe(
    "Block <b>O'Neil</b> & Sons",
  );
});
