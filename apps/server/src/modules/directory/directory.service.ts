import { idSchema, textSchema, type Page, type PageQuery } from '@social-gym/domain/api';
import { nextVolumeBadgeKg, VOLUME_BADGES_KG } from '@social-gym/domain/badge';
import type { LifterCard } from '@social-gym/domain/lifter';
import type { LifterProfile } from '@social-gym/domain/social';
import { z } from 'zod';

import type { Context } from '../../context';
import { readCursor, toPage } from '../../http/cursor';
import { notFound } from '../../http/errors';
import type { Viewer } from '../../middlewares/authenticate';
import { toLifterCard } from '../lifters/lifter-card';
import { findLifters, findProfile } from './directory.queries';

const searchKey = z.tuple([z.literal([0, 1]), textSchema('cursor', 100), idSchema]);

export async function getProfile(
  context: Context,
  viewer: Viewer,
  userId: string,
): Promise<LifterProfile> {
  const row = await findProfile(context.db, viewer.id, userId);
  if (!row) throw notFound('lifter');
  const nextBadgeKg = nextVolumeBadgeKg(row.lifetimeKg) ?? Infinity;
  return {
    ...toLifterCard(context, viewer, row.lifter),
    privacy: row.privacy,
    followStatus: row.accepted === null ? 'none' : row.accepted ? 'following' : 'requested',
    followsYou: row.followsYou,
    stats: row.isOpen
      ? { ...row, badgesKg: VOLUME_BADGES_KG.filter((kg) => kg < nextBadgeKg) }
      : null,
  };
}

export async function searchLifters(
  context: Context,
  viewer: Viewer,
  { q, cursor, limit }: PageQuery & { q: string },
): Promise<Page<LifterCard>> {
  const after = readCursor(cursor, searchKey) ?? [0, '', ''];
  const rows = await findLifters(context.db, viewer.id, q.replace(/^@/, ''), after, limit + 1);
  return toPage(
    rows,
    limit,
    ({ source, term, lifter }) => [source, term, lifter.id],
    ({ lifter }) => toLifterCard(context, viewer, lifter),
  );
}
