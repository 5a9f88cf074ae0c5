export * from './format';
export * from './parse';
export * from './plates';
export * from './step';
export * from './units';
