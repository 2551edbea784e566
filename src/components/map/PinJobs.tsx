import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
// Gesture Handler's ScrollView takes precedence over the card's drag gesture while it scrolls.
import { ScrollView } from 'react-native-gesture-handler';

import { radii, sizes, spacing } from '../../constants/theme';
import type { Job, JobPin } from '../../lib/api/models';
import { useAnnouncement } from '../../lib/hooks/useAnnouncement';
import { usePinJobs } from '../../lib/hooks/useJobs';
import { useJobText } from '../../lib/hooks/useJobText';
import { useLocationLabel } from '../../lib/hooks/useSearchLabels';
import { JobOverview } from '../jobs/JobOverview';
import { ErrorBanner } from '../query/ErrorBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { LoadingView } from '../ui/LoadingView';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonList } from '../ui/SkeletonList';
import { useOverflowDivider } from '../ui/useOverflowDivider';
import { PinJobRow } from './PinJobRow';

/** The jobs at one rounded point: one job with its button, or a row for each of several. */
export function PinJobs({ pin }: { pin: JobPin }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTitle } = useJobText();
  const overflowDividerProps = useOverflowDivider();
  const query = usePinJobs(pin);
  const jobs = query.data;
  const firstJob = jobs?.[0];
  useAnnouncement(firstJob && getTitle(firstJob));

  function openJob(job: Job): void {
    navigation.navigate('JobDetail', { jobId: job.id });
  }

  if (query.isPending) return <PinJobSkeleton />;
  if (!jobs) return <ErrorBanner error={query.error} onRetry={query.refetch} />;
  if (!firstJob) return <Banner tone="neutral" message={t('map.noLongerOpen')} />;
  if (jobs.length === 1) {
    return (
      <>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.overview}>
          <JobOverview job={firstJob} isDateShown maxTitleLineCount={2} />
        </ScrollView>
        <Button label={t('map.viewJob')} onPress={() => openJob(firstJob)} style={styles.button} />
      </>
    );
  }

  return (
    <>
      <SharedPinHeader job={firstJob} jobCount={query.hasNextPage ? pin.jobCount : jobs.length} />
      <ScrollView
        {...overflowDividerProps}
        alwaysBounceVertical={false}
        persistentScrollbar
        style={[styles.rowScrollView, overflowDividerProps.style]}
        contentContainerStyle={styles.rows}
      >
        {jobs.map((job) => (
          <PinJobRow key={job.id} job={job} onPress={() => openJob(job)} />
        ))}
        {query.hasNextPage && (
          <Button
            label={t('common.showMore')}
            variant="tinted"
            isCompact
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </ScrollView>
    </>
  );
}

function SharedPinHeader({ job, jobCount }: { job: Job; jobCount: number }): ReactElement {
  const { t } = useTranslation();
  const locationLabel = useLocationLabel(job);
  return <SectionHeader title={t('map.jobCount', { count: jobCount })} detail={locationLabel} />;
}

function PinJobSkeleton(): ReactElement {
  return (
    <LoadingView style={styles.overview}>
      <SkeletonList variant="row" count={1} />
      <Skeleton width="45%" height={20} />
      <Skeleton height={sizes.control} radius={radii.control} />
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingTop: spacing.xs },
  button: { marginTop: spacing.md },
  // Extends to the edges of the card, so that the scroll bar does not cover the pay.
  rowScrollView: { marginTop: spacing.md, marginHorizontal: -spacing.lg },
  rows: { paddingHorizontal: spacing.lg },
});
