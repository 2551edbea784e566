import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { useMe } from '../../lib/hooks/useAccount';
import { useAnnouncement } from '../../lib/hooks/useAnnouncement';
import { useApplyToJob, useConfirmAttendance } from '../../lib/hooks/useApplications';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { getWorkerAction } from '../../lib/utils/workerStatus';
import { ErrorBanner } from '../query/ErrorBanner';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { CompletedAction } from './CompletedAction';
import { MessageButton } from './MessageButton';

/** The action bar of Job detail for everyone but the job's employer. */
export function WorkerJobActions({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeRole } = useMe();
  const isOffline = useIsOffline();
  const applyMutation = useApplyToJob();
  const confirmMutation = useConfirmAttendance();
  const { application } = job;
  const action = getWorkerAction(job);
  const needsServer = action === 'apply' || action === 'confirm';
  const { error } = action === 'confirm' ? confirmMutation : applyMutation;
  const offlineNote = action === 'apply' ? t('jobDetail.applyOffline') : t('common.offlineAction');
  useAnnouncement(applyMutation.isSuccess ? t('jobs.status.applied') : undefined);
  useAnnouncement(confirmMutation.isSuccess ? t('jobDetail.confirmed') : undefined);

  function renderMainAction(): ReactElement {
    switch (action) {
      case 'apply':
        return (
          <Button
            label={application ? t('jobDetail.applyAgain') : t('jobDetail.apply')}
            isLoading={applyMutation.isPending}
            isDisabled={isOffline}
            onPress={() => applyMutation.mutate(job.id)}
          />
        );
      case 'confirm':
        return (
          <Button
            label={t('jobDetail.confirm')}
            isLoading={confirmMutation.isPending}
            isDisabled={isOffline}
            onPress={() => application && confirmMutation.mutate(application.id)}
          />
        );
      case 'applied':
        return <CompletedAction tone="primary" label={t('jobDetail.applied')} />;
      case 'confirmed':
        return <CompletedAction tone="success" label={t('jobDetail.confirmed')} />;
      case 'hired':
        return <CompletedAction tone="success" label={t('jobs.status.hired')} />;
      case 'rate':
        return (
          <Button
            label={t('jobDetail.rate')}
            icon="star"
            onPress={() => navigation.navigate('Rate', { jobId: job.id })}
          />
        );
      case 'browse':
        // A notification or link opens a job in either role, but only workers have the Jobs tab.
        if (activeRole === 'employer') {
          return <Button label={t('common.goBack')} onPress={() => navigation.goBack()} />;
        }
        return (
          <Button
            label={t('jobDetail.browse')}
            onPress={() => navigation.navigate('Home', { screen: 'Jobs' }, { pop: true })}
          />
        );
    }
  }

  return (
    <ActionBar note={needsServer && isOffline ? offlineNote : undefined}>
      {needsServer && !isOffline && <ErrorBanner error={error} />}
      <View style={styles.buttons}>
        <View style={styles.mainAction}>{renderMainAction()}</View>
        {application?.allowedActions.includes('message') && (
          <MessageButton conversationId={application.conversationId} />
        )}
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
});
