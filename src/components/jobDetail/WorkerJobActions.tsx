import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { useApplyToJob, useConfirmAttendance } from '../../lib/hooks/useApplications';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { getWorkerAction } from '../../lib/utils/workerStatus';
import { ActionBar } from '../ui/ActionBar';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CompletedAction } from './CompletedAction';

/** The action bar of Job detail for everyone but the job's employer. */
export function WorkerJobActions({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const applyMutation = useApplyToJob();
  const confirmMutation = useConfirmAttendance();
  const { application } = job;
  const action = getWorkerAction(job);
  const mutation = action === 'confirm' ? confirmMutation : applyMutation;
  const needsServer = action === 'apply' || action === 'confirm';
  const offlineNote = action === 'apply' ? t('jobDetail.applyOffline') : t('common.offlineAction');

  function renderMainAction(): ReactElement {
    const requestProps = { isLoading: mutation.isPending, isDisabled: isOffline };
    switch (action) {
      case 'apply':
        return (
          <Button
            {...requestProps}
            label={application ? t('jobDetail.applyAgain') : t('jobDetail.apply')}
            onPress={() => mutation.mutate(job.id)}
          />
        );
      case 'confirm':
        return (
          <Button
            {...requestProps}
            label={t('jobDetail.confirm')}
            onPress={() => application && mutation.mutate(application.id)}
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
      {needsServer && !isOffline && mutation.error && (
        <Banner tone="danger" message={getErrorMessage(mutation.error)} />
      )}
      <View style={styles.buttons}>
        <View style={styles.button}>{renderMainAction()}</View>
        {application?.allowedActions.includes('message') && (
          <Button
            label={t('jobDetail.message')}
            icon="chatbubble-outline"
            variant="outline"
            onPress={() =>
              navigation.navigate('Chat', { conversationId: application.conversationId })
            }
            style={styles.button}
          />
        )}
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
