import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BrandHeader } from '../../components/auth/BrandHeader';
import { EmailForm } from '../../components/auth/EmailForm';
import { LanguageToggle } from '../../components/auth/LanguageToggle';
import { PublicPageLinks } from '../../components/auth/PublicPageLinks';
import { SocialSignInButtons } from '../../components/auth/SocialSignInButtons';
import { Banner } from '../../components/ui/Banner';
import { Screen } from '../../components/ui/Screen';
import { spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { useBottomOffset } from '../../lib/hooks/useBottomInset';
import type { RootScreenProps } from '../../navigation/types';

/** Space below the caret for the email field's error and the submit button. */
const KEYBOARD_CLEARANCE = 124;

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  const { session } = useSession();
  const paddingBottom = useBottomOffset();
  const signedOutSession = session.status === 'signedOut' ? session : undefined;

  return (
    <Screen background="surface">
      <LinearGradient colors={gradients.sunrise} locations={[0, 0.65, 1]} style={styles.gradient} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <LanguageToggle />
        <BrandHeader />
        {signedOutSession?.hasExpired && <Banner message={t('errors.codes.unauthenticated')} />}
        <EmailForm
          defaultEmail={signedOutSession?.pendingSignIn?.email ?? ''}
          onCodeSent={(pendingSignIn) => navigation.navigate('EnterCode', pendingSignIn)}
        />
        <SocialSignInButtons />
        <PublicPageLinks pages={['terms', 'privacy', 'support']} />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '46%' },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
