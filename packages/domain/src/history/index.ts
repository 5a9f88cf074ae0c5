export * from './bodyweights';
export * from './changes';
export * from './exercises';
export * from './workouts';
