import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { JobSummary } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { useToday } from '../../lib/hooks/useToday';
import { AppText } from '../ui/AppText';

/** A job's day, start time and pay. */
export function JobTerms({ job }: { job: JobSummary }): ReactElement {
  const { formatRelativeSchedule, formatPay } = useJobText();
  const today = useToday(job.timeZone);

  return (
    <View style={styles.terms}>
      <AppText variant="small" color="textMuted">
        {formatRelativeSchedule(job, today)}
      </AppText>
      <AppText variant="label" color="primary">
        {formatPay(job)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
