import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useMe } from '../../lib/hooks/useAccount';
import { useShareText } from '../../lib/hooks/useShareText';
import { TextLink } from '../ui/TextLink';

interface ShareRecordButtonProps {
  /** The month or the job's title, for the accessible name. */
  subject: string;
  getText: () => string;
}

export function ShareRecordButton({ subject, getText }: ShareRecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const { displayName: name } = useMe();
  const shareText = useShareText();

  function shareRecord(): void {
    const paragraphs = [t('workRecord.share.heading', { name }), getText(), t('workRecord.note')];
    shareText(paragraphs.join('\n\n'));
  }

  return (
    <TextLink
      icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
      label={t('workRecord.share.button')}
      aria-label={t('workRecord.share.buttonLabel', { subject })}
      onPress={shareRecord}
    />
  );
}
