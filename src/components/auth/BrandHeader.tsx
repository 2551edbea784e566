import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { SunupMark } from '../ui/SunupMark';

export function BrandHeader(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <SunupMark width={112} />
      <AppText role="heading" variant="hero">
        {t('auth.appName')}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.tagline}>
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes the spare height, which puts the form within reach of the thumb.
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.lg,
  },
  tagline: { maxWidth: 250, fontSize: 18, lineHeight: 24 },
});
