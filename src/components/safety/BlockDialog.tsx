import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../lib/api/models';
import { useBlockUser } from '../../lib/hooks/useBlocks';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { showSuccessToast } from '../../lib/toast';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface BlockDialogProps {
  user: Pick<UserSummary, 'id' | 'displayName'>;
  onBlocked?: () => void;
  onClose: () => void;
}

export function BlockDialog({ user, onBlocked, onClose }: BlockDialogProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const blockUser = useBlockUser(user.id);

  function handleSuccess(): void {
    showSuccessToast(t('safety.block.done', { name: user.displayName }));
    onClose();
    onBlocked?.();
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('safety.block.title', { name: user.displayName })}
      message={t('safety.block.message')}
      confirmLabel={t('safety.block.confirm')}
      isLoading={blockUser.isPending}
      error={blockUser.error ? getErrorMessage(blockUser.error) : undefined}
      onConfirm={() => blockUser.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
