import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORIES } from '../../constants/categories';
import type { Category } from '../../lib/api/models';
import { useEmployerJobs } from '../../lib/hooks/useEmployerJobs';
import { useJobText } from '../../lib/hooks/useJobText';
import { useInvitationStates } from '../../lib/hooks/useSentInvitations';
import { CategoryChip } from '../categories/CategoryChip';
import { ErrorBanner } from '../query/ErrorBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { LoadingView } from '../ui/LoadingView';
import { SkeletonList } from '../ui/SkeletonList';
import { InviteButton } from './InviteButton';
import { OpenJobCard } from './OpenJobCard';

interface OpenJobPickerProps {
  workerId: string;
  onInvited: () => void;
  onPostJob: (category: Category) => void;
}

/** Lists the employer's open jobs with an Invite button each, and the templates for a new job. */
export function OpenJobPicker({
  workerId,
  onInvited,
  onPostJob,
}: OpenJobPickerProps): ReactElement {
  const { t } = useTranslation();
  const { getTitle } = useJobText();
  const jobsQuery = useEmployerJobs('open');
  const jobs = (jobsQuery.data ?? []).filter((job) => job.allowedActions.includes('invite'));
  const statesQuery = useInvitationStates(workerId);
  // If the states fail to load, every job offers Invite, which is safe to repeat.
  const { invitedJobIds = [], appliedJobIds = [] } = statesQuery.data ?? {};

  if (jobsQuery.isPending || statesQuery.isPending) {
    return (
      <LoadingView>
        <SkeletonList variant="row" count={3} />
      </LoadingView>
    );
  }
  if (jobsQuery.isLoadingError) {
    return <ErrorBanner error={jobsQuery.error} onRetry={jobsQuery.refetch} />;
  }

  return (
    <>
      {jobs.length > 0 && <AppText color="textMuted">{t('invitations.chooseJob')}</AppText>}
      {jobs.map((job) => (
        <OpenJobCard
          key={job.id}
          job={job}
          action={
            <InviteButton
              jobId={job.id}
              workerId={workerId}
              isInvited={invitedJobIds.includes(job.id)}
              hasApplied={appliedJobIds.includes(job.id)}
              aria-label={t('invitations.inviteTo', { title: getTitle(job) })}
              onInvited={onInvited}
            />
          }
        />
      ))}
      {jobsQuery.hasNextPage && (
        <Button
          label={t('common.showMore')}
          variant="text"
          isLoading={jobsQuery.isFetchingNextPage}
          onPress={() => void jobsQuery.fetchNextPage()}
        />
      )}
      <AppText color="textMuted">
        {jobs.length > 0 ? t('invitations.postNewJob') : t('invitations.noOpenJobs')}
      </AppText>
      <ChipGroup>
        {CATEGORIES.map((category) => (
          <CategoryChip key={category} category={category} onPress={() => onPostJob(category)} />
        ))}
      </ChipGroup>
    </>
  );
}
