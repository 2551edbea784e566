import type { TestUser } from './users.ts';

/** Follows nextCursor to the end of a list. */
export async function fetchAllItems<Item>(user: TestUser, path: string, query: object = {}) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const response = await user.get(path, { ...query, cursor }).expect(200);
    items.push(...response.body.items);
    cursor = response.body.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
