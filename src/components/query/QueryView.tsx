import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { Banner } from '../ui/Banner';
import { ErrorState } from '../ui/ErrorState';
import { ScrollContent } from '../ui/ScrollContent';
import { SkeletonList } from '../ui/SkeletonList';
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
  const { t } = useTranslation();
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

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

function StaleDataBanner({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  if (isOffline) return <OfflineBanner savedAt={query.dataUpdatedAt} style={styles.banner} />;
  if (!query.error) return null;

  return (
    <Banner
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm, marginBottom: spacing.xs },
});
