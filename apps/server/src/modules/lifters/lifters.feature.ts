import type { Feature } from '../../feature';

export const lifters: Feature = {};
