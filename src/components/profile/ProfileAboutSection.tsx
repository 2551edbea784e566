import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../constants/limits';
import { LANGUAGE_NAMES, SPOKEN_LANGUAGES } from '../../constants/spokenLanguages';
import type { ProfileFormValues } from '../../lib/utils/profileForm';
import { toggleItem } from '../../lib/utils/selection';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { SectionCard } from '../ui/SectionCard';

export function ProfileAboutSection(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  const { field: languages } = useController({ control, name: 'languages' });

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
      <Field label={t('profile.edit.languages')}>
        <ChipGroup>
          {SPOKEN_LANGUAGES.map((language) => (
            <Chip
              key={language}
              role="checkbox"
              label={LANGUAGE_NAMES[language]}
              isSelected={languages.value.includes(language)}
              onPress={() => languages.onChange(toggleItem(languages.value, language))}
            />
          ))}
        </ChipGroup>
      </Field>
    </SectionCard>
  );
}
