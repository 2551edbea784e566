import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useOutboxEntries } from '../../lib/hooks/useOutbox';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { LinkRow } from '../ui/LinkRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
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
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t('settings.signOut.title')}
        message={
          unsentCount > 0
            ? t('settings.signOut.unsent', { count: unsentCount })
            : t('settings.signOut.message')
        }
        confirmLabel={t('settings.signOut.action')}
        onConfirm={() => void signOut()}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
