import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { JobSummary } from '../../lib/api/models';
import { CategoryIcon } from '../categories/CategoryIcon';
import { JobTitleBlock } from './JobTitleBlock';

export function JobHeading({ job }: { job: JobSummary }): ReactElement {
  return (
    <View style={styles.row}>
      <CategoryIcon category={job.category} />
      <JobTitleBlock job={job} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
