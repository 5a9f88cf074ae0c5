import type { Feature } from '../../feature';

export const wall: Feature = {};
