import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../lib/hooks/useIsShortWindow';
import { AppText } from '../ui/AppText';
import { SunupMark } from '../ui/SunupMark';

export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const markWidth = useIsShortWindow() ? 72 : 112;

  return (
    <View style={styles.header}>
      <SunupMark width={markWidth} />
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
  tagline: { maxWidth: 290, fontSize: 18, lineHeight: 24 },
});
