export * from './comparison';
export * from './last-time';
export * from './rotation';
export * from './target';
export * from './verdict';
export { heaviestSets, type Gauge } from './gauge';
export type { PastSession } from './routines';
