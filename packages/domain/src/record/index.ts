export * from './bests';
export * from './derive';
export * from './live';
export * from './measure';
