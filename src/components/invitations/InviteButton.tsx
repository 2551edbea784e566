import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useInviteWorker } from '../../lib/hooks/useSentInvitations';
import { showErrorToast } from '../../lib/toast';
import { Button } from '../ui/Button';
import { Tag } from '../ui/Tag';

interface InviteButtonProps {
  jobId: string;
  workerId: string;
  isInvited: boolean;
  hasApplied: boolean;
  'aria-label': string;
  onInvited: () => void;
}

/** Sends one invitation in one tap. A tag replaces it once the worker is invited or has applied. */
export function InviteButton({
  jobId,
  workerId,
  isInvited,
  hasApplied,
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

  if (hasApplied) return <Tag label={t('applicants.statuses.applied')} />;
  if (isInvited) return <Tag tone="success" icon="checkmark" label={t('invitations.invited')} />;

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
