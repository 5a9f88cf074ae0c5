import { z } from 'zod';

import { workoutSchema } from '../history';
import { lifterCardSchema, privacySchema } from '../lifter';
import { reactionsSchema } from '../reactions';

export const MAX_FOLLOWING = 5000;
/** Followers are counted this far, so that a profile costs the same however famous it is. */
export const FOLLOWER_COUNT_LIMIT = 10_000;

export const followStatusSchema = z.enum(['none', 'requested', 'following']);
export type FollowStatus = z.output<typeof followStatusSchema>;

export const sharedWorkoutSchema = workoutSchema.extend({
  ...reactionsSchema.shape,
  author: lifterCardSchema,
});
export type SharedWorkout = z.output<typeof sharedWorkoutSchema>;

export const lifterProfileSchema = lifterCardSchema.extend({
  privacy: privacySchema,
  /** Whether the viewer follows this lifter. */
  followStatus: followStatusSchema,
  followsYou: z.boolean(),
  /** Null for a stranger to a followers-only account. */
  stats: z
    .object({
      sharedWorkouts: z.number(),
      sharedVolumeKg: z.number(),
      /** The thresholds of the volume badges earned, which unshared workouts count towards. */
      badgesKg: z.array(z.number()),
      followers: z.number(),
      following: z.number(),
    })
    .nullable(),
});
export type LifterProfile = z.output<typeof lifterProfileSchema>;
