import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { JobHeading } from '../myJobs/JobHeading';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconText } from '../ui/IconText';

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
        <IconText
          icon="people-outline"
          text={t('jobDetail.spotsLeft', { count: job.workersNeeded - job.hiredCount })}
        />
        {action}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.compactControl,
  },
});
