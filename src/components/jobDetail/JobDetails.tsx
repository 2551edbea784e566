import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { formatAddress } from '../../lib/utils/jobLocation';
import { CategoryTag } from '../categories/CategoryTag';
import { ConfirmedCountTag } from '../jobs/ConfirmedCountTag';
import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';
import { DetailRow } from './DetailRow';
import { EmployerCard } from './EmployerCard';
import { JobLocationMap } from './JobLocationMap';
import { PayCard } from './PayCard';
import { WithdrawButton } from './WithdrawButton';
import { WorkerStatusCard } from './WorkerStatusCard';

interface JobDetailsProps {
  job: Job;
  isOwnJob: boolean;
}

// A longer title is set smaller, so that the pay and the date stay on the first screen.
const MAX_DISPLAY_TITLE_LENGTH = 40;

export function JobDetails({ job, isOwnJob }: JobDetailsProps): ReactElement {
  const { t } = useTranslation();
  const jobText = useJobText();
  const { application } = job;
  const title = jobText.getTitle(job);
  const description = jobText.getDescription(job);
  const isActive = job.status === 'open' || job.status === 'filled';
  const isHired = application?.displayStatus === 'hired';

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.tags}>
          <CategoryTag category={job.category} />
          {isOwnJob && (
            <Tag
              tone={isActive ? 'success' : 'neutral'}
              label={
                job.cancelReason === 'expired'
                  ? t('jobs.status.expired')
                  : t(`jobDetail.ownStatus.${job.status}`)
              }
            />
          )}
          {isOwnJob && <ConfirmedCountTag job={job} />}
        </View>
        <AppText
          role="heading"
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
        >
          {title}
        </AppText>
      </View>
      {!isOwnJob && <WorkerStatusCard job={job} />}
      <PayCard job={job} />
      <DetailRow
        icon="calendar"
        title={jobText.formatDay(job)}
        detail={jobText.formatTimeRange(job)}
      />
      <DetailRow
        icon="people"
        title={t('jobDetail.workersNeeded', { count: job.workersNeeded })}
        detail={
          job.status === 'open'
            ? t('jobDetail.spotsLeft', { count: job.workersNeeded - job.hiredCount })
            : t('jobDetail.hiredCount', { count: job.hiredCount })
        }
      />
      {job.address !== undefined && !isHired && (
        <DetailRow icon="location" title={formatAddress(job)} detail={job.arrivalNotes} />
      )}
      {description !== '' && <AppText selectable>{description}</AppText>}
      {!isOwnJob && <EmployerCard employer={job.employer} />}
      <JobLocationMap job={job} />
      {isHired && application.allowedActions.includes('withdraw') && (
        <WithdrawButton application={application} employer={job.employer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
