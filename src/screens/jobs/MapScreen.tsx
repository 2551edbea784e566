import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CentreMarker } from '../../components/map/CentreMarker';
import { GuardedMap } from '../../components/map/GuardedMap';
import { JobMarkers } from '../../components/map/JobMarkers';
import { MapFailure } from '../../components/map/MapFailure';
import { MapFooter } from '../../components/map/MapFooter';
import { MapHeader } from '../../components/map/MapHeader';
import { Screen } from '../../components/ui/Screen';
import type { JobPin } from '../../lib/api/models';
import { useBottomInset } from '../../lib/hooks/useBottomInset';
import { useJobPins } from '../../lib/hooks/useJobs';
import { useMapViewport } from '../../lib/hooks/useMapViewport';
import { formatCoordinates } from '../../lib/utils/coordinates';

const HEADER_HEIGHT = 104;

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pinsQuery = useJobPins();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedPin = pinsQuery.data?.find((pin) => formatCoordinates(pin) === selectedKey);
  // A pin that left the results must not reopen its card when it returns.
  if (selectedKey !== null && !selectedPin) setSelectedKey(null);

  const selectPin = useCallback((pin: JobPin) => setSelectedKey(formatCoordinates(pin)), []);

  // The padding includes the pin card, because Google's logo must stay visible.
  const [cardHeight, setCardHeight] = useState(0);
  const padding = {
    top: useSafeAreaInsets().top + HEADER_HEIGHT,
    bottom: Math.max(useBottomInset(), selectedPin ? cardHeight : 0),
  };
  const { mapRef, ...viewport } = useMapViewport({
    pins: pinsQuery.isPlaceholderData ? undefined : pinsQuery.data,
    selectedPin,
    bottomPadding: padding.bottom,
  });

  function clearSelection(): void {
    setSelectedKey(null);
  }

  function renderFailure(onRetry?: () => void): ReactElement {
    const action = {
      label: t('map.failure.openList'),
      onPress: () => navigation.navigate('Home', { screen: 'Jobs' }),
    };
    return (
      <Screen>
        <MapFailure message={t('map.failure.message')} action={action} onRetry={onRetry} />
      </Screen>
    );
  }

  return (
    <View style={styles.screen}>
      <GuardedMap
        ref={mapRef}
        initialRegion={viewport.region}
        isInteractive
        padding={padding}
        onLoad={viewport.handleLoad}
        onRegionChange={viewport.handleRegionChange}
        onPress={clearSelection}
        renderFallback={renderFailure}
        overlay={
          <>
            <MapHeader
              pinsQuery={pinsQuery}
              region={viewport.region}
              hasSelection={selectedPin !== undefined}
            />
            <MapFooter
              selectedPin={selectedPin}
              onCardResize={setCardHeight}
              onCardClose={clearSelection}
              onRecentre={viewport.recentreMap}
            />
          </>
        }
      >
        <CentreMarker />
        {pinsQuery.data && (
          <JobMarkers
            pins={pinsQuery.data}
            region={viewport.region}
            selectedPin={selectedPin}
            onPinPress={selectPin}
            onClusterPress={viewport.expandCluster}
          />
        )}
      </GuardedMap>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
