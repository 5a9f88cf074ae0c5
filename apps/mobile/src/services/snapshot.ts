import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The usual size of a story, in pixels. */
const STORY = { width: 1080, height: 1920 };

/**
 * The width at which to lay a story out. A capture has only the pixels that the view has on this
 * screen, and scaling it up would blur it.
 */
export function storyLayoutWidth(): number {
  const width = STORY.width / PixelRatio.get();
  if (Platform.OS !== 'web' || width % 9 === 0) return width;
  // A browser captures whole CSS pixels, and a multiple of 9 makes the height whole too. Scaling
  // down by a hair would blur as well, so a size that cannot be exact is doubled.
  return Math.ceil((2 * width) / 9) * 9;
}

/** Draws a view of `storyLayoutWidth`, which may be off the screen, and gives the PNG's URI. */
export async function captureStory(view: RefObject<View | null>): Promise<string> {
  // iOS takes the size in points, and the others in pixels.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const location = await captureRef(view, {
    format: 'png',
    width: STORY.width / pixelsPerUnit,
    height: STORY.height / pixelsPerUnit,
    result: Platform.OS === 'web' ? 'data-uri' : 'tmpfile',
    useRenderInContext: true,
  });
  return Platform.OS === 'ios' ? `file://${location}` : location;
}
