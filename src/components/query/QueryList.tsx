import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../lib/hooks/useBottomInset';
import { Button } from '../ui/Button';
import { ScrollContent } from '../ui/ScrollContent';
import { ScrollEdge } from '../ui/ScrollEdge';
import { QueryView, type QueryState } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

interface PagingState {
  hasNextPage: boolean;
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
  onScroll,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const refreshControl = useRefreshControl(query);
  const paddingBottom = useBottomInset();
  useScrollToTop(listRef);

  function fetchNextPage(): void {
    void query.fetchNextPage?.({ cancelRefetch: false });
  }

  function handleEndReached(): void {
    // FlashList reports the end again for every new `items` array, which would repeat a failing request.
    if (query.hasNextPage && !query.error) fetchNextPage();
  }

  // For a page that failed to load, or whose turn came during a refetch.
  const nextPageButton = (
    <Button
      variant="text"
      label={t(query.isFetching ? 'common.loading' : 'common.showMore')}
      isLoading={query.isFetching}
      onPress={fetchNextPage}
    />
  );

  function renderContent(): ReactElement {
    if (items.length === 0) {
      return (
        <ScrollContent refreshControl={refreshControl} onScroll={onScroll} style={listProps.style}>
          {listProps.ListHeaderComponent}
          {empty}
        </ScrollContent>
      );
    }

    return (
      <ScrollEdge onScroll={onScroll}>
        {(handleScroll) => (
          <FlashList
            ref={listRef}
            data={items}
            refreshControl={refreshControl}
            onScroll={handleScroll}
            onEndReached={handleEndReached}
            onEndReachedThreshold={1}
            // FlashList anchors the first visible row by default, which hides a row inserted above it.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={isFullBleed ? undefined : RowGap}
            ListFooterComponent={query.hasNextPage ? nextPageButton : ListFooterComponent}
            contentContainerStyle={[!isFullBleed && styles.content, { paddingBottom }]}
            {...listProps}
          />
        )}
      </ScrollEdge>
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
});
