import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from '../api/models';

/** Concatenates the items of an infinite query's pages. */
export function flattenPages<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Applies `mapItem` to every item of an infinite query's cached pages. */
export function mapPageItems<Item, Param>(
  data: InfiniteData<Page<Item>, Param> | undefined,
  mapItem: (item: Item) => Item,
): InfiniteData<Page<Item>, Param> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: page.items.map(mapItem) })),
    }
  );
}
