import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fontFamilies, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { Job } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { getWorkerStatus } from '../../lib/utils/workerStatus';
import { CategoryIcon } from '../categories/CategoryIcon';
import { WorkerStatusTag } from '../jobs/WorkerStatusTag';
import { AppText } from '../ui/AppText';
import { ScalePressable } from '../ui/ScalePressable';

interface PinJobRowProps {
  job: Job;
  onPress: () => void;
}

/** One of the jobs that share a pin. */
export function PinJobRow({ job, onPress }: PinJobRowProps): ReactElement {
  const styles = useStyles();
  const jobText = useJobText();
  const status = getWorkerStatus(job);

  return (
    <ScalePressable onPress={onPress} style={styles.row}>
      <CategoryIcon category={job.category} size={40} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {jobText.getTitle(job)}
          </AppText>
          <AppText variant="heading" color="primary" style={styles.pay}>
            {jobText.formatPay(job)}
          </AppText>
        </View>
        <View style={styles.scheduleLine}>
          <AppText variant="small" color="textMuted">
            {jobText.formatSchedule(job)}
          </AppText>
          {status && <WorkerStatusTag status={status} />}
        </View>
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  // The pay wraps onto its own line when the title would be narrower than `flexBasis`.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
  pay: { fontFamily: fontFamilies.extraBold },
  scheduleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
