import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileFormValues } from '../../lib/utils/profileForm';
import { CategoryPicker } from '../categories/CategoryPicker';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { SectionCard } from '../ui/SectionCard';

export function ProfileWorkSection(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  const { field: skills } = useController({ control, name: 'skills' });

  return (
    <SectionCard icon="hammer" title={t('profile.edit.work')}>
      <Field label={t('profile.edit.skills')}>
        <CategoryPicker value={skills.value} onChange={skills.onChange} />
      </Field>
      <FormTextField
        control={control}
        name="yearsExperience"
        label={t('profile.edit.years')}
        keyboardType="number-pad"
        autoComplete="off"
        returnKeyType="done"
      />
    </SectionCard>
  );
}
