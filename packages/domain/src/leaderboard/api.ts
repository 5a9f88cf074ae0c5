import { z } from 'zod';

import { endpoint, idParams, pageOf, pageQuery, userIdParams } from '../api';
import { RANKED_LIFTS } from '../exercise/schema';
import { unitSchema } from '../weight/units';
import { AGE_BANDS, BOARD_GENDERS, WEIGHT_CLASSES } from './classes';

function oneOf<const Values extends readonly string[]>(
  name: string,
  values: Values,
): z.ZodEnum<z.core.util.ToEnum<Values[number]>> {
  return z.enum(values, `${name} must be one of ${values.join(', ')}.`);
}

const liftSchema = oneOf('lift', RANKED_LIFTS);

/** Which board to show. */
export const boardChoiceSchema = z.object({
  lift: liftSchema,
  ageBand: oneOf('ageBand', AGE_BANDS).optional(),
  gender: oneOf('gender', BOARD_GENDERS).optional(),
  weightClass: oneOf('weightClass', WEIGHT_CLASSES).optional(),
  scope: oneOf('scope', ['everyone', 'following']).optional(),
});
export type BoardChoice = z.output<typeof boardChoiceSchema>;

const STEP_RULE = 'step must be 0.01–500.';

const boardQuery = z.strictObject(
  {
    ...boardChoiceSchema.shape,
    ...pageQuery.shape,
    /** Starts half a page above the caller's own row. */
    around: oneOf('around', ['me']).optional(),
    /** The plate step of `me.toPass`, in `unit`. Both default to the caller's usual ones. */
    step: z.coerce.number<number>(STEP_RULE).min(0.01, STEP_RULE).max(500, STEP_RULE).optional(),
    unit: unitSchema.optional(),
  },
  {
    // A misspelt filter would otherwise pass for a wider board.
    error: (issue) =>
      issue.code === 'unrecognized_keys' ? `Unknown filter: ${issue.keys.join(', ')}.` : undefined,
  },
);
export type BoardQuery = z.output<typeof boardQuery>;

const rowSchema = z.object({
  rank: z.number(),
  userId: z.string(),
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  /** In kg, to 0.1. */
  e1rm: z.number(),
  /** Names the ranking set in a report, and tells nothing of its workout. */
  liftId: z.string(),
  /** A Wall video of the ranking set. */
  videoPostId: z.string().nullable(),
});
export type BoardRow = z.output<typeof rowSchema>;

const standingSchema = z.union([
  z.object({
    rank: z.number(),
    e1rm: z.number(),
    toPass: z.object({ weightKg: z.number(), reps: z.number(), passes: z.number() }).nullable(),
    /** A better lift that waits for a moderator. */
    heldE1rm: z.number().nullable(),
  }),
  z.object({
    rank: z.null(),
    reason: z.enum(['private', 'stale_bodyweight', 'no_lift', 'outside_filters', 'under_review']),
  }),
]);
export type OwnStanding = z.output<typeof standingSchema>;

const boardSchema = pageOf(rowSchema).extend({
  /** With `around`, the page above this one. It may overlap this one when it reaches the top. */
  previousCursor: z.string().nullable(),
  total: z.number(),
  me: standingSchema,
  distribution: z.object({ bars: z.array(z.number()), ownBar: z.number().nullable() }),
});
export type Board = z.output<typeof boardSchema>;

const placeSchema = z.object({ rank: z.number(), total: z.number() });

const liftRankSchema = z.object({
  lift: liftSchema,
  e1rm: z.number(),
  overall: placeSchema,
  /** Among lifters of the same age band, gender and weight class. */
  inClass: placeSchema,
});
export type LiftRank = z.output<typeof liftRankSchema>;

const rankMoveSchema = placeSchema.extend({
  lift: liftSchema,
  /** Null if the lifter would be unranked without this workout. */
  placesGained: z.number().nullable(),
});
export type RankMove = z.output<typeof rankMoveSchema>;

export const leaderboardApi = {
  board: endpoint({
    method: 'GET',
    path: '/leaderboard',
    summary: "One board, best first, with the caller's own rank or the reason for none",
    access: 'subscriber',
    query: boardQuery,
    response: boardSchema,
  }),
  ranks: endpoint({
    method: 'GET',
    path: '/leaderboard/lifters/:userId',
    summary: "A lifter's rank in each lift, overall and in their class",
    access: 'subscriber',
    params: userIdParams,
    response: z.object({ items: z.array(liftRankSchema) }),
  }),
  moves: endpoint({
    method: 'GET',
    path: '/leaderboard/workouts/:id',
    summary: "What one of the caller's workouts did for their ranks in their class",
    access: 'subscriber',
    params: idParams,
    response: z.object({ items: z.array(rankMoveSchema) }),
  }),
};
