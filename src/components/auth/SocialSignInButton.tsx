import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

// From Google's sign-in SDK for iOS. Its brand rules allow no other version of the logo.
import googleLogo from '../../../assets/google-logo.png';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { SocialProvider } from '../../lib/services/socialSignIn';
import { Button } from '../ui/Button';

interface SocialSignInButtonProps {
  provider: SocialProvider;
  /** The provider whose sign-in is in progress. */
  pendingProvider: SocialProvider | null;
  onPress: () => void;
}

export function SocialSignInButton({
  provider,
  pendingProvider,
  onPress,
}: SocialSignInButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { AppleButton } = useServices().socialSignIn;

  // Apple's own button has no loading or disabled state.
  if (provider === 'apple' && pendingProvider === null) {
    return <AppleButton isDark={isDark} onPress={onPress} />;
  }

  return (
    <Button
      variant={provider === 'apple' ? 'inverse' : 'outline'}
      leading={provider === 'google' && <Image source={googleLogo} style={styles.logo} />}
      label={t(`auth.signIn.${provider}`)}
      isLoading={pendingProvider === provider}
      isDisabled={pendingProvider !== null && pendingProvider !== provider}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  logo: { width: 20, height: 20 },
});
