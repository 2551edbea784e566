import { z } from 'zod';
import { idSchema } from './schemas.ts';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** The `cursor` query parameter: an opaque string that decodes to the last row's sort key. */
export function createCursorSchema<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
): z.ZodOptional<z.ZodType<SortKey, string>> {
  return z.string().transform(decodeCursor).pipe(sortKeySchema).optional();
}

export const cursorTimestampSchema = z.iso
  .datetime()
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date(0)));

export const timestampCursorSchema = createCursorSchema(z.tuple([cursorTimestampSchema, idSchema]));
export type TimestampCursor = z.output<typeof timestampCursorSchema>;

/** Builds a page from rows that were selected with `LIMIT pageSize + 1`. */
export function buildPage<Row, Item>(
  rows: Row[],
  getSortKey: (row: Row) => (string | number | Date)[],
  buildItem: (row: Row) => Item,
  pageSize: number = PAGE_SIZE,
): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map(buildItem),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}
