import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../lib/hooks/useBottomInset';
import { ScrollContent } from '../ui/ScrollContent';
import { Spinner } from '../ui/Spinner';
import { QueryView, type QueryState } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

interface PagingState {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'ListHeaderComponent'> {
  query: QueryState<unknown> & Partial<PagingState>;
  items: readonly Item[];
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Removes the screen margins and the gap between rows. */
  isFullBleed?: boolean;
  /** Also shown above `empty`. */
  ListHeaderComponent?: ReactElement | null;
}

/** A QueryView whose content is a virtualized list with pull to refresh and paging. */
export function QueryList<Item>({
  query,
  items,
  empty,
  skeleton,
  isFullBleed = false,
  ListFooterComponent,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(query);
  const paddingBottom = useBottomInset();

  function handleEndReached(): void {
    if (query.hasNextPage) void query.fetchNextPage?.({ cancelRefetch: false });
  }

  function renderContent(): ReactElement {
    if (items.length === 0) {
      return (
        <ScrollContent refreshControl={refreshControl} style={listProps.style}>
          {listProps.ListHeaderComponent}
          {empty}
        </ScrollContent>
      );
    }

    return (
      <FlashList
        data={items}
        refreshControl={refreshControl}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        // FlashList anchors the first visible row by default, which hides a row inserted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={isFullBleed ? undefined : RowGap}
        ListFooterComponent={
          query.isFetchingNextPage ? <Spinner style={styles.spinner} /> : ListFooterComponent
        }
        contentContainerStyle={[!isFullBleed && styles.content, { paddingBottom }]}
        {...listProps}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {renderContent}
    </QueryView>
  );
}

function RowGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  gap: { height: spacing.md },
  spinner: { padding: spacing.lg },
});
