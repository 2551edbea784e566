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
  const deleteAccount = useDeleteAccount();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleConfirm(): void {
    // Signing out unmounts this row, so a callback passed to `mutate` would never run.
    deleteAccount.mutateAsync().then(
      () => showSuccessToast(t('settings.deleteAccount.done')),
      () => undefined, // The dialog shows `deleteAccount.error`.
    );
  }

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
        onConfirm={handleConfirm}
        onCancel={handleCancel}
      />
    </>
  );
}
