import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useOpenPublicPage } from '../../lib/hooks/useOpenPublicPage';
import { AppText } from '../ui/AppText';
import { TextLink } from '../ui/TextLink';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const openPublicPage = useOpenPublicPage();

  return (
    <View style={styles.row}>
      <TextLink role="link" label={t('auth.terms')} onPress={() => openPublicPage('terms')} />
      <AppText aria-hidden color="textMuted">
        ·
      </AppText>
      <TextLink role="link" label={t('auth.privacy')} onPress={() => openPublicPage('privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.compactControl,
  },
});
