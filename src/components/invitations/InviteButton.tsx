import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useInviteWorker } from '../../lib/hooks/useInvitationCandidates';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { showErrorToast } from '../../lib/toast';
import { Button } from '../ui/Button';

interface InviteButtonProps {
  jobId: string;
  workerId: string;
  'aria-label': string;
  onInvited: () => void;
}

/** Sends one invitation in one tap. */
export function InviteButton({
  jobId,
  workerId,
  'aria-label': accessibleName,
  onInvited,
}: InviteButtonProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const inviteWorker = useInviteWorker(jobId, workerId);

  function handlePress(): void {
    inviteWorker.mutate(undefined, {
      onSuccess: onInvited,
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  return (
    <Button
      label={t('invitations.invite')}
      aria-label={accessibleName}
      variant="tinted"
      isCompact
      isLoading={inviteWorker.isPending}
      isDisabled={isOffline}
      onPress={handlePress}
    />
  );
}
