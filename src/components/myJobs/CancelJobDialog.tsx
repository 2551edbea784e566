import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../lib/api/models';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useCancelJob } from '../../lib/hooks/useJobMutations';
import { showSuccessToast } from '../../lib/toast';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface CancelJobDialogProps {
  job: Job;
  onClose: () => void;
}

export function CancelJobDialog({ job, onClose }: CancelJobDialogProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const cancelJob = useCancelJob(job.id);

  function handleSuccess(): void {
    showSuccessToast(t('myJobs.cancel.success'));
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('myJobs.cancel.title')}
      message={
        job.hiredCount > 0
          ? t('myJobs.cancel.hiredMessage', { count: job.hiredCount })
          : t('myJobs.cancel.message')
      }
      confirmLabel={t('myJobs.actions.cancel')}
      cancelLabel={t('myJobs.cancel.dismiss')}
      isLoading={cancelJob.isPending}
      error={cancelJob.error ? getErrorMessage(cancelJob.error) : undefined}
      onConfirm={() => cancelJob.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
