import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, typography } from '../../constants/theme';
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
      <AppText variant="display" color="primary">
        {jobText.formatPayAmount(job)}
        <AppText variant="label" color="primary" style={styles.unit}>
          {` ${isHourly ? t('format.perHour') : t('format.perPerson')}`}
        </AppText>
      </AppText>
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
  // On Android a nested text's line height replaces that of its whole line.
  unit: { lineHeight: typography.display.lineHeight, letterSpacing: 0 },
});
