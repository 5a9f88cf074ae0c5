import type { Feature } from '../../feature';

export const leaderboard: Feature = {};
