import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamilies, spacing, typography } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { useFormat } from '../../lib/hooks/useFormat';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { useJobText } from '../../lib/hooks/useJobText';
import { useLocationLabel } from '../../lib/hooks/useSearchLabels';
import { getWorkerStatus } from '../../lib/utils/workerStatus';
import { CategoryIcon } from '../categories/CategoryIcon';
import { RatingSummary } from '../profile/RatingSummary';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { IconText } from '../ui/IconText';
import { WorkerStatusTag } from './WorkerStatusTag';

interface JobOverviewProps {
  job: Job;
  /** Shows the date in place of the duration, for a job that is not under a date header. */
  isDateShown?: boolean;
  maxTitleLineCount?: number;
}

// A longer amount moves below the title, which would otherwise be too narrow to read.
const MAX_INLINE_PAY_LENGTH = 6;

/** The rows of a job card. Its parent supplies the surface and the gap between the rows. */
export function JobOverview({
  job,
  isDateShown = false,
  maxTitleLineCount = 3,
}: JobOverviewProps): ReactElement {
  const jobText = useJobText();
  const { formatTime } = useFormat();
  const isNarrow = useIsNarrowLayout();
  const amount = jobText.formatPayAmount(job);
  const isPayInline = !isNarrow && amount.length <= MAX_INLINE_PAY_LENGTH;

  const pay = (
    <View style={isPayInline ? styles.inlinePay : styles.stackedPay}>
      <AppText variant="title" color="primary">
        {amount}
        <AppText variant="label" color="primary" style={styles.paySuffix}>
          {jobText.getPaySuffix(job)}
        </AppText>
      </AppText>
      <AppText variant="caption" color="textMuted">
        {jobText.formatPayTotal(job)}
      </AppText>
    </View>
  );

  return (
    <>
      <View style={styles.header}>
        <CategoryIcon category={job.category} />
        <View style={styles.titles}>
          <AppText variant="heading" numberOfLines={maxTitleLineCount}>
            {jobText.getTitle(job)}
          </AppText>
          <AppText variant="small" color="textMuted">
            {isDateShown
              ? jobText.formatSchedule(job)
              : `${formatTime(job.startTime)} · ${jobText.formatDuration(job)}`}
          </AppText>
          {!isPayInline && pay}
        </View>
        {isPayInline && pay}
      </View>
      <Divider />
      <OverviewFooter job={job} />
    </>
  );
}

function OverviewFooter({ job }: { job: Job }): ReactElement {
  const locationLabel = useLocationLabel(job);
  const status = getWorkerStatus(job);

  return (
    <View style={styles.footer}>
      <IconText icon="location-outline" text={locationLabel} />
      {status ? (
        <WorkerStatusTag status={status} />
      ) : (
        <RatingSummary ratingAvg={job.employer.ratingAvg} ratingCount={job.employer.ratingCount} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  inlinePay: { alignItems: 'flex-end', marginTop: -spacing.xxs, marginLeft: -spacing.xs },
  stackedPay: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // On Android a nested text's line height applies to its whole line.
  paySuffix: { fontFamily: fontFamilies.bold, lineHeight: typography.title.lineHeight },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
