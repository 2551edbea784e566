import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { JobHeading } from '../jobs/JobHeading';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';

interface OpenJobCardProps {
  job: Job;
  action: ReactNode;
}

export function OpenJobCard({ job, action }: OpenJobCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card variant="outlined" style={styles.card}>
      <JobHeading job={job} />
      <Divider />
      <View style={styles.footer}>
        <Icon name="people-outline" size={16} color="textMuted" />
        <AppText variant="small" color="textMuted" style={styles.spotsLeft}>
          {t('jobDetail.spotsLeft', { count: job.workersNeeded - job.hiredCount })}
        </AppText>
        {action}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.compactControl,
  },
  spotsLeft: { flex: 1 },
});
