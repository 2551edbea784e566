import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { JobSummary } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { useToday } from '../../lib/hooks/useToday';
import { AppText } from '../ui/AppText';

/** A job's title above its day, start time and pay. It fills the free width of a row. */
export function JobTitleBlock({ job }: { job: JobSummary }): ReactElement {
  const { getTitle, formatRelativeSchedule, formatPay } = useJobText();
  const today = useToday(job.timeZone);

  return (
    <View style={styles.block}>
      <AppText variant="heading" numberOfLines={2}>
        {getTitle(job)}
      </AppText>
      <View style={styles.terms}>
        <AppText variant="small" color="textMuted">
          {formatRelativeSchedule(job, today)}
        </AppText>
        <AppText variant="label" color="primary">
          {formatPay(job)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, gap: spacing.xxs },
  terms: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
