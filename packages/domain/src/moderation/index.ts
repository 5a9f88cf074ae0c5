export * from './queue';
export * from './reports';
