import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../lib/api/models';
import { PlaceField } from '../places/PlaceField';

/** Edits `homePlace` of the nearest FormProvider's form. */
export function HomeAreaField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ homePlace: Place | null }, 'homePlace'>({
    name: 'homePlace',
  });

  return (
    <PlaceField
      label={t('profile.fields.homeArea')}
      hint={t('profile.fields.homeAreaHint')}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
