import type { Feature } from '../../feature';

export const reactions: Feature = {};
