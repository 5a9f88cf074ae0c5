import { DAY_MS } from '@social-gym/domain/time';

import type { Context } from '../../context';
import type { Viewer } from '../../middlewares/authenticate';

export type MediaVariant = 'full' | 'thumb' | 'poster';

export type LinkHolder = Pick<Viewer, 'id' | 'origin'>;

const signedText = (mediaId: string, variant: string, viewerId: string, expires: number): string =>
  [mediaId, variant, viewerId, expires].join('/');

/** A link for one viewer. It stays the same all day, so it caches, and lasts one day longer. */
export function mediaLink(
  context: Context,
  viewer: LinkHolder,
  mediaId: string,
  variant: MediaVariant,
): string {
  const expires = (Math.floor(context.now().getTime() / DAY_MS) + 2) * DAY_MS;
  const signature = context.signer.sign('media', signedText(mediaId, variant, viewer.id, expires));
  return `${viewer.origin}/api/media/${mediaId}/${variant}?viewer=${viewer.id}&expires=${expires}&signature=${signature}`;
}
