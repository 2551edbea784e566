import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendDecision, type ApplicantDecision } from '../../lib/hooks/useApplicants';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DecisionDialogProps {
  decision: ApplicantDecision;
  onClose: () => void;
  /** Called after `onClose` if the decision was saved. */
  onDecided?: () => void;
}

/** Names the consequence of a hire, a decline or an undone hire, and sends it after confirmation. */
export function DecisionDialog({
  decision,
  onClose,
  onDecided,
}: DecisionDialogProps): ReactElement {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  const getErrorMessage = useErrorMessage();
  const sendDecision = useSendDecision();
  const { action, applicant } = decision;
  const isConflictingHire = action === 'hire' && applicant.hasScheduleConflict;

  function handleSuccess(): void {
    onClose();
    onDecided?.();
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive={action !== 'hire'}
      title={t(`applicants.${action}.title`, { name: getDisplayName(applicant.worker) })}
      message={
        isConflictingHire ? t('applicants.hire.conflictMessage') : t(`applicants.${action}.message`)
      }
      confirmLabel={t(`applicants.${action}.action`)}
      cancelLabel={t(`applicants.${action}.dismiss`)}
      isLoading={sendDecision.isPending}
      error={sendDecision.error ? getErrorMessage(sendDecision.error) : undefined}
      onConfirm={() => sendDecision.mutate(decision, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
