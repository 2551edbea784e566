import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SettingsGroup } from '../../components/ui/SettingsGroup';
import { StackHeader } from '../../components/ui/StackHeader';
import { LANGUAGE_NAMES } from '../../constants/spokenLanguages';
import { useLanguage } from '../../lib/hooks/useLanguage';
import { getDeviceLanguage, LANGUAGES } from '../../lib/i18n';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { preference, setPreference } = useLanguage();

  return (
    <ScrollScreen header={<StackHeader title={t('settings.language.title')} />}>
      <SettingsGroup role="radiogroup" footer={t('settings.language.footer')}>
        <ChoiceRow
          role="radio"
          label={t('settings.language.device')}
          description={LANGUAGE_NAMES[getDeviceLanguage()]}
          isChecked={preference === 'device'}
          onPress={() => setPreference('device')}
        />
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            role="radio"
            label={LANGUAGE_NAMES[language]}
            isChecked={preference === language}
            onPress={() => setPreference(language)}
          />
        ))}
      </SettingsGroup>
    </ScrollScreen>
  );
}
