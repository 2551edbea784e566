import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatLanguageNames,
  LANGUAGE_NAMES,
  SPOKEN_LANGUAGES,
} from '../../constants/spokenLanguages';
import type { ProfileFormValues } from '../../lib/utils/profileForm';
import { toggleItem } from '../../lib/utils/selection';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { SelectField } from '../ui/SelectField';
import { Sheet } from '../ui/Sheet';

/** Edits `languages` of the nearest FormProvider's form. */
export function LanguagesField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<ProfileFormValues, 'languages'>({ name: 'languages' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SelectField
        icon="globe-outline"
        label={t('profile.edit.languages')}
        placeholder={t('profile.edit.languagesPlaceholder')}
        value={formatLanguageNames(field.value) || undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('profile.edit.languages')}
        footer={<Button label={t('common.done')} onPress={() => setIsSheetVisible(false)} />}
        onClose={() => setIsSheetVisible(false)}
      >
        <View>
          {SPOKEN_LANGUAGES.map((language) => (
            <ChoiceRow
              key={language}
              role="checkbox"
              label={LANGUAGE_NAMES[language]}
              isChecked={field.value.includes(language)}
              onPress={() => field.onChange(toggleItem(field.value, language))}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
