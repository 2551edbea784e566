import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { ConfirmedCountTag } from '../jobs/ConfirmedCountTag';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

export function HiringProgress({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { hiredCount, workersNeeded } = job;

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          label={t('myJobs.hiringProgress')}
          progress={hiredCount / workersNeeded}
          color={hiredCount === workersNeeded ? 'success' : 'primary'}
        />
      </View>
      <AppText variant="label">{t('myJobs.hired', { hiredCount, count: workersNeeded })}</AppText>
      <ConfirmedCountTag job={job} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  // The counts wrap below the bar when it would be narrower than `flexBasis`.
  bar: { flexGrow: 1, flexBasis: 48 },
});
