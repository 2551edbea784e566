import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ScalePressable } from '../ui/ScalePressable';
import { Tag } from '../ui/Tag';
import { ApplicantsLink } from './ApplicantsLink';
import { EndedJobButtons } from './EndedJobButtons';
import { HiringProgress } from './HiringProgress';
import { JobHeading } from './JobHeading';

/** Memoized, so that a change to one job renders only that card. */
export const EmployerJobCard = memo(function EmployerJobCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasEnded = job.status === 'done' || job.status === 'cancelled';

  return (
    <Card>
      <ScalePressable
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        style={styles.summary}
      >
        <JobHeading job={job} />
        {!hasEnded && <HiringProgress job={job} />}
        {job.cancelReason === 'expired' && (
          <Tag tone="warning" icon="time-outline" label={t('myJobs.expired')} />
        )}
        {job.cancelReason === 'removed' && (
          <Tag tone="danger" icon="alert-circle" label={t('myJobs.removed')} />
        )}
      </ScalePressable>
      <Divider />
      <ApplicantsLink job={job} />
      {hasEnded && <EndedJobButtons job={job} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
