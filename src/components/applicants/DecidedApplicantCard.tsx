import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { WorkerHeading } from '../workers/WorkerHeading';
import { ApplicantMenu } from './ApplicantMenu';
import { ApplicantStatusTag } from './ApplicantStatusTag';
import type { ApplicantCardProps } from './WaitingApplicantCard';

/** An applicant who is hired, or who can no longer be hired. */
export const DecidedApplicantCard = memo(function DecidedApplicantCard({
  applicant,
  hasJobStarted,
  onDecide,
}: ApplicantCardProps & { hasJobStarted: boolean }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const navigation = useNavigation();
  const getDisplayName = useDisplayName();
  const { worker, allowedActions, conversationId, jobId } = applicant;

  const statusTag = <ApplicantStatusTag applicant={applicant} hasJobStarted={hasJobStarted} />;
  const buttons = (
    <>
      {allowedActions.includes('message') && (
        <IconButton
          icon="chatbubble"
          variant="tinted"
          label={t('applicants.message', { name: getDisplayName(worker) })}
          onPress={() => navigation.navigate('Chat', { conversationId })}
        />
      )}
      {/* The key stops a recycled list cell from keeping another applicant's menu open. */}
      <ApplicantMenu key={applicant.id} applicant={applicant} onDecide={onDecide} />
    </>
  );

  if (isNarrow) {
    return (
      <Card>
        <WorkerHeading worker={worker} jobId={jobId} />
        <View style={styles.row}>
          <View style={styles.status}>{statusTag}</View>
          {buttons}
        </View>
      </Card>
    );
  }

  return (
    <Card>
      <WorkerHeading worker={worker} jobId={jobId} subtitle={statusTag} actions={buttons} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1 },
});
