import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../lib/api/models';
import { useUnblockUser } from '../../lib/hooks/useBlocks';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { showErrorToast, showSuccessToast } from '../../lib/toast';
import { Button } from '../ui/Button';

interface UnblockButtonProps {
  user: Pick<UserSummary, 'id' | 'displayName'>;
  isCompact?: boolean;
}

export function UnblockButton({ user, isCompact }: UnblockButtonProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const unblockUser = useUnblockUser(user.id);

  function handlePress(): void {
    unblockUser.mutate(undefined, {
      onSuccess: () => showSuccessToast(t('safety.unblock.done', { name: user.displayName })),
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  return (
    <Button
      variant="tinted"
      label={t('safety.unblock.action')}
      aria-label={t('safety.unblock.label', { name: user.displayName })}
      isCompact={isCompact}
      isDisabled={isOffline}
      isLoading={unblockUser.isPending}
      onPress={handlePress}
    />
  );
}
