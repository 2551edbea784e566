import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeInput } from '../../components/auth/CodeInput';
import { ResendCode } from '../../components/auth/ResendCode';
import { ErrorBanner } from '../../components/query/ErrorBanner';
import { AppText } from '../../components/ui/AppText';
import { FormScreen } from '../../components/ui/FormScreen';
import { IconCircle } from '../../components/ui/IconCircle';
import { Spinner } from '../../components/ui/Spinner';
import { StackHeader } from '../../components/ui/StackHeader';
import { spacing } from '../../constants/theme';
import { hasErrorCode } from '../../lib/api/apiError';
import { useVerifyCode } from '../../lib/hooks/useAuth';
import { useIsShortWindow } from '../../lib/hooks/useIsShortWindow';
import { clearPendingSignIn } from '../../lib/session/pendingSignIn';
import { CODE_LENGTH } from '../../lib/utils/signInCode';
import type { RootScreenProps } from '../../navigation/types';

/** Lets a long email address wrap before its @ instead of inside the domain. */
const ZERO_WIDTH_SPACE = '\u200B';

export function EnterCodeScreen({ route, navigation }: RootScreenProps<'EnterCode'>): ReactElement {
  const { email, sentAtMs } = route.params;
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { mutate: verifyCode, reset: resetVerification, isPending, error } = useVerifyCode(email);
  const [code, setCode] = useState('');
  const isCodeRejected =
    hasErrorCode(error, 'code_incorrect') || hasErrorCode(error, 'code_expired');

  useEffect(
    () => navigation.addListener('beforeRemove', () => void clearPendingSignIn()),
    [navigation],
  );

  function handleCodeChange(nextCode: string): void {
    // Autofill can report the same text twice, and each attempt counts against the code.
    if (isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
    else resetVerification();
  }

  return (
    <FormScreen background="surface" header={<StackHeader />}>
      {/* On a short screen, the icon would push the error and the resend button under the keyboard. */}
      {!isShortWindow && (
        <View style={styles.section}>
          <IconCircle icon="mail-open-outline" size={96} />
        </View>
      )}
      <View style={styles.section}>
        <AppText role="heading" variant="display" align="center" style={styles.title}>
          {t('auth.code.title')}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('auth.code.sentTo')}
        </AppText>
        <AppText variant="bodyStrong" align="center" style={styles.email}>
          {email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
        </AppText>
      </View>
      <CodeInput value={code} isInvalid={isCodeRejected} onChange={handleCodeChange} />
      <ErrorBanner error={error} onRetry={isCodeRejected ? undefined : () => verifyCode(code)} />
      {isPending && <Spinner label={t('auth.code.verifying')} />}
      <ResendCode
        // Restarts the countdown.
        key={sentAtMs}
        email={email}
        sentAtMs={sentAtMs}
        onCodeSent={(pendingSignIn) => {
          handleCodeChange('');
          navigation.setParams(pendingSignIn);
        }}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', paddingBottom: spacing.sm },
  title: { marginBottom: spacing.sm },
  email: { maxWidth: '100%' },
});
