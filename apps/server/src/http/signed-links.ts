import { DAY_MS } from '@social-gym/domain/time';

import type { Context } from '../context';
import type { Viewer } from '../middlewares/authenticate';

export type LinkHolder = Pick<Viewer, 'id' | 'origin'>;

/** The query of a signed link. */
export interface LinkProof {
  viewer: string;
  expires: string;
  signature: string;
}

function signedText(path: string, { viewer, expires }: Omit<LinkProof, 'signature'>): string {
  return JSON.stringify([path, viewer, expires]);
}

/** A link for one viewer. It stays the same all day, so it caches, and lasts one day longer. */
export function signedLink(context: Context, { id, origin }: LinkHolder, path: string): string {
  const expires = String((Math.floor(context.now().getTime() / DAY_MS) + 2) * DAY_MS);
  const signature = context.signer.sign('link', signedText(path, { viewer: id, expires }));
  return `${origin}/api${path}?viewer=${id}&expires=${expires}&signature=${signature}`;
}

export function isSignedLink(context: Context, path: string, proof: LinkProof): boolean {
  const isCurrent = Number(proof.expires) > context.now().getTime();
  return isCurrent && context.signer.verify('link', signedText(path, proof), proof.signature);
}
