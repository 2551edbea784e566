import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../lib/api/models';
import { playSuccessHaptic } from '../../lib/haptics';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useMarkJobDone } from '../../lib/hooks/useJobMutations';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface MarkDoneDialogProps {
  job: Job;
  onClose: () => void;
}

/** Marks the job done after confirmation, and then opens Rate. */
export function MarkDoneDialog({ job, onClose }: MarkDoneDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const markJobDone = useMarkJobDone(job.id);

  function handleSuccess(doneJob: Job): void {
    playSuccessHaptic();
    onClose();
    if (doneJob.allowedActions.includes('rate')) navigation.navigate('Rate', { jobId: job.id });
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('myJobs.markDone.title')}
      message={t('myJobs.markDone.message', { count: job.hiredCount })}
      confirmLabel={t('myJobs.actions.mark_done')}
      cancelLabel={t('myJobs.markDone.dismiss')}
      isLoading={markJobDone.isPending}
      error={markJobDone.error ? getErrorMessage(markJobDone.error) : undefined}
      onConfirm={() => markJobDone.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
