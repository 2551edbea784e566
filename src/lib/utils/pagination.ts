/** Options for an infinite query over one of the API's cursor-paged lists. */
export const cursorPagination = {
  // Not undefined, which the persisted cache would restore as null.
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

/** Concatenates the items of an infinite query's pages. */
export function flattenPages<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
