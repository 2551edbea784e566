import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplicants } from '../../lib/hooks/useApplicants';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { EqualColumns } from '../ui/EqualColumns';
import { DecisionDialog } from './DecisionDialog';

interface ApplicantActionBarProps {
  jobId: string;
  workerId: string;
}

/** Message and Hire, for a profile that was opened from a job's applicants. */
export function ApplicantActionBar({
  jobId,
  workerId,
}: ApplicantActionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const applicant = useApplicants(jobId).data?.find(({ worker }) => worker.id === workerId);
  if (!applicant?.allowedActions.includes('message')) return null;

  const canHire = applicant.allowedActions.includes('hire');

  return (
    <ActionBar note={canHire && isOffline ? t('common.offlineAction') : undefined}>
      <EqualColumns minColumnWidth={136}>
        <Button
          label={t('applicants.messageAction')}
          icon="chatbubble-outline"
          variant={canHire ? 'outline' : 'primary'}
          onPress={() => navigation.navigate('Chat', { conversationId: applicant.conversationId })}
        />
        {canHire && (
          <Button
            label={t('applicants.hire.action')}
            isDisabled={isOffline}
            onPress={() => setIsDialogVisible(true)}
          />
        )}
      </EqualColumns>
      {isDialogVisible && (
        <DecisionDialog
          decision={{ action: 'hire', applicant }}
          onClose={() => setIsDialogVisible(false)}
          onDecided={() => navigation.goBack()}
        />
      )}
    </ActionBar>
  );
}
