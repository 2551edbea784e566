import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../constants/limits';
import type { ProfileFormValues } from '../../lib/utils/profileForm';
import { FormTextField } from '../ui/FormTextField';
import { SectionCard } from '../ui/SectionCard';
import { LanguagesField } from './LanguagesField';

export function ProfileAboutSection(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();

  return (
    <SectionCard icon="chatbubble-ellipses" title={t('profile.edit.about')}>
      <FormTextField
        control={control}
        name="bio"
        label={t('profile.edit.bio')}
        placeholder={t('profile.edit.bioPlaceholder')}
        maxCodePoints={LIMITS.bio.max}
        multiline
      />
      <LanguagesField />
    </SectionCard>
  );
}
