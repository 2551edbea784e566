import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileFormValues } from '../../lib/utils/profileForm';
import { PlaceField } from '../places/PlaceField';
import { FormTextField } from '../ui/FormTextField';
import { SectionCard } from '../ui/SectionCard';

interface ProfileDetailsSectionProps {
  control: Control<ProfileFormValues>;
}

export function ProfileDetailsSection({ control }: ProfileDetailsSectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SectionCard icon="person" title={t('profile.edit.details')}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.edit.name')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('auth.details.phoneLabel')}
        hint={t('auth.details.phoneHint')}
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="homePlace"
        render={({ field, fieldState }) => (
          <PlaceField
            label={t('profile.edit.homeArea')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </SectionCard>
  );
}
