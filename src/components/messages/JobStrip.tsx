import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { radii, sizes, spacing } from '../../constants/theme';
import type { Conversation, Role } from '../../lib/api/models';
import { useFormat } from '../../lib/hooks/useFormat';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { useJobText } from '../../lib/hooks/useJobText';
import { CategoryIcon } from '../categories/CategoryIcon';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ScalePressable } from '../ui/ScalePressable';
import { HireButton } from './HireButton';
import { JobStripTag } from './JobStripTag';

// In a shorter window the strip and the keyboard together leave no room for messages.
const MIN_WINDOW_HEIGHT_WITH_KEYBOARD = 760;

interface JobStripProps {
  conversation: Conversation;
  viewerRole: Role;
}

export function JobStrip({ conversation, viewerRole }: JobStripProps): ReactElement | null {
  const navigation = useNavigation();
  const jobText = useJobText();
  const { formatDate } = useFormat();
  const isNarrow = useIsNarrowLayout();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible && height / fontScale < MIN_WINDOW_HEIGHT_WITH_KEYBOARD) return null;

  const { job, displayStatus, isReadOnly } = conversation;
  const hasHireButton = viewerRole === 'employer' && displayStatus === 'applied' && !isReadOnly;

  return (
    <Card variant="muted" style={styles.strip}>
      <ScalePressable
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        style={styles.job}
      >
        {!isNarrow && <CategoryIcon category={job.category} size={38} />}
        <View style={styles.fill}>
          <View style={styles.titleLine}>
            <AppText variant="label" numberOfLines={1} style={styles.fill}>
              {jobText.getTitle(job)}
            </AppText>
            {!hasHireButton && <JobStripTag status={displayStatus} viewerRole={viewerRole} />}
          </View>
          <AppText variant="caption" color="textMuted">
            {hasHireButton ? formatDate(job.date, 'weekdayMonthDay') : jobText.formatSummary(job)}
          </AppText>
        </View>
      </ScalePressable>
      {hasHireButton && <HireButton conversation={conversation} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  job: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.compactControl,
  },
  fill: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
