import { z } from 'zod';

import { idSchema } from '../api';

const targetTypeSchema = z.enum(['workout', 'post'], 'targetType must be workout or post.');

/** Something that can be cheered and commented on. */
export const reactionTargetSchema = z.object({ type: targetTypeSchema, id: idSchema });
export type ReactionTarget = z.output<typeof reactionTargetSchema>;

export const targetParams = z.object({ targetType: targetTypeSchema, targetId: idSchema });
export type TargetParams = z.output<typeof targetParams>;

export function paramsOfTarget({ type, id }: ReactionTarget): TargetParams {
  return { targetType: type, targetId: id };
}

export function targetOfParams({ targetType, targetId }: TargetParams): ReactionTarget {
  return { type: targetType, id: targetId };
}

/** What a socket watches to hear of a target's totals. */
export function topicOf({ type, id }: ReactionTarget): string {
  return `${type}/${id}`;
}

/** A target's totals, and whether the viewer's own cheer is among them. */
export const reactionsSchema = z.object({
  cheerCount: z.number(),
  commentCount: z.number(),
  cheered: z.boolean(),
});
export type Reactions = z.output<typeof reactionsSchema>;
