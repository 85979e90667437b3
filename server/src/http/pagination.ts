import { z } from 'zod';

const PAGE_SIZE = 30;
/** A page's query reads one extra row, whose presence means that another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The optional `cursor` query parameter, decoded into the sort key that `toPage` encoded. */
export function createCursorSchema<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
): z.ZodOptional<z.ZodType<SortKey, string>> {
  return z
    .string()
    .transform((cursor, context) => {
      try {
        return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      } catch {
        context.addIssue('Refresh the list and try again');
        return z.NEVER;
      }
    })
    .optional();
}

export function toPage<Item>(rows: Item[], getSortKey: (item: Item) => unknown): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem !== undefined && rows.length > PAGE_SIZE;
  return {
    items,
    nextCursor: hasNextPage ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') : null,
  };
}
