import { idSchema, type Page } from '@social-gym/domain/api';
import {
  distributionOf,
  exclusionOf,
  passingSet,
  rankOf,
  totalOf,
  type Board,
  type BoardQuery,
  type BoardRow,
  type OwnStanding,
  type Tally,
} from '@social-gym/domain/leaderboard';
import { e1rmTenths } from '@social-gym/domain/record';
import { localDateOf } from '@social-gym/domain/time';
import { DEFAULT_STEP } from '@social-gym/domain/weight';
import { z } from 'zod';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { readCursor, toPage, writeCursor } from '../../http/cursor';
import type { Viewer } from '../../middlewares/authenticate';
import { toLifterCard } from '../lifters/lifter-card';
import {
  findKeys,
  findOwnRow,
  findRows,
  findTally,
  type OwnRow,
  type RowKey,
  type View,
} from './board.queries';
import { cellsOf } from './cells';

const BEYOND_ANY_SCORE = 10_000;
const TOP: RowKey = [BEYOND_ANY_SCORE, ''];
const rowKey = z.tuple([z.int().min(0).max(BEYOND_ANY_SCORE), idSchema]);

function reasonFor(own: OwnRow, today: string): OwnStanding {
  if (own.entry) return { rank: null, reason: 'outside_filters' };
  return { rank: null, reason: exclusionOf(own, today) ?? (own.held ? 'under_review' : 'no_lift') };
}

function standingOf(
  entry: NonNullable<OwnRow['entry']>,
  held: OwnRow['held'],
  tally: Tally,
  plates: Parameters<typeof passingSet>[2],
): OwnStanding {
  return {
    rank: rankOf(tally, entry.score),
    e1rm: entry.score / 10,
    toPass: passingSet(tally, entry, plates),
    heldE1rm: held && e1rmTenths(held.weightKg, held.reps) / 10,
  };
}

/** The key after which a page must start to have this row in its middle. */
async function startAround(db: Db, view: View, key: RowKey, limit: number): Promise<RowKey> {
  const rowsAbove = Math.floor(limit / 2);
  return (await findKeys(db, view, 'above', key, rowsAbove + 1))[rowsAbove] ?? TOP;
}

async function cursorAbove(
  db: Db,
  view: View,
  start: RowKey,
  limit: number,
): Promise<string | null> {
  if (start[0] === BEYOND_ANY_SCORE) return null;
  const keys = await findKeys(db, view, 'above', start, limit);
  // A cursor must hold an id, and beyond every score any id will do.
  return writeCursor(keys[limit - 1] ?? [BEYOND_ANY_SCORE, view.viewerId]);
}

async function pageBelow(
  context: Context,
  viewer: Viewer,
  view: View,
  start: RowKey,
  limit: number,
): Promise<Page<Omit<BoardRow, 'rank'> & { score: number }>> {
  const keys = await findKeys(context.db, view, 'below', start, limit + 1);
  const userIds = keys.map(([, userId]) => userId);
  const rows = new Map(
    (await findRows(context.db, view, userIds)).map((row) => [row.lifter.id, row]),
  );
  const { items, nextCursor } = toPage(
    keys,
    limit,
    (key) => key,
    ([score, userId]) => {
      const row = rows.get(userId);
      // The viewer reported the lift or its lifter, or it left the board between the two reads.
      if (!row) return [];
      const { id: _id, ...card } = toLifterCard(context, viewer, row.lifter);
      return {
        score,
        userId,
        ...card,
        e1rm: score / 10,
        liftId: row.attemptId,
        videoPostId: row.videoPostId,
      };
    },
  );
  return { items: items.flat(), nextCursor };
}

export async function getBoard(
  context: Context,
  viewer: Viewer,
  asked: BoardQuery,
): Promise<Board> {
  const { db } = context;
  const { limit, unit = viewer.unit, step = DEFAULT_STEP[unit] } = asked;
  const view = { ...asked, viewerId: viewer.id };
  const cursor = readCursor(asked.cursor, rowKey);

  const own = await findOwnRow(db, view);
  const entry = own.entry && cellsOf(view).includes(own.entry.cell) ? own.entry : undefined;
  const start =
    cursor ??
    (asked.around && entry ? await startAround(db, view, [entry.score, viewer.id], limit) : TOP);
  const [tally, page, previousCursor] = await Promise.all([
    findTally(db, view),
    pageBelow(context, viewer, view, start, limit),
    asked.around ? cursorAbove(db, view, start, limit) : null,
  ]);

  return {
    items: page.items.map(({ score, ...row }) => ({ rank: rankOf(tally, score), ...row })),
    nextCursor: page.nextCursor,
    previousCursor,
    total: totalOf(tally),
    me: entry
      ? standingOf(entry, own.held, tally, { step, unit })
      : reasonFor(own, localDateOf(context.now(), viewer.timeZone)),
    distribution: distributionOf(tally, entry?.score),
  };
}
