/** Concatenates the items of an infinite query's pages. */
export function flattenPages<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
