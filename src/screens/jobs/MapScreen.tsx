import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CentreMarker } from '../../components/map/CentreMarker';
import { GuardedMap } from '../../components/map/GuardedMap';
import { JobMarkers } from '../../components/map/JobMarkers';
import { MapFailure } from '../../components/map/MapFailure';
import { MapFooter } from '../../components/map/MapFooter';
import { MapHeader } from '../../components/map/MapHeader';
import { usePinSelection } from '../../components/map/usePinSelection';
import { Screen } from '../../components/ui/Screen';
import { useBottomInset } from '../../lib/hooks/useBottomInset';
import { useJobPins } from '../../lib/hooks/useJobs';
import { useMapViewport } from '../../lib/hooks/useMapViewport';

const FILTER_BAR_HEIGHT = 52;

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pinsQuery = useJobPins();
  // Placeholder data is the previous search's, which stays on the map while a new one loads.
  const currentPins = pinsQuery.isPlaceholderData ? undefined : pinsQuery.data;
  const { selectedPin, selectPin, clearSelection } = usePinSelection(currentPins);
  const { mapRef, region, ...viewport } = useMapViewport(currentPins);

  // The padding includes the pin card, because Google's logo must stay visible.
  const [cardHeight, setCardHeight] = useState(0);
  const padding = {
    top: useSafeAreaInsets().top + FILTER_BAR_HEIGHT,
    bottom: Math.max(useBottomInset(), selectedPin ? cardHeight : 0),
  };

  // Keeps the selected pin centred above its card, whose height changes as it loads.
  useEffect(() => {
    if (selectedPin) mapRef.current?.moveToPoint(selectedPin);
  }, [mapRef, selectedPin, cardHeight]);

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
    <GuardedMap
      ref={mapRef}
      initialRegion={region}
      isInteractive
      padding={padding}
      onRegionChange={viewport.onRegionChange}
      onPress={clearSelection}
      renderFallback={renderFailure}
      overlay={
        <>
          <MapHeader
            pinsQuery={pinsQuery}
            region={region}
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
          region={region}
          selectedPin={selectedPin}
          onPinPress={selectPin}
          onClusterPress={viewport.expandCluster}
        />
      )}
    </GuardedMap>
  );
}
