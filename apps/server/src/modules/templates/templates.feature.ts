import type { Feature } from '../../feature';

export const templates: Feature = {};
