/** The paging options of an infinite query over a `{ items, nextCursor }` route. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { nextCursor: string | null }>(page: Page): string | null =>
    page.nextCursor,
};
