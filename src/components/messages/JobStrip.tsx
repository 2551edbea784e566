import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { radii, spacing } from '../../constants/theme';
import type { Conversation } from '../../lib/api/models';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { useJobText } from '../../lib/hooks/useJobText';
import { CategoryIcon } from '../categories/CategoryIcon';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { JobStripTag } from './JobStripTag';

// In a shorter window the strip and the keyboard together leave no room for messages.
const MIN_WINDOW_HEIGHT_WITH_KEYBOARD = 760;

export function JobStrip({ conversation }: { conversation: Conversation }): ReactElement | null {
  const navigation = useNavigation();
  const jobText = useJobText();
  const isNarrow = useIsNarrowLayout();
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
      {!isNarrow && <CategoryIcon category={job.category} size={38} />}
      <View style={styles.fill}>
        <View style={styles.titleLine}>
          <AppText variant="label" numberOfLines={1} style={styles.fill}>
            {jobText.getTitle(job)}
          </AppText>
          <JobStripTag conversation={conversation} />
        </View>
        <AppText variant="caption" color="textMuted">
          {jobText.formatSummary(job)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  fill: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
