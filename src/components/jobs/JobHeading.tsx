import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { JobSummary } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { CategoryIcon } from '../categories/CategoryIcon';
import { AppText } from '../ui/AppText';

/** A job's category icon and title, above its day, start time and pay. */
export function JobHeading({ job }: { job: JobSummary }): ReactElement {
  const { getTitle, formatSummary } = useJobText();

  return (
    <View style={styles.row}>
      <CategoryIcon category={job.category} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {getTitle(job)}
        </AppText>
        <AppText variant="small" color="textMuted">
          {formatSummary(job)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
