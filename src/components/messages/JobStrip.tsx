import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { radii, spacing } from '../../constants/theme';
import type { Conversation } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { CategoryIcon } from '../categories/CategoryIcon';
import { WorkerStatusTag } from '../jobs/WorkerStatusTag';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';

// In a shorter window the strip and the keyboard together leave no room for messages.
const MIN_WINDOW_HEIGHT_WITH_KEYBOARD = 760;

export function JobStrip({ conversation }: { conversation: Conversation }): ReactElement | null {
  const navigation = useNavigation();
  const jobText = useJobText();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { job } = conversation;
  if (isKeyboardVisible && height / fontScale < MIN_WINDOW_HEIGHT_WITH_KEYBOARD) return null;

  return (
    <Card
      variant="muted"
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      style={styles.strip}
    >
      <CategoryIcon category={job.category} size={38} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={1}>
            {jobText.getTitle(job)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {jobText.formatSummary(job)}
          </AppText>
        </View>
        <StatusTag conversation={conversation} />
      </View>
    </Card>
  );
}

function StatusTag({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { displayStatus: status, otherUser, workerId } = conversation;
  const isViewerEmployer = otherUser.id === workerId;

  // WorkerStatusTag addresses these two statuses to the worker.
  if (isViewerEmployer && status === 'hired') {
    return <Tag label={t('messages.workerHired')} tone="success" icon="checkmark-circle" />;
  }
  if (isViewerEmployer && status === 'declined') {
    return <Tag label={t('applicants.statuses.declined')} tone="neutral" />;
  }
  return <WorkerStatusTag status={status} />;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // The tag wraps onto its own line when the text would be narrower than `flexBasis`.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
