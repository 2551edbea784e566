import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useOpenUrl } from '../../lib/hooks/useOpenUrl';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';
import { IconButton } from '../ui/IconButton';
import type { ApplicantCardProps } from './WaitingApplicantCard';

export function ApplicantMenu({ applicant, onDecide }: ApplicantCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDisplayName = useDisplayName();
  const openUrl = useOpenUrl();
  const isOffline = useIsOffline();
  const [isVisible, setIsVisible] = useState(false);
  const { worker, workerPhone, allowedActions, jobId } = applicant;
  const name = getDisplayName(worker);
  const offlineState = {
    isDisabled: isOffline,
    description: isOffline ? t('common.offlineAction') : undefined,
  };

  const actions: MenuAction[] = [
    {
      label: t('applicants.viewProfile'),
      icon: 'person-outline',
      isDisabled: worker.isDeleted,
      onPress: () => navigation.navigate('UserProfile', { userId: worker.id, jobId }),
    },
  ];
  if (workerPhone !== undefined) {
    actions.push({
      label: t('applicants.call'),
      description: applicant.workerPhoneLabel,
      icon: 'call-outline',
      onPress: () => openUrl(`tel:${workerPhone}`),
    });
  }
  if (allowedActions.includes('rate')) {
    actions.push({
      label: t('myJobs.actions.rate'),
      icon: 'star-outline',
      onPress: () => navigation.navigate('Rate', { jobId, rateeId: worker.id }),
    });
  }
  if (allowedActions.includes('hire')) {
    actions.push({
      ...offlineState,
      label: t('applicants.hire.action'),
      icon: 'person-add-outline',
      onPress: () => onDecide({ action: 'hire', applicant }),
    });
  }
  if (allowedActions.includes('undo_hire')) {
    actions.push({
      ...offlineState,
      label: t('applicants.undo_hire.action'),
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => onDecide({ action: 'undo_hire', applicant }),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('applicants.moreOptions', { name })}
        onPress={() => setIsVisible(true)}
      />
      <ActionMenu
        isVisible={isVisible}
        title={name}
        actions={actions}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
