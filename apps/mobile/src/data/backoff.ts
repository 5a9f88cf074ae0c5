/** 1 s, doubling up to 30 s, spread out so that a gym full of phones does not retry in step. */
export function backoffMs(failures: number): number {
  return Math.min(30_000, 1000 * 2 ** (failures - 1)) * (0.75 + Math.random() / 2);
}
