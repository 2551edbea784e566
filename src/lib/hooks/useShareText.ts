import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { showErrorToast } from '../toast';

/** Returns a function that opens the phone's share sheet with `message`. */
export function useShareText(): (message: string) => void {
  const { t } = useTranslation();

  return (message) => {
    Share.share({ message }).catch(() => showErrorToast(t('messages.shareFailed')));
  };
}
