import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place, RadiusKm } from '../../lib/api/models';
import { RadiusField } from '../jobs/RadiusField';
import { PlaceField } from '../places/PlaceField';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface WorkerAreaSheetProps {
  isVisible: boolean;
  place: Place;
  radiusKm: RadiusKm;
  onPlaceChange: (place: Place) => void;
  onRadiusChange: (radiusKm: RadiusKm) => void;
  onClose: () => void;
}

export function WorkerAreaSheet({
  isVisible,
  place,
  radiusKm,
  onPlaceChange,
  onRadiusChange,
  onClose,
}: WorkerAreaSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('workers.area.title')}
      footer={<Button label={t('workers.area.submit')} onPress={onClose} />}
    >
      <PlaceField label={t('workers.area.place')} value={place} onChange={onPlaceChange} />
      <RadiusField value={radiusKm} onChange={onRadiusChange} />
    </Sheet>
  );
}
