import type { MediaType } from '@social-gym/domain/media';
import { Linking } from 'react-native';

import { confirm, toast } from '@/components/ui';
import { messageOf } from '@/data/api-failure';
import { pickMedia, type PickedMedia } from '@/services/media-picker';

async function explainDenial(): Promise<void> {
  const wantsSettings = await confirm({
    title: 'Photo access is off',
    message:
      'Social Gym needs access to your photos and videos to post the ones that you pick. You can allow it in Settings.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (wantsSettings) await Linking.openSettings();
}

/** Opens the picker. Resolves to null when nothing was chosen, having said why if need be. */
export async function chooseMedia(types: MediaType[]): Promise<PickedMedia | null> {
  try {
    const picked = await pickMedia(types);
    if (picked === 'denied') await explainDenial();
    return typeof picked === 'string' ? null : picked;
  } catch (error) {
    toast(messageOf(error), { tone: 'danger' });
    return null;
  }
}
