import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../lib/api/models';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { SelectField } from '../ui/SelectField';
import { PlaceSearchSheet } from './PlaceSearchSheet';

interface PlaceFieldProps {
  label: string;
  value: Pick<Place, 'label'> | null;
  onChange: (place: Place) => void;
  error?: string;
  hint?: string;
}

export function PlaceField({ label, value, onChange, error, hint }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const [isSearching, setIsSearching] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        icon="search"
        value={value?.label}
        placeholder={isNarrowLayout ? t('places.searchLabel') : t('places.placeholder')}
        error={error}
        hint={hint}
        onPress={() => setIsSearching(true)}
      />
      <PlaceSearchSheet
        isVisible={isSearching}
        title={label}
        onSelect={onChange}
        onClose={() => setIsSearching(false)}
      />
    </>
  );
}
