import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radii, sizes } from '../../constants/theme';
import type { Job, JobPin } from '../../lib/api/models';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { usePinJobs } from '../../lib/hooks/useJobs';
import { flattenPages } from '../../lib/utils/pagination';
import { JobCard } from '../jobs/JobCard';
import { JobOverview } from '../jobs/JobOverview';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonList } from '../ui/SkeletonList';

/** The jobs at one rounded point: one job with its button, or a card for each of several. */
export function PinJobs({ pin }: { pin: JobPin }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const query = usePinJobs(pin);
  const jobs = flattenPages(query.data);
  const [firstJob] = jobs;

  if (query.isPending) return <PinJobSkeleton />;
  if (!query.data) {
    const action = { label: t('common.retry'), onPress: () => void query.refetch() };
    return <Banner tone="danger" message={getErrorMessage(query.error)} action={action} />;
  }
  if (!firstJob) return <Banner tone="neutral" message={t('map.noLongerOpen')} />;
  if (jobs.length === 1) return <SingleJob job={firstJob} />;

  return (
    <>
      <SectionHeader
        title={t('map.jobsHere', { count: query.hasNextPage ? pin.jobCount : jobs.length })}
      />
      {jobs.map((job) => (
        <JobCard key={job.id} job={job} isDateShown variant="outlined" />
      ))}
      {query.hasNextPage && (
        <Button
          label={t('map.showMore')}
          variant="tinted"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

function SingleJob({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      {/* With large text, a longer title would push the button behind the tab bar. */}
      <JobOverview job={job} isDateShown maxTitleLineCount={2} />
      <Button
        label={t('map.viewJob')}
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      />
    </>
  );
}

function PinJobSkeleton(): ReactElement {
  return (
    <>
      <SkeletonList variant="row" count={1} />
      <Skeleton width="45%" height={20} />
      <Skeleton height={sizes.control} radius={radii.control} />
    </>
  );
}
