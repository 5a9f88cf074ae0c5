import { idSchema, plainDateSchema, type Page, type PageQuery } from '@social-gym/domain/api';
import type { Wrap, WrapSummary } from '@social-gym/domain/wrap';
import { z } from 'zod';

import type { Db } from '../../db/sql';
import { readCursor, toPage } from '../../http/cursor';
import { notFound } from '../../http/errors';
import { findWrap, findWraps } from './wraps.queries';

const endAndId = z.tuple([plainDateSchema('cursor'), idSchema]);

export async function listWraps(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<WrapSummary>> {
  const rows = await findWraps(db, userId, readCursor(cursor, endAndId), limit + 1);
  return toPage(
    rows,
    limit,
    ({ end, id }) => [end, id],
    (row) => row,
  );
}

export async function getWrap(db: Db, userId: string, id: string): Promise<Wrap> {
  const wrap = await findWrap(db, userId, id);
  if (!wrap) throw notFound('wrap');
  return { ...wrap, prIds: wrap.records.map(({ setId }) => setId) };
}
