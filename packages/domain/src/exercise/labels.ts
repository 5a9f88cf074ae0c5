import type { Equipment, MuscleGroup } from './schema';

/** `full-body` reads "Full body", and `smith-machine` "Smith machine". */
export function exerciseTraitLabel(trait: MuscleGroup | Equipment): string {
  return trait.charAt(0).toUpperCase() + trait.slice(1).replace('-', ' ');
}
