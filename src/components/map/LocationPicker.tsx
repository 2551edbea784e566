import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { usePrecisePosition } from '../../lib/hooks/useDeviceLocation';
import type { Coordinates } from '../../lib/utils/coordinates';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { MapPreview } from './MapPreview';
import { PinPickerModal } from './PinPickerModal';

interface LocationPickerProps {
  /** The point of the chosen town, neighbourhood or ZIP code. */
  place: Coordinates;
  value: Coordinates | null;
  onChange: (point: Coordinates | null) => void;
  error?: string;
}

export function LocationPicker({
  place,
  value,
  onChange,
  error,
}: LocationPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isModalVisible, setIsModalVisible] = useState(false);
  const { requestPosition, isLocating, failure, clearFailure } = usePrecisePosition(onChange);
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void Linking.openSettings(),
  };

  function openModal(): void {
    // iOS would otherwise restore the keyboard over the form when the modal closes.
    Keyboard.dismiss();
    setIsModalVisible(true);
  }

  function handleConfirm(point: Coordinates): void {
    setIsModalVisible(false);
    clearFailure();
    onChange(point);
  }

  return (
    <View style={styles.picker}>
      <Field label={t('map.picker.label')} error={error}>
        <View>
          <MapPreview coordinates={value ?? place} isExact={value !== null} />
          {value && (
            <IconButton
              icon="trash-outline"
              variant="outline"
              label={t('map.picker.removePin')}
              onPress={() => onChange(null)}
              style={styles.removeButton}
            />
          )}
        </View>
      </Field>
      {failure && (
        <Banner
          message={t(`jobs.locationStatus.${failure}`)}
          action={failure === 'blocked' ? settingsAction : undefined}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={value ? t('map.picker.movePin') : t('map.picker.setPin')}
          icon="location-outline"
          variant="tinted"
          isCompact
          onPress={openModal}
          style={styles.button}
        />
        <Button
          label={t('map.picker.useDevice')}
          icon="navigate-outline"
          variant="outline"
          isCompact
          isLoading={isLocating}
          onPress={requestPosition}
          style={styles.button}
        />
      </View>
      <View style={styles.privacy}>
        <Icon name="lock-closed" size={14} color="textMuted" />
        <AppText variant="caption" color="textMuted" style={styles.privacyText}>
          {t('map.picker.privacy')}
        </AppText>
      </View>
      {isModalVisible && (
        <PinPickerModal
          place={place}
          value={value}
          onConfirm={handleConfirm}
          onClose={() => setIsModalVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  privacy: { flexDirection: 'row', gap: spacing.sm },
  privacyText: { flex: 1 },
});
