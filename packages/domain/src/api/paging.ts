import { z } from 'zod';

export const MAX_PAGE_SIZE = 100;
const LIMIT_RULE = `limit must be a whole number, 1–${MAX_PAGE_SIZE}.`;

export const pageQuery = z.object({
  cursor: z.string().max(500, 'cursor is damaged. Start again without it.').optional(),
  limit: z.coerce
    .number<number>(LIMIT_RULE)
    .int(LIMIT_RULE)
    .min(1, LIMIT_RULE)
    .max(MAX_PAGE_SIZE, LIMIT_RULE)
    .default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Holds one page at a time, however long the list. */
export async function* everyItem<Item>(
  pageAt: (query: PageQuery) => Promise<Page<Item>>,
): AsyncGenerator<Item> {
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await pageAt({ cursor, limit: MAX_PAGE_SIZE });
    yield* page.items;
    cursor = page.nextCursor;
  }
}
