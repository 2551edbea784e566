import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { Conversation } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { CategoryIcon } from '../categories/CategoryIcon';
import { WorkerStatusTag } from '../jobs/WorkerStatusTag';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export const JobStrip = memo(function JobStrip({
  job,
  displayStatus,
}: Pick<Conversation, 'job' | 'displayStatus'>): ReactElement {
  const navigation = useNavigation();
  const jobText = useJobText();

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
        <WorkerStatusTag status={displayStatus} />
      </View>
    </Card>
  );
});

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
