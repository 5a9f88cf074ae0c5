export * from './api';
export * from './genres';
export * from './queue';
