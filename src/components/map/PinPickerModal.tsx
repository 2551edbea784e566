import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { getDistanceKm, type Coordinates } from '../../lib/utils/coordinates';
import { getRegionAround } from '../../lib/utils/mapRegion';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { GuardedMap } from './GuardedMap';
import { LocationPin } from './LocationPin';
import { MapFailure } from './MapFailure';

interface PinPickerModalProps {
  place: Coordinates;
  value: Coordinates | null;
  onConfirm: (point: Coordinates) => void;
  onClose: () => void;
}

const VIEW_RADIUS_KM = 0.8;
const MIN_MOVE_KM = 0.01;

/** The pin stays at the centre of the screen, and the user moves the map beneath it. */
export function PinPickerModal({
  place,
  value,
  onConfirm,
  onClose,
}: PinPickerModalProps): ReactElement {
  const { t } = useTranslation();
  const initialPoint = value ?? place;
  const [point, setPoint] = useState<Coordinates>({ lat: initialPoint.lat, lng: initialPoint.lng });
  // Saving the centre of the place as an exact point would misdirect hired workers.
  const isAtPlaceCentre = value === null && getDistanceKm(point, place) < MIN_MOVE_KM;

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen background="surface">
        <StackHeader title={t('map.picker.title')} backIcon="close" onBack={onClose} />
        <GuardedMap
          initialRegion={getRegionAround(initialPoint, VIEW_RADIUS_KM)}
          isInteractive
          onRegionChange={({ lat, lng }) => setPoint({ lat, lng })}
          overlay={
            <View style={styles.pinLayer}>
              <LocationPin />
            </View>
          }
          footer={
            <ActionBar note={t('map.picker.instructions')}>
              <Button
                label={t('map.picker.confirm')}
                isDisabled={isAtPlaceCentre}
                onPress={() => onConfirm(point)}
              />
            </ActionBar>
          }
          renderFallback={(onRetry) => (
            <MapFailure
              message={t('map.picker.failureMessage')}
              action={{ label: t('map.picker.closeFailure'), onPress: onClose }}
              onRetry={onRetry}
            />
          )}
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  pinLayer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
