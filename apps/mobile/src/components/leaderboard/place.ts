import { formatNumber } from '@social-gym/domain/weight';

/** "#1,204". */
export function placeLabel(rank: number): string {
  return `#${formatNumber(rank)}`;
}
