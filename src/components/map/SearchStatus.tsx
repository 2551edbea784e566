import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useJobSearch } from '../../context/JobSearchContext';
import { createThemedStyles } from '../../context/ThemeContext';
import type { JobPin } from '../../lib/api/models';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { roundCoordinates } from '../../lib/utils/coordinates';
import { isPannedAway, type MapRegion } from '../../lib/utils/mapRegion';
import { SearchAreaButton } from '../jobSearch/SearchAreaButton';
import { useWidenSearchAction } from '../jobSearch/useWidenSearchAction';
import { ErrorBanner } from '../query/ErrorBanner';
import { OfflineBanner } from '../query/OfflineBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { getOverlayShadow } from './overlayShadow';

interface SearchStatusProps {
  pinsQuery: UseQueryResult<JobPin[]>;
  region: MapRegion;
  onChangeArea: () => void;
}

/** Floats below the map's filters: a problem, "Search this area", or else the area in use. */
export function SearchStatus({ pinsQuery, region, onChangeArea }: SearchStatusProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { centre, filters, setArea } = useJobSearch();
  const widenAction = useWidenSearchAction(onChangeArea);
  const isOffline = useIsOffline();
  const isLoading = pinsQuery.isPending || pinsQuery.isPlaceholderData;

  function searchVisibleArea(): void {
    setArea({ source: 'mapPoint', ...roundCoordinates(region), timeZone: centre.timeZone });
  }

  if (isOffline) return <OfflineBanner savedAt={pinsQuery.dataUpdatedAt} style={styles.banner} />;
  if (pinsQuery.error) {
    return (
      <ErrorBanner error={pinsQuery.error} onRetry={pinsQuery.refetch} style={styles.banner} />
    );
  }
  if (isLoading || isPannedAway(region, centre)) {
    return (
      <Button
        label={isLoading ? t('map.loading') : t('map.searchArea')}
        icon="search"
        isCompact
        isLoading={isLoading}
        onPress={searchVisibleArea}
        style={styles.pill}
      />
    );
  }
  if (pinsQuery.data?.length === 0) {
    return (
      <Banner
        tone="primary"
        message={t('map.empty', { radiusKm: filters.radiusKm })}
        action={widenAction}
        style={styles.banner}
      />
    );
  }
  return (
    <View style={[styles.pill, styles.areaPill]}>
      <SearchAreaButton onPress={onChangeArea} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  banner: { marginHorizontal: spacing.lg, boxShadow: theme.shadows.floating },
  pill: {
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: getOverlayShadow(theme, 'floating'),
  },
  areaPill: { paddingVertical: spacing.md, backgroundColor: theme.colors.surface },
}));
