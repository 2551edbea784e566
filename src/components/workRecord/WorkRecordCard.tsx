import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { WorkRecordEntry } from '../../lib/api/models';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { useFormat } from '../../lib/hooks/useFormat';
import { useJobText } from '../../lib/hooks/useJobText';
import { useWorkRecordText } from '../../lib/hooks/useWorkRecordText';
import { CategoryIcon } from '../categories/CategoryIcon';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ShareRecordButton } from './ShareRecordButton';

export const WorkRecordCard = memo(function WorkRecordCard({
  entry,
}: {
  entry: WorkRecordEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const jobText = useJobText();
  const getDisplayName = useDisplayName();
  const { describeEntry } = useWorkRecordText();

  const { job, employer, placeLabel, agreedPayCents, wasEndedEarly } = entry;
  const title = jobText.getTitle(job);

  return (
    <Card>
      <View accessible style={styles.header}>
        <CategoryIcon category={job.category} />
        <View style={styles.details}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small">
            {`${formatDate(job.date, 'weekdayMonthDay')} · ${jobText.formatDuration(job)}`}
          </AppText>
          <AppText variant="small" color="textMuted" numberOfLines={2}>
            {`${getDisplayName(employer)} · ${placeLabel}`}
          </AppText>
        </View>
      </View>
      {wasEndedEarly ? <Banner tone="neutral" message={t('workRecord.endedEarly')} /> : <Divider />}
      <View style={styles.footer}>
        <View accessible style={styles.pay}>
          <AppText variant="heading" color={wasEndedEarly ? 'textMuted' : 'primary'}>
            {formatMoney(agreedPayCents, job.currency)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {job.payType === 'hourly'
              ? t('workRecord.agreedAtRate', { rate: jobText.formatPay(job) })
              : t('workRecord.agreed')}
          </AppText>
        </View>
        <ShareRecordButton subject={title} getText={() => describeEntry(entry)} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: spacing.xxs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pay: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
