import { useIsRestoring } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useMeQuery } from '../../lib/hooks/useAccount';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';
import { SunupMark } from '../ui/SunupMark';

/** Renders `children` once the saved cache is restored and holds the account, or the server sent it. */
export function AccountGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const isRestoring = useIsRestoring();
  const query = useMeQuery();

  if (query.data && !isRestoring) return children;

  return (
    <Screen>
      {query.error ? (
        <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
      ) : (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
          <SunupMark width={112} />
          <ActivityIndicator aria-hidden color={colors.primary} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
});
