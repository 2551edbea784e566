import type { UseQueryResult } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../constants/theme';
import { useJobSearch } from '../../context/JobSearchContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import type { JobPin } from '../../lib/api/models';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useCentreLabel } from '../../lib/hooks/useSearchLabels';
import { roundCoordinates } from '../../lib/utils/coordinates';
import { MAX_RADIUS_KM } from '../../lib/utils/jobFilters';
import { isPannedAway, type MapRegion } from '../../lib/utils/mapRegion';
import { AREA_ICONS, AreaButton } from '../jobSearch/AreaButton';
import { AreaSheet } from '../jobSearch/AreaSheet';
import { FilterBar } from '../jobSearch/FilterBar';
import { OfflineBanner } from '../query/OfflineBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface MapHeaderProps {
  pinsQuery: UseQueryResult<JobPin[]>;
  region: MapRegion;
  hasSelection: boolean;
}

const SCRIM_HEIGHT = 84;
const SCRIM_STOPS = [0.45, 1] as const;

/** The filter chips over the top of the map, and below them the search's area or its state. */
export function MapHeader(props: MapHeaderProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [isAreaSheetVisible, setIsAreaSheetVisible] = useState(false);

  return (
    <>
      {/* Fades the pins beneath the status bar and the chips, which have the same shape as pins. */}
      <LinearGradient
        colors={[colors.background, `${colors.background}00`]}
        locations={SCRIM_STOPS}
        style={[styles.scrim, { height: top + SCRIM_HEIGHT }]}
      />
      <View style={[styles.header, { top: top + spacing.sm }]}>
        <FilterBar />
        <SearchStatus {...props} onAreaPress={() => setIsAreaSheetVisible(true)} />
      </View>
      <AreaSheet isVisible={isAreaSheetVisible} onClose={() => setIsAreaSheetVisible(false)} />
    </>
  );
}

function SearchStatus({
  pinsQuery,
  region,
  hasSelection,
  onAreaPress,
}: MapHeaderProps & { onAreaPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { centre, filters, setArea, updateFilters } = useJobSearch();
  const centreLabel = useCentreLabel();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const isLoading = pinsQuery.isPending || pinsQuery.isPlaceholderData;

  if (isOffline) return <OfflineBanner savedAt={pinsQuery.dataUpdatedAt} style={styles.banner} />;
  if (pinsQuery.error) {
    const action = { label: t('common.retry'), onPress: () => void pinsQuery.refetch() };
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(pinsQuery.error)}
        action={action}
        style={styles.banner}
      />
    );
  }
  if (isLoading || (isPannedAway(region, centre) && !hasSelection)) {
    return (
      <Button
        label={isLoading ? t('map.loading') : t('map.searchArea')}
        icon="search"
        variant="outline"
        isCompact
        isLoading={isLoading}
        onPress={() =>
          setArea({ source: 'mapPoint', ...roundCoordinates(region), timeZone: centre.timeZone })
        }
        style={styles.searchButton}
      />
    );
  }
  if (pinsQuery.data?.length === 0) {
    const widenAction = {
      label: t('jobs.empty.widenRadius', { radiusKm: MAX_RADIUS_KM }),
      onPress: () => updateFilters({ radiusKm: MAX_RADIUS_KM }),
    };
    return (
      <Banner
        tone="primary"
        message={t('map.empty', { radiusKm: filters.radiusKm })}
        action={filters.radiusKm < MAX_RADIUS_KM ? widenAction : undefined}
        style={styles.banner}
      />
    );
  }
  return (
    <View style={styles.areaPill}>
      <AreaButton
        icon={AREA_ICONS[centre.source]}
        areaLabel={centreLabel}
        radiusKm={filters.radiusKm}
        onPress={onAreaPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  header: { position: 'absolute', left: 0, right: 0, gap: spacing.sm, pointerEvents: 'box-none' },
  banner: { marginHorizontal: spacing.lg, boxShadow: shadows.floating },
  areaPill: {
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  searchButton: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
}));
