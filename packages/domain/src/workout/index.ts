export * from './order';
export * from './schema';
export * from './sets';
