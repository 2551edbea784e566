import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRequestCode } from '../../lib/hooks/useAuth';
import type { PendingSignIn } from '../../lib/session/pendingSignIn';
import { showSuccessToast } from '../../lib/toast';
import { ErrorBanner } from '../query/ErrorBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeProps extends PendingSignIn {
  onCodeSent: (pendingSignIn: PendingSignIn) => void;
}

export function ResendCode({ email, sentAtMs, onCodeSent }: ResendCodeProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: requestCode, isPending, error } = useRequestCode();
  const remainingSeconds = useRemainingSeconds(sentAtMs + RESEND_DELAY_MS);

  function handleCodeSent(pendingSignIn: PendingSignIn): void {
    showSuccessToast(t('auth.code.resent'));
    onCodeSent(pendingSignIn);
  }

  if (remainingSeconds > 0) {
    return (
      <AppText variant="small" color="textMuted" align="center" style={styles.countdown}>
        {t('auth.code.resendIn', { seconds: String(remainingSeconds).padStart(2, '0') })}
      </AppText>
    );
  }

  return (
    <>
      <ErrorBanner error={error} />
      <View style={styles.resend}>
        <AppText variant="small" color="textMuted" align="center">
          {t('auth.code.spamHint')}
        </AppText>
        <Button
          isCompact
          variant="text"
          label={t('auth.code.resend')}
          isLoading={isPending}
          onPress={() => requestCode(email, { onSuccess: handleCodeSent })}
        />
      </View>
    </>
  );
}

/** Reads the clock on each tick, because timers stop while the user is in their mail app. */
function useRemainingSeconds(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isRunning = nowMs < deadlineMs;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return isRunning ? Math.ceil((deadlineMs - nowMs) / 1000) : 0;
}

const styles = StyleSheet.create({
  resend: { paddingTop: spacing.md },
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
