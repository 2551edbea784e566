import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileFormValues } from '../../lib/utils/profileForm';
import { FormTextField } from '../ui/FormTextField';
import { SectionCard } from '../ui/SectionCard';
import { SkillsField } from './SkillsField';

export function ProfileWorkSection(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();

  return (
    <SectionCard icon="hammer" title={t('profile.edit.work')}>
      <SkillsField />
      <FormTextField
        control={control}
        name="yearsExperience"
        label={t('profile.edit.years')}
        icon="time-outline"
        keyboardType="number-pad"
        autoComplete="off"
        returnKeyType="done"
      />
    </SectionCard>
  );
}
