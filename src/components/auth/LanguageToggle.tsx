import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../lib/hooks/useLanguage';
import { Chip } from '../ui/Chip';

/** Names the other language in that language, so that its readers recognise it. */
export function LanguageToggle(): ReactElement {
  const { t } = useTranslation();
  const { language, setPreference } = useLanguage();
  const otherLanguage = language === 'en' ? 'es' : 'en';

  return (
    <View style={styles.container}>
      <Chip
        icon="globe-outline"
        label={t('auth.languageName', { lng: otherLanguage })}
        onPress={() => setPreference(otherLanguage)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', justifyContent: 'flex-end' },
});
