import { useIsRestoring } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useMeQuery } from '../../lib/hooks/useAccount';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Spinner } from '../ui/Spinner';
import { SunupMark } from '../ui/SunupMark';

/** Renders `children` once the account is available, from the saved cache or from the server. */
export function AccountGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const isRestoring = useIsRestoring();
  const { data: me, error, refetch } = useMeQuery();

  if (me && !isRestoring) return children;

  if (error) {
    return (
      <ScrollScreen header={null}>
        <EmptyState title={t('errors.accountLoadFailed')} message={getErrorMessage(error)}>
          <Button icon="refresh" label={t('common.retry')} onPress={() => void refetch()} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  // The mark has the size and position that it has on the splash screen, which this view replaces.
  return (
    <View style={styles.loading}>
      <SunupMark width={112} />
      <Spinner style={styles.spinner} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  spinner: { position: 'absolute', top: '62%' },
}));
