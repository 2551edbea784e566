import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { useJobText } from '../../lib/hooks/useJobText';
import { getApproximatePoint, getExactPoint } from '../../lib/utils/jobLocation';
import { CategoryTag } from '../categories/CategoryTag';
import { ConfirmedCountTag } from '../jobs/ConfirmedCountTag';
import { MapPreview } from '../map/MapPreview';
import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';
import { EmployerCard } from './EmployerCard';
import { JobFacts } from './JobFacts';
import { PayCard } from './PayCard';
import { WithdrawButton } from './WithdrawButton';
import { WorkerStatusCard } from './WorkerStatusCard';

interface JobDetailsProps {
  job: Job;
  isOwnJob: boolean;
}

const MAX_SHORT_TITLE_LENGTH = 40;

/** Sets a title smaller where it would push the pay and the date off the first screen. */
function getTitleVariant(title: string, isNarrow: boolean): 'display' | 'title' | 'heading' {
  const isLong = title.length > MAX_SHORT_TITLE_LENGTH;
  if (isLong && isNarrow) return 'heading';
  return isLong || isNarrow ? 'title' : 'display';
}

export function JobDetails({ job, isOwnJob }: JobDetailsProps): ReactElement {
  const jobText = useJobText();
  const isNarrow = useIsNarrowLayout();
  const { application } = job;
  const title = jobText.getTitle(job);
  const description = jobText.getDescription(job);
  const exactPoint = getExactPoint(job);
  const isHired = application?.displayStatus === 'hired';

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.tags}>
          <CategoryTag category={job.category} />
          {isOwnJob && <JobStatusTag job={job} />}
          {isOwnJob && <ConfirmedCountTag job={job} />}
        </View>
        <AppText role="heading" variant={getTitleVariant(title, isNarrow)}>
          {title}
        </AppText>
      </View>
      {!isOwnJob && <WorkerStatusCard job={job} />}
      <PayCard job={job} />
      <JobFacts job={job} />
      {description !== '' && <AppText selectable>{description}</AppText>}
      {!isOwnJob && <EmployerCard employer={job.employer} />}
      <MapPreview
        coordinates={exactPoint ?? getApproximatePoint(job)}
        isExact={exactPoint !== null}
      />
      {isHired && application.allowedActions.includes('withdraw') && (
        <WithdrawButton application={application} employer={job.employer} />
      )}
    </>
  );
}

function JobStatusTag({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const status = job.cancelReason === 'expired' ? 'expired' : job.status;
  const isActive = status === 'open' || status === 'filled';
  return <Tag tone={isActive ? 'success' : 'neutral'} label={t(`jobs.status.${status}`)} />;
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
