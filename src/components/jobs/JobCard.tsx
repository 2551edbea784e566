import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { Card } from '../ui/Card';
import { ScalePressable } from '../ui/ScalePressable';
import { JobOverview } from './JobOverview';

interface JobCardProps {
  job: Job;
  isDateShown?: boolean;
  /** Buttons below the job. */
  actions?: ReactNode;
}

/** Opens Job detail. It is memoized, so that a change to one job renders only that card. */
export const JobCard = memo(function JobCard({
  job,
  isDateShown,
  actions,
}: JobCardProps): ReactElement {
  const navigation = useNavigation();
  const overview = <JobOverview job={job} isDateShown={isDateShown} />;

  function openJob(): void {
    navigation.navigate('JobDetail', { jobId: job.id });
  }

  if (!actions) return <Card onPress={openJob}>{overview}</Card>;

  // Screen readers cannot reach a button inside another button.
  return (
    <Card>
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
