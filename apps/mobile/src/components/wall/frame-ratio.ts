/** Taller or wider media is cropped here, and shown whole in the viewer. */
export function frameRatio({ width, height }: { width: number; height: number }): number {
  return Math.max(4 / 5, Math.min(16 / 9, width / height || 1));
}
