import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScrollView } from '../../components/query/QueryScrollView';
import { RatingForm } from '../../components/ratings/RatingForm';
import { RatingSkeleton } from '../../components/ratings/RatingSkeleton';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { playSuccessHaptic } from '../../lib/haptics';
import { useJobPendingRatings } from '../../lib/hooks/usePendingRatings';
import { showSuccessToast } from '../../lib/toast';
import type { RootScreenProps } from '../../navigation/types';

/** Steps through the people whom the viewer can still rate for one job. */
export function RateScreen({ route, navigation }: RootScreenProps<'Rate'>): ReactElement {
  const { t } = useTranslation();
  const { jobId, rateeId } = route.params;
  const query = useJobPendingRatings(jobId);
  const [handledRateeIds, setHandledRateeIds] = useState<string[]>([]);

  const remainingRatings = (query.data ?? [])
    .filter(({ ratee }) => rateeId === undefined || ratee.id === rateeId)
    .filter(({ ratee }) => !handledRateeIds.includes(ratee.id));
  const [pendingRating] = remainingRatings;

  if (!pendingRating) {
    return (
      <Screen background="surface">
        <StackHeader backIcon="close" />
        <QueryScrollView query={query} skeleton={<RatingSkeleton />}>
          {() => (
            <EmptyState
              icon="star-outline"
              title={t('ratings.empty.title')}
              message={t('ratings.empty.message')}
            >
              <Button label={t('common.done')} onPress={() => navigation.goBack()} />
            </EmptyState>
          )}
        </QueryScrollView>
      </Screen>
    );
  }

  const currentRateeId = pendingRating.ratee.id;
  const isLastStep = remainingRatings.length === 1;
  const stepNumber = handledRateeIds.length + 1;
  const stepCount = handledRateeIds.length + remainingRatings.length;

  function showNextRatee(): void {
    setHandledRateeIds([...handledRateeIds, currentRateeId]);
  }

  function handleSent(): void {
    if (isLastStep) {
      showSuccessToast(t('ratings.sent'));
      navigation.goBack();
    } else {
      playSuccessHaptic();
      showNextRatee();
    }
  }

  return (
    <RatingForm
      key={currentRateeId}
      pendingRating={pendingRating}
      title={stepCount > 1 ? t('ratings.step', { stepNumber, stepCount }) : undefined}
      onSent={handleSent}
      onSkip={isLastStep ? undefined : showNextRatee}
    />
  );
}
