import { useIsRestoring } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useMeQuery } from '../../lib/hooks/useAccount';
import { Spinner } from '../ui/Spinner';
import { SunupMark } from '../ui/SunupMark';
import { AccountErrorScreen } from './AccountErrorScreen';

/** Renders `children` once the account is available, from the saved cache or from the server. */
export function AccountGate({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const isRestoring = useIsRestoring();
  const { data: me, error, refetch } = useMeQuery();

  if (me && !isRestoring) return children;
  if (error) return <AccountErrorScreen error={error} onRetry={() => void refetch()} />;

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
