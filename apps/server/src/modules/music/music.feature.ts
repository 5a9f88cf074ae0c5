import type { Feature } from '../../feature';

export const music: Feature = {};
