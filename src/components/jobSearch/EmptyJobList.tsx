import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobSearch } from '../../context/JobSearchContext';
import { useMe } from '../../lib/hooks/useAccount';
import { hasCategoryOrDateFilter, MAX_RADIUS_KM } from '../../lib/utils/jobFilters';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useWidenSearchAction } from './useWidenSearchAction';

/** Offers each change that can still widen the search, and job alerts. */
export function EmptyJobList({ onChangeArea }: { onChangeArea: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filters, updateFilters } = useJobSearch();
  const { jobAlert } = useMe();
  const widenAction = useWidenSearchAction(onChangeArea);
  const isFiltered = hasCategoryOrDateFilter(filters);
  const title =
    filters.radiusKm < MAX_RADIUS_KM
      ? t('jobs.empty.title')
      : t('jobs.empty.maxRadiusTitle', { radiusKm: MAX_RADIUS_KM });

  return (
    <EmptyState title={title} message={isFiltered ? t('jobs.empty.filteredMessage') : undefined}>
      {isFiltered && (
        <Button
          label={t('jobs.empty.clearFilters')}
          onPress={() => updateFilters({ categories: [], dates: 'anyDay' })}
        />
      )}
      <Button {...widenAction} variant={isFiltered ? 'tinted' : 'primary'} />
      <Button
        label={jobAlert ? t('jobs.empty.editAlerts') : t('jobs.empty.openAlerts')}
        icon={jobAlert ? 'notifications' : 'notifications-outline'}
        variant={isFiltered ? 'text' : 'tinted'}
        onPress={() => navigation.navigate('JobAlerts')}
      />
    </EmptyState>
  );
}
