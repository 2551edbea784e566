import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

export function HiringProgress({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { hiredCount, workersNeeded } = job;

  return (
    <View style={styles.row}>
      <ProgressBar
        label={t('myJobs.hiringProgress')}
        progress={hiredCount / workersNeeded}
        color={hiredCount === workersNeeded ? 'success' : 'primary'}
      />
      <AppText variant="label">{t('myJobs.hired', { hiredCount, count: workersNeeded })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
