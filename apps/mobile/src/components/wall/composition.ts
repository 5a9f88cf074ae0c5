import type { SetTag } from '@social-gym/domain/wall';
import { router } from 'expo-router';
import { create } from 'zustand';

import { createSavedStore } from '@/data/saved-store';
import type { PickedMedia } from '@/services/media-picker';

import { chooseMedia } from './choose-media';

/** What was typed in the composer. It outlasts a swipe back, a refused file and a restart. */
export const useComposedCaption = createSavedStore('composer', { caption: '' });

interface Composition {
  media: PickedMedia | null;
  tag: SetTag | null;
  /** The refused draft whose place the new post takes. */
  replacedDraftId: string | null;
}

export const NOTHING_COMPOSED: Composition = { media: null, tag: null, replacedDraftId: null };

export const useComposition = create<Composition>(() => NOTHING_COMPOSED);

interface PostStart extends Partial<Omit<Composition, 'media'>> {
  caption?: string;
}

/** Opens the picker, and then the composer. */
export async function startPost(start: PostStart = {}): Promise<void> {
  const { caption, ...given } = start;
  const media = await chooseMedia(['photo', 'video']);
  if (!media) return;
  if (caption) useComposedCaption.setState({ caption });
  useComposition.setState({ ...NOTHING_COMPOSED, ...given, media });
  router.push('/compose');
}
