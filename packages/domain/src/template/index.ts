export * from './api';
export * from './from-workout';
export * from './schema';
