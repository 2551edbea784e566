import type { UseQueryResult } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { JobPin } from '../../lib/api/models';
import type { MapRegion } from '../../lib/utils/mapRegion';
import { AreaSheet } from '../jobSearch/AreaSheet';
import { FilterBar } from '../jobSearch/FilterBar';
import { SearchStatus } from './SearchStatus';

interface MapHeaderProps {
  pinsQuery: UseQueryResult<JobPin[]>;
  region: MapRegion;
  /** Hides the search status, which could cover the selected pin on a small screen. */
  hasSelection: boolean;
}

const SCRIM_HEIGHT = 76;
const SCRIM_STOPS = [0.7, 1] as const;

/** The filter chips over the top of the map, and below them the search's area or its state. */
export function MapHeader({ pinsQuery, region, hasSelection }: MapHeaderProps): ReactElement {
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
        {!hasSelection && (
          <SearchStatus
            pinsQuery={pinsQuery}
            region={region}
            onChangeArea={() => setIsAreaSheetVisible(true)}
          />
        )}
      </View>
      <AreaSheet isVisible={isAreaSheetVisible} onClose={() => setIsAreaSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  header: { position: 'absolute', left: 0, right: 0, gap: spacing.sm, pointerEvents: 'box-none' },
});
