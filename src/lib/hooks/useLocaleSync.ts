import { useEffect } from 'react';

import { useMe, useUpdateMe } from './useAccount';
import { useIsOffline } from './useIsOffline';
import { useLanguage } from './useLanguage';

/** Keeps the account's locale, which is the language of its email, equal to the app's language. */
export function useLocaleSync(): void {
  const { language } = useLanguage();
  const { locale } = useMe();
  const { mutate: updateMe } = useUpdateMe();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (locale !== language && !isOffline) updateMe({ locale: language });
  }, [isOffline, language, locale, updateMe]);
}
