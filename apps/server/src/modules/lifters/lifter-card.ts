import type { LifterCard } from '@social-gym/domain/lifter';

import type { Context } from '../../context';
import { raw, sql, type Sql } from '../../db/sql';
import { mediaLink, type LinkHolder } from '../media/media.links';

export interface LifterCardRow extends Omit<LifterCard, 'avatarUrl'> {
  avatarMediaId: string | null;
}

/** A `LifterCardRow` as one column, from the `users` row with this alias. */
export function lifterCardColumn(alias: string): Sql {
  const u = raw(alias);
  return sql`json_build_object('id', ${u}.id, 'handle', ${u}.handle,
    'displayName', ${u}.display_name, 'avatarMediaId', ${u}.avatar_media_id)`;
}

export function avatarUrl(
  context: Context,
  viewer: LinkHolder,
  avatarMediaId: string | null,
): string | null {
  return avatarMediaId && mediaLink(context, viewer, avatarMediaId, 'thumb');
}

export function toLifterCard(
  context: Context,
  viewer: LinkHolder,
  { avatarMediaId, ...card }: LifterCardRow,
): LifterCard {
  return { ...card, avatarUrl: avatarUrl(context, viewer, avatarMediaId) };
}
