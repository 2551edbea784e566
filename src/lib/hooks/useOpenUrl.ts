import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showErrorToast } from '../toast';

/** Returns a function that hands a URL to the system, and shows a toast if no app accepts it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();

  return (url) => {
    Linking.openURL(url).catch(() => showErrorToast(t('common.linkFailed')));
  };
}
