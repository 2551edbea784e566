import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutboxEntries } from '../../lib/hooks/useOutbox';
import { LinkRow } from '../ui/LinkRow';
import { SignOutDialog } from './SignOutDialog';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const unsentCount = useOutboxEntries().length;
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <LinkRow
        isDestructive
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <SignOutDialog
        isVisible={isDialogVisible}
        message={
          unsentCount > 0
            ? t('settings.signOut.unsent', { count: unsentCount })
            : t('settings.signOut.message')
        }
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
