import type { ReactElement } from 'react';

import { useJobSearch } from '../../context/JobSearchContext';
import { useCentreLabel } from '../../lib/hooks/useSearchLabels';
import { AREA_ICONS, AreaButton } from './AreaButton';

/** The AreaButton of the search that the Jobs and Map tabs share. */
export function SearchAreaButton({ onPress }: { onPress: () => void }): ReactElement {
  const { centre, filters } = useJobSearch();
  const centreLabel = useCentreLabel();

  return (
    <AreaButton
      icon={AREA_ICONS[centre.source]}
      areaLabel={centreLabel}
      radiusKm={filters.radiusKm}
      onPress={onPress}
    />
  );
}
