import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '../../constants/categories';
import { spacing } from '../../constants/theme';
import type { Category } from '../../lib/api/models';
import { useEmployerJobs } from '../../lib/hooks/useEmployerJobs';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { useJobText } from '../../lib/hooks/useJobText';
import { flattenPages } from '../../lib/utils/pagination';
import { CategoryChip } from '../categories/CategoryChip';
import { JobHeading } from '../jobs/JobHeading';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { SkeletonList } from '../ui/SkeletonList';
import { InviteButton } from './InviteButton';

interface OpenJobPickerProps {
  workerId: string;
  onInvited: () => void;
  onPostJob: (category: Category) => void;
}

/** Lists the employer's open jobs with an Invite button each, or the templates if there is none. */
export function OpenJobPicker({
  workerId,
  onInvited,
  onPostJob,
}: OpenJobPickerProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { getTitle } = useJobText();
  const getErrorMessage = useErrorMessage();
  const query = useEmployerJobs('open');
  const jobs = flattenPages(query.data).filter((job) => job.allowedActions.includes('invite'));

  if (query.isPending) return <SkeletonList variant="row" count={3} />;

  if (query.isLoadingError) {
    const retry = { label: t('common.retry'), onPress: () => void query.refetch() };
    return <Banner tone="danger" message={getErrorMessage(query.error)} action={retry} />;
  }

  if (jobs.length === 0) {
    return (
      <>
        <AppText color="textMuted">{t('invitations.noOpenJobs')}</AppText>
        <ChipGroup>
          {CATEGORIES.map((category) => (
            <CategoryChip key={category} category={category} onPress={() => onPostJob(category)} />
          ))}
        </ChipGroup>
      </>
    );
  }

  return (
    <>
      <AppText color="textMuted">{t('invitations.chooseJob')}</AppText>
      {jobs.map((job) => (
        <View key={job.id} style={[styles.job, !isNarrow && styles.row]}>
          <View style={!isNarrow && styles.heading}>
            <JobHeading job={job} />
          </View>
          <InviteButton
            jobId={job.id}
            workerId={workerId}
            aria-label={t('invitations.inviteTo', { title: getTitle(job) })}
            onInvited={onInvited}
          />
        </View>
      ))}
      {query.hasNextPage && (
        <Button
          label={t('invitations.moreJobs')}
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  job: { gap: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
});
