import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { JobSummary } from '../../lib/api/models';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { useJobText } from '../../lib/hooks/useJobText';
import { CategoryIcon } from '../categories/CategoryIcon';
import { AppText } from '../ui/AppText';
import { JobTerms } from './JobTerms';

export function JobHeading({ job }: { job: JobSummary }): ReactElement {
  const { getTitle } = useJobText();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <CategoryIcon category={job.category} size={isNarrow ? 40 : 48} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {getTitle(job)}
          </AppText>
          {!isNarrow && <JobTerms job={job} />}
        </View>
      </View>
      {isNarrow && <JobTerms job={job} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
