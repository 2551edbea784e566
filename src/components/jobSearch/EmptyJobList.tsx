import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobSearch } from '../../context/JobSearchContext';
import { MAX_RADIUS_KM } from '../../lib/utils/jobFilters';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Offers each change that can still widen the search, and job alerts. */
export function EmptyJobList({ onChangeArea }: { onChangeArea: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filters, updateFilters } = useJobSearch();
  const canWiden = filters.radiusKm < MAX_RADIUS_KM;
  const isFiltered = filters.categories.length > 0 || filters.dates !== 'anyDay';

  return (
    <EmptyState
      title={
        canWiden
          ? t('jobs.empty.title')
          : t('jobs.empty.maxRadiusTitle', { radiusKm: MAX_RADIUS_KM })
      }
      message={isFiltered ? t('jobs.empty.filteredMessage') : undefined}
    >
      {canWiden ? (
        <Button
          label={t('jobs.empty.widenRadius', { radiusKm: MAX_RADIUS_KM })}
          onPress={() => updateFilters({ radiusKm: MAX_RADIUS_KM })}
        />
      ) : (
        <Button label={t('jobs.empty.changeArea')} onPress={onChangeArea} />
      )}
      {isFiltered && (
        <Button
          label={t('jobs.empty.clearFilters')}
          variant="tinted"
          onPress={() => updateFilters({ categories: [], dates: 'anyDay' })}
        />
      )}
      <Button
        label={t('jobs.empty.openAlerts')}
        icon="notifications-outline"
        variant={isFiltered ? 'text' : 'tinted'}
        onPress={() => navigation.navigate('JobAlerts')}
      />
    </EmptyState>
  );
}
