import { useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../lib/api/models';
import type { Coordinates } from '../../lib/utils/coordinates';
import { LocationPicker } from '../map/LocationPicker';
import { PlaceField } from '../places/PlaceField';
import { FormTextField } from '../ui/FormTextField';
import { SectionCard } from '../ui/SectionCard';
import type { JobFormControlProps } from './jobFormControl';

interface LocationSectionProps extends JobFormControlProps {
  onAddressChange: () => void;
}

export function LocationSection({ control, onAddressChange }: LocationSectionProps): ReactElement {
  const { t } = useTranslation();
  const { field: place, fieldState: placeState } = useController({ control, name: 'place' });
  const { field: point, fieldState: pointState } = useController({ control, name: 'point' });
  const hasInitialPoint = useRef(point.value !== null);

  function handlePointChange(newPoint: Coordinates | null): void {
    hasInitialPoint.current = false;
    point.onChange(newPoint);
  }

  function handlePlaceChange(newPlace: Place): void {
    if (newPlace.id !== place.value.id) handlePointChange(null);
    place.onChange(newPlace);
  }

  // The initial point marks the initial address, so keeping it would misdirect hired workers.
  function handleAddressChange(): void {
    if (hasInitialPoint.current) handlePointChange(null);
    onAddressChange();
  }

  return (
    <SectionCard title={t('jobForm.where')} icon="location">
      <PlaceField
        label={t('jobForm.place')}
        value={place.value}
        error={placeState.error?.message}
        onChange={handlePlaceChange}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('jobForm.address')}
        placeholder={t('jobForm.addressPlaceholder')}
        hint={t('jobForm.privateFieldHint')}
        autoComplete="street-address"
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="done"
        onChange={handleAddressChange}
      />
      <LocationPicker
        place={place.value}
        value={point.value}
        error={pointState.error?.message}
        onChange={handlePointChange}
      />
    </SectionCard>
  );
}
