export * from './age';
export * from './schema';
