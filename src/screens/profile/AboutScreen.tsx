import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PublicPageRow } from '../../components/profile/PublicPageRow';
import { AppText } from '../../components/ui/AppText';
import { LinkRow } from '../../components/ui/LinkRow';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SettingsGroup } from '../../components/ui/SettingsGroup';
import { StackHeader } from '../../components/ui/StackHeader';
import { SunupMark } from '../../components/ui/SunupMark';
import { spacing } from '../../constants/theme';
import { useOpenUrl } from '../../lib/hooks/useOpenUrl';

const CREDITS = [
  { name: 'geoNames', url: 'https://www.geonames.org/' },
  { name: 'inter', url: 'https://rsms.me/inter/' },
  { name: 'ionicons', url: 'https://ionic.io/ionicons' },
  { name: 'materialIcons', url: 'https://pictogrammers.com/library/mdi/' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const version = Constants.expoConfig?.version;

  return (
    <ScrollScreen header={<StackHeader title={t('settings.about.title')} />}>
      <View style={styles.brand}>
        <SunupMark width={88} />
        <AppText variant="display">{t('auth.appName')}</AppText>
        <AppText color="textMuted" align="center">
          {t('auth.tagline')}
        </AppText>
        {version !== undefined && (
          <AppText variant="caption" color="textMuted">
            {t('settings.about.version', { version })}
          </AppText>
        )}
      </View>
      <SettingsGroup>
        <PublicPageRow page="terms" />
        <PublicPageRow page="privacy" />
      </SettingsGroup>
      <SettingsGroup title={t('settings.about.credits')}>
        {CREDITS.map(({ name, url }) => (
          <LinkRow
            key={name}
            isExternal
            label={t(`settings.about.${name}`)}
            description={t(`settings.about.${name}Description`)}
            onPress={() => openUrl(url)}
          />
        ))}
      </SettingsGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
});
