import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { WorkRecordMonth } from '../../lib/api/models';
import { useWorkRecordText } from '../../lib/hooks/useWorkRecordText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { ShareRecordButton } from './ShareRecordButton';

export const MonthSummary = memo(function MonthSummary({
  month,
}: {
  month: WorkRecordMonth;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMonthTitle, formatTotalPay, describeMonth } = useWorkRecordText();
  const title = formatMonthTitle(month);
  const counts = [
    { value: month.jobCount, label: t('workRecord.jobs', { count: month.jobCount }) },
    { value: month.totalHours, label: t('workRecord.hours', { count: month.totalHours }) },
  ];

  return (
    <View style={styles.summary}>
      <SectionHeader
        title={title}
        action={<ShareRecordButton subject={title} getText={() => describeMonth(month)} />}
      />
      <Card variant="tinted" style={styles.totals}>
        <View accessible style={styles.pay}>
          <AppText variant="display" color="primary">
            {formatTotalPay(month)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('workRecord.agreedPay')}
          </AppText>
        </View>
        <View style={styles.counts}>
          {counts.map(({ value, label }) => (
            <View key={label} accessible>
              <AppText variant="title">{value}</AppText>
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.sm },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  pay: { flexGrow: 1, flexShrink: 1 },
  counts: { flexDirection: 'row', gap: spacing.xxl },
});
