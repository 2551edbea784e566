import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { useFormat } from '../../lib/hooks/useFormat';
import { useJobText } from '../../lib/hooks/useJobText';
import { usePendingRatings, useRatePromptDismissals } from '../../lib/hooks/usePendingRatings';
import { showSuccessToast } from '../../lib/toast';
import { toCalendarDate } from '../../lib/utils/calendarDate';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { PromptCard } from '../ui/PromptCard';

/** Asks a worker or an employer for the ratings of one job that has not been dismissed. */
export function RatePrompt({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDisplayName = useDisplayName();
  const { formatDate } = useFormat();
  const { formatDatedTitle } = useJobText();
  const { data: pendingRatings = [] } = usePendingRatings();
  const { dismissedJobIds, dismissJob } = useRatePromptDismissals();

  const pendingRating =
    dismissedJobIds && pendingRatings.find(({ job }) => !dismissedJobIds.includes(job.id));
  if (!pendingRating) return null;

  const { job, ratee, raterRole, deadline } = pendingRating;
  const name = getDisplayName(ratee);
  const rateeCount = pendingRatings.filter((other) => other.job.id === job.id).length;

  function handleDismiss(): void {
    dismissJob(job.id);
    const date = formatDate(toCalendarDate(new Date(deadline)), 'monthDay');
    showSuccessToast(t('ratings.prompt.dismissed', { date }));
  }

  return (
    <PromptCard
      leading={<Avatar name={name} photoUrl={ratee.photoUrl} />}
      title={
        rateeCount > 1
          ? t('ratings.prompt.crewQuestion', { rateeCount })
          : t(`ratings.question.${raterRole}`, { name })
      }
      subtitle={formatDatedTitle(job)}
      style={style}
    >
      <Button
        label={t('ratings.prompt.dismiss')}
        variant="outline"
        isCompact
        onPress={handleDismiss}
      />
      <Button
        label={t('ratings.prompt.rate')}
        icon="star"
        isCompact
        onPress={() => navigation.navigate('Rate', { jobId: job.id })}
      />
    </PromptCard>
  );
}
