import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { useFormat } from '../../lib/hooks/useFormat';
import { useJobText } from '../../lib/hooks/useJobText';
import { getWorkerTotalCents } from '../../lib/utils/money';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function PayCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const jobText = useJobText();
  const { formatMoney } = useFormat();
  const isHourly = job.payType === 'hourly';
  const duration = jobText.formatDuration(job);
  const amount = formatMoney(getWorkerTotalCents(job), job.currency);

  return (
    <Card variant="tinted" style={styles.card}>
      <View accessible style={styles.rate}>
        <AppText variant="display" color="primary">
          {jobText.formatPayAmount(job)}
        </AppText>
        <AppText variant="label" color="primary">
          {isHourly ? t('format.perHour') : t('format.perPerson')}
        </AppText>
      </View>
      <AppText variant="label">
        {isHourly
          ? t('jobDetail.hourlyTotal', { amount, duration })
          : t('jobDetail.fixedTotal', { duration })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    rowGap: spacing.xxs,
  },
  rate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
    maxWidth: '100%',
  },
});
