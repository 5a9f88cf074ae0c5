export * from './api';
export * from './classes';
export * from './eligibility';
export * from './labels';
export * from './movement';
export * from './ranking-set';
export * from './tally';
