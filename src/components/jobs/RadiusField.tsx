import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RadiusKm } from '../../lib/api/models';
import { convertToWholeMiles } from '../../lib/utils/coordinates';
import { RADIUS_OPTIONS_KM } from '../../lib/utils/jobFilters';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';

interface RadiusFieldProps {
  value: RadiusKm;
  onChange: (radiusKm: RadiusKm) => void;
}

export function RadiusField({ value, onChange }: RadiusFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('jobs.filters.distance');
  const options = RADIUS_OPTIONS_KM.map((radiusKm) => ({
    value: radiusKm,
    label: t('jobs.distance', { distanceKm: radiusKm }),
  }));

  return (
    <Field label={label} hint={t('jobs.filters.miles', { count: convertToWholeMiles(value) })}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
