import type { Page } from '@social-gym/domain/api';
import { idSchema, instantSchema } from '@social-gym/domain/api';
import { z } from 'zod';

import { invalid } from './errors';

/** The usual key of a list that runs newest first. */
export const timeAndId = z.tuple([instantSchema('cursor'), idSchema]);

export function writeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** The sort key of the last row of the previous page. Lists never page by offset. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'cursor is damaged. Start again without it.');
  }
}

/** Takes up to `limit + 1` rows: the extra one only shows that there is a next page. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last === undefined ? null : writeCursor(keyOf(last)),
  };
}
