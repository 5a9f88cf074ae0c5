import { checkMediaLimits, type MediaType } from '@social-gym/domain/media';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

/** A file that the lifter chose. The system may remove it at any time. */
export interface PickedMedia {
  uri: string;
  mediaType: MediaType;
  /** 0 where the device cannot read the file. */
  width: number;
  height: number;
  /** The limit that it breaks, if any. */
  problem: string | null;
}

const PICKER_TYPES = { photo: 'images', video: 'videos' } as const;

export async function pickMedia(types: MediaType[]): Promise<PickedMedia | 'denied' | 'cancelled'> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: types.map((type) => PICKER_TYPES[type]),
  });
  if (!assets?.[0]) return 'cancelled';

  const { uri, type, width, height, fileSize: bytes, duration } = assets[0];
  const mediaType = type === 'video' ? 'video' : 'photo';
  // Browsers count in seconds, and give Infinity for a recording whose header has no length.
  const unitsPerSecond = Platform.OS === 'web' ? 1 : 1000;
  const durationSec = duration && Number.isFinite(duration) ? duration / unitsPerSecond : null;
  const problem = checkMediaLimits({ mediaType, bytes, width, height, durationSec });
  return { uri, mediaType, width, height, problem: problem?.message ?? null };
}
