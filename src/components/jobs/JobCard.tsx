import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from '../ui/Card';
import { ScalePressable } from '../ui/ScalePressable';
import { JobOverview, type JobOverviewProps } from './JobOverview';

interface JobCardProps extends JobOverviewProps {
  /** Buttons below the job. */
  actions?: ReactNode;
  variant?: 'raised' | 'outlined';
}

/** Opens Job detail. It is memoized, so that a change to one job renders only that card. */
export const JobCard = memo(function JobCard({
  job,
  isDateShown,
  actions,
  variant,
}: JobCardProps): ReactElement {
  const navigation = useNavigation();
  const overview = <JobOverview job={job} isDateShown={isDateShown} />;

  function openJob(): void {
    navigation.navigate('JobDetail', { jobId: job.id });
  }

  if (!actions)
    return (
      <Card variant={variant} onPress={openJob}>
        {overview}
      </Card>
    );

  // Screen readers cannot reach a button inside another button.
  return (
    <Card variant={variant}>
      <ScalePressable onPress={openJob} style={styles.overview}>
        {overview}
      </ScalePressable>
      {actions}
    </Card>
  );
});

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
});
