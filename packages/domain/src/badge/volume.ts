import { formatNumber } from '../weight/format';
import { byFinish, type Finished } from '../workout/order';

export const VOLUME_BADGES_KG = [10_000, 50_000, 100_000, 500_000, 1_000_000] as const;

// A sum of floats can fall a hair short of a threshold that the true sum reaches.
const ROUNDING_KG = 1e-6;

export interface VolumeBadge {
  thresholdKg: number;
  workoutId: string;
  earnedAt: string;
}

/** The threshold that a lifetime volume reaches next, or null after the last. */
export function nextVolumeBadgeKg(lifetimeKg: number): number | null {
  for (const thresholdKg of VOLUME_BADGES_KG) {
    if (lifetimeKg + ROUNDING_KG < thresholdKg) return thresholdKg;
  }
  return null;
}

/** The badges that these workouts earn, given in any order, after `priorKg` lifted before them. */
export function deriveVolumeBadges(
  workouts: readonly (Finished & { volumeKg: number })[],
  priorKg = 0,
): VolumeBadge[] {
  const badges: VolumeBadge[] = [];
  let lifetimeKg = priorKg;
  let thresholdKg = nextVolumeBadgeKg(priorKg);
  for (const workout of [...workouts].sort(byFinish)) {
    lifetimeKg += workout.volumeKg;
    while (thresholdKg !== null && lifetimeKg + ROUNDING_KG >= thresholdKg) {
      badges.push({ thresholdKg, workoutId: workout.id, earnedAt: workout.finishedAt });
      thresholdKg = nextVolumeBadgeKg(thresholdKg);
    }
  }
  return badges;
}

/** "10 t", whatever the lifter's unit. */
export function formatVolumeBadge(thresholdKg: number): string {
  return `${formatNumber(thresholdKg / 1000)} t`;
}
