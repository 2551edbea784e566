import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '../../lib/hooks/useAccount';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { showSuccessToast } from '../../lib/toast';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { LinkRow } from '../ui/LinkRow';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount(() => showSuccessToast(t('settings.deleteAccount.done')));
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleCancel(): void {
    setIsDialogVisible(false);
    deleteAccount.reset();
  }

  return (
    <>
      <LinkRow
        isDestructive
        isDisabled={isOffline}
        icon="trash-outline"
        label={t('settings.deleteAccount.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t('settings.deleteAccount.title')}
        message={t('settings.deleteAccount.message')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error ? getErrorMessage(deleteAccount.error) : undefined}
        onConfirm={() => deleteAccount.mutate()}
        onCancel={handleCancel}
      />
    </>
  );
}
