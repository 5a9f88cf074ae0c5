import type { MediaVariant } from '@social-gym/domain/media';

import type { Context } from '../../context';
import { isSignedLink, signedLink, type LinkHolder, type LinkProof } from '../../http/signed-links';

export type { LinkHolder };

/** The parts of a link's address. */
export interface MediaLink extends LinkProof {
  id: string;
  variant: MediaVariant;
}

function pathOf(mediaId: string, variant: MediaVariant): string {
  return `/media/${mediaId}/${variant}`;
}

export function mediaLink(
  context: Context,
  viewer: LinkHolder,
  mediaId: string,
  variant: MediaVariant,
): string {
  return signedLink(context, viewer, pathOf(mediaId, variant));
}

export function isValidLink(context: Context, link: MediaLink): boolean {
  return isSignedLink(context, pathOf(link.id, link.variant), link);
}
