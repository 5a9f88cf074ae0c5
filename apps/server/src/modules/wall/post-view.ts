import { catalogueExercise } from '@social-gym/domain/catalogue';
import type { MediaVariant } from '@social-gym/domain/media';
import type { Post, TaggedLift } from '@social-gym/domain/wall';

import type { Context } from '../../context';
import { toLifterCard } from '../lifters/lifter-card';
import { mediaLink, type LinkHolder } from '../media/media.links';
import type { PostRow } from './wall.queries';

function liftOf({ exerciseId, customExercise, set, isRecord }: PostRow): TaggedLift | null {
  const exercise = exerciseId && (catalogueExercise(exerciseId) ?? customExercise);
  if (!exercise || !set) return null;
  const { name: exerciseName, equipment } = exercise;
  return { exerciseName, equipment, weightKg: set.weightKg, reps: set.reps, isPR: isRecord };
}

export function toPost(context: Context, viewer: LinkHolder, row: PostRow): Post {
  const linkTo = (variant: MediaVariant): string =>
    mediaLink(context, viewer, row.mediaId, variant);
  const hasFrame = row.hasCopy && row.hasPlainPoster;
  return {
    ...row,
    author: toLifterCard(context, viewer, row.author),
    mediaUrl: linkTo(row.hasCopy ? '720p' : 'full'),
    thumbUrl: linkTo(hasFrame ? 'frame-thumb' : 'thumb'),
    posterUrl: row.mediaType === 'video' ? linkTo(hasFrame ? 'frame' : 'poster') : null,
    lift: liftOf(row),
  };
}
