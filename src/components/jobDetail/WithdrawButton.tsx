import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import type { Application, UserSummary } from '../../lib/api/models';
import { useWithdrawApplication } from '../../lib/hooks/useApplications';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface WithdrawButtonProps {
  application: Application;
  employer: UserSummary;
  style?: ViewStyle;
}

export function WithdrawButton({
  application,
  employer,
  style,
}: WithdrawButtonProps): ReactElement {
  const { t } = useTranslation();
  const name = useDisplayName()(employer);
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const withdrawal = useWithdrawApplication();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const status = application.status === 'hired' ? 'hired' : 'applied';

  function closeDialog(): void {
    setIsDialogVisible(false);
    withdrawal.reset();
  }

  return (
    <>
      <Button
        label={t('jobDetail.withdraw.action')}
        variant="outline"
        isCompact
        isDisabled={isOffline}
        onPress={() => setIsDialogVisible(true)}
        style={style}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t(`jobDetail.withdraw.${status}Title`)}
        message={t(`jobDetail.withdraw.${status}Message`, { name })}
        confirmLabel={t('jobDetail.withdraw.confirm')}
        cancelLabel={t(`jobDetail.withdraw.${status}Cancel`)}
        isLoading={withdrawal.isPending}
        error={withdrawal.error ? getErrorMessage(withdrawal.error) : undefined}
        onConfirm={() => withdrawal.mutate(application.id, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}
