import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { QueryState } from './QueryView';

/** Returns a pull-to-refresh control that spins for the user's pull, not for background refetches. */
export function useRefreshControl(query: QueryState<unknown>): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      // iOS draws the spinner behind the content, where a tinted header would cover it.
      style={{ zIndex: 1 }}
    />
  );
}
