import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useSocialSignIn } from '../../lib/hooks/useAuth';
import { ErrorBanner } from '../query/ErrorBanner';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { SocialSignInButton } from './SocialSignInButton';

export function SocialSignInButtons(): ReactElement | null {
  const { t } = useTranslation();
  const { providers } = useServices().socialSignIn;
  const {
    mutate: signInWithProvider,
    isPending,
    variables: selectedProvider,
    error,
  } = useSocialSignIn();

  if (providers.length === 0) return null;

  return (
    <>
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <AppText variant="caption" color="textMuted">
          {t('auth.signIn.or')}
        </AppText>
        <Divider style={styles.line} />
      </View>
      <ErrorBanner error={error} />
      {providers.map((provider) => (
        <SocialSignInButton
          key={provider}
          provider={provider}
          pendingProvider={isPending ? selectedProvider : null}
          onPress={() => signInWithProvider(provider)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: { flex: 1 },
});
