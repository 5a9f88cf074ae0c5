export * from './labels';
export * from './schema';
