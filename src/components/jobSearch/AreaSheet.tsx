import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { useJobSearch } from '../../context/JobSearchContext';
import type { Place } from '../../lib/api/models';
import { useMe } from '../../lib/hooks/useAccount';
import { useLocationPermission } from '../../lib/hooks/useDeviceLocation';
import { useCentreLabel } from '../../lib/hooks/useSearchLabels';
import { RadiusField } from '../jobs/RadiusField';
import { PlaceSearchSheet } from '../places/PlaceSearchSheet';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Sheet } from '../ui/Sheet';
import { AREA_ICONS } from './AreaButton';

interface AreaSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function AreaSheet({ isVisible, onClose }: AreaSheetProps): ReactElement {
  const { t } = useTranslation();
  const { homeLabel } = useMe();
  const { centre, filters, locationStatus, setArea, updateFilters } = useJobSearch();
  const { requestPermission } = useLocationPermission();
  const centreLabel = useCentreLabel();
  const [isPlaceSearchVisible, setIsPlaceSearchVisible] = useState(false);
  const isOtherPlace = centre.source === 'place' || centre.source === 'mapPoint';

  function handleDevicePress(): void {
    setArea({ source: 'device' });
    void requestPermission();
  }

  function handlePlaceSelect({ label, lat, lng, timeZone }: Place): void {
    setArea({ source: 'place', label, lat, lng, timeZone });
    onClose();
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        title={t('jobs.area.title')}
        footer={<Button label={t('jobs.filters.submit')} onPress={onClose} />}
      >
        <View role="radiogroup" aria-label={t('jobs.area.title')}>
          <ChoiceRow
            role="radio"
            icon={AREA_ICONS.device}
            label={t('jobs.area.useDevice')}
            description={t(`jobs.locationStatus.${locationStatus}`)}
            isChecked={centre.source === 'device'}
            onPress={handleDevicePress}
          />
          {locationStatus === 'blocked' && (
            <Button
              label={t('common.openSettings')}
              variant="tinted"
              isCompact
              onPress={() => void Linking.openSettings()}
            />
          )}
          <ChoiceRow
            role="radio"
            icon={AREA_ICONS.home}
            label={t('jobs.area.useHome')}
            description={homeLabel}
            isChecked={centre.source === 'home'}
            onPress={() => setArea({ source: 'home' })}
          />
          <ChoiceRow
            role="radio"
            icon={AREA_ICONS.place}
            label={t('jobs.area.usePlace')}
            description={isOtherPlace ? centreLabel : t('jobs.area.placeHint')}
            isChecked={isOtherPlace}
            onPress={() => setIsPlaceSearchVisible(true)}
          />
        </View>
        <RadiusField
          value={filters.radiusKm}
          onChange={(radiusKm) => updateFilters({ radiusKm })}
        />
      </Sheet>
      <PlaceSearchSheet
        isVisible={isPlaceSearchVisible}
        title={t('jobs.area.usePlace')}
        onSelect={handlePlaceSelect}
        onClose={() => setIsPlaceSearchVisible(false)}
      />
    </>
  );
}
