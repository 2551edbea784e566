import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { ErrorState } from '../ui/ErrorState';
import { LoadingView } from '../ui/LoadingView';
import { ScrollContent } from '../ui/ScrollContent';
import { SkeletonList } from '../ui/SkeletonList';
import { ErrorBanner } from './ErrorBanner';
import { OfflineBanner } from './OfflineBanner';

/** The fields that plain and infinite query results share. */
export type QueryState<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'dataUpdatedAt' | 'error' | 'isFetching'
> & {
  refetch: () => Promise<unknown>;
};

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, under a banner if it may be stale, or else its loading or error state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactElement {
  if (query.data === undefined) {
    return (
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    );
  }

  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}

/** Renders the loading or error state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
}: Omit<QueryViewProps<unknown>, 'children'>): ReactElement {
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  if (query.error) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        isOffline={isOffline}
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    );
  }

  return <LoadingView style={styles.skeleton}>{skeleton}</LoadingView>;
}

function StaleDataBanner({ query }: { query: QueryState<unknown> }): ReactElement {
  const isOffline = useIsOffline();

  if (isOffline) return <OfflineBanner savedAt={query.dataUpdatedAt} style={styles.banner} />;
  return <ErrorBanner error={query.error} onRetry={query.refetch} style={styles.banner} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm, marginBottom: spacing.xs },
});
