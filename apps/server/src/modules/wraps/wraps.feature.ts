import type { Feature } from '../../feature';

export const wraps: Feature = {};
