import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts, type FontSource } from 'expo-font';
import { Platform } from 'react-native';

const textFaces = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  BarlowCondensed_700Bold,
};

const sources: Record<string, FontSource> = { ...Ionicons.font };
for (const [name, uri] of Object.entries(textFaces)) {
  sources[name] = Platform.OS === 'web' ? { uri, display: FontDisplay.SWAP } : uri;
}

function family(name: keyof typeof textFaces): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

/** Each weight is a family of its own, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: family('Inter_400Regular'),
  semibold: family('Inter_600SemiBold'),
  heavy: family('Inter_800ExtraBold'),
  figure: family('BarlowCondensed_700Bold'),
};

/** Loads the fonts and says whether to draw. A browser draws at once and swaps them in later. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(sources);
  return Platform.OS === 'web' || loaded || error !== null;
}
