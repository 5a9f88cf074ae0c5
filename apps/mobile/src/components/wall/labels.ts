import type { Post, TaggedLift } from '@social-gym/domain/wall';
import { formatSet, type Unit } from '@social-gym/domain/weight';

/** "Bench Press 130 × 5 · PR". */
export function liftLabel(lift: TaggedLift, unit: Unit): string {
  return `${lift.exerciseName} ${formatSet(lift, unit, lift.equipment)}${lift.isPR ? ' · PR' : ''}`;
}

/** What a screen reader says for a post's picture. */
export function postLabel({ mediaType, author, caption }: Post): string {
  return `${mediaType === 'video' ? 'Video' : 'Photo'} by @${author.handle}${caption && `: ${caption}`}`;
}
