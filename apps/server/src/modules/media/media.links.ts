import type { MediaVariant } from '@social-gym/domain/media';
import { DAY_MS } from '@social-gym/domain/time';

import type { Context } from '../../context';
import type { Viewer } from '../../middlewares/authenticate';

export type LinkHolder = Pick<Viewer, 'id' | 'origin'>;

/** The parts of a link's address. */
export interface MediaLink {
  id: string;
  variant: MediaVariant;
  viewer: string;
  expires: string;
  signature: string;
}

function signedText({ id, variant, viewer, expires }: Omit<MediaLink, 'signature'>): string {
  return [id, variant, viewer, expires].join('/');
}

/** A link for one viewer. It stays the same all day, so it caches, and lasts one day longer. */
export function mediaLink(
  context: Context,
  viewer: LinkHolder,
  mediaId: string,
  variant: MediaVariant,
): string {
  const expires = String((Math.floor(context.now().getTime() / DAY_MS) + 2) * DAY_MS);
  const text = signedText({ id: mediaId, variant, viewer: viewer.id, expires });
  const signature = context.signer.sign('media', text);
  return `${viewer.origin}/api/media/${mediaId}/${variant}?viewer=${viewer.id}&expires=${expires}&signature=${signature}`;
}

export function isValidLink(context: Context, link: MediaLink): boolean {
  const isCurrent = Number(link.expires) > context.now().getTime();
  return isCurrent && context.signer.verify('media', signedText(link), link.signature);
}
