import { useTranslation } from 'react-i18next';

import { useJobSearch } from '../../context/JobSearchContext';
import { MAX_RADIUS_KM } from '../../lib/utils/jobFilters';

interface SearchAction {
  label: string;
  onPress: () => void;
}

/** Returns the next step for a search without results: the maximum radius, then another area. */
export function useWidenSearchAction(onChangeArea: () => void): SearchAction {
  const { t } = useTranslation();
  const { filters, updateFilters } = useJobSearch();

  if (filters.radiusKm === MAX_RADIUS_KM) {
    return { label: t('jobs.empty.changeArea'), onPress: onChangeArea };
  }
  return {
    label: t('jobs.empty.widenRadius', { radiusKm: MAX_RADIUS_KM }),
    onPress: () => updateFilters({ radiusKm: MAX_RADIUS_KM }),
  };
}
