import type { Context } from './context';
import type { Db } from './db/sql';

/**
 * What one module changes and others derive from. Reactions run inside the transaction that made
 * the change, which holds the lock on the lifter's row.
 */
export interface Changes {
  /** Workouts were saved, edited, deleted or imported. The lists cover old and new versions. */
  history: {
    userId: string;
    workoutIds: string[];
    exerciseIds: string[];
    localDates: string[];
    /** Whether any workout that existed before was edited or deleted. */
    rewritten: boolean;
  };
  /** Profile, bodyweight, privacy, ban or deletion changed. */
  lifter: { userId: string };
  /** The lifter's row is about to go, with all that cascades from it. Remove the rest. */
  purge: { userId: string };
}

export type Reactions = {
  [Kind in keyof Changes]?: (context: Context, trx: Db, change: Changes[Kind]) => Promise<void>;
};

export async function react<Kind extends keyof Changes>(
  context: Context,
  trx: Db,
  kind: Kind,
  change: Changes[Kind],
): Promise<void> {
  for (const { reactions } of context.features) await reactions?.[kind]?.(context, trx, change);
}
