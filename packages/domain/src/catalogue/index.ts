export { catalogueExercise, catalogueExercises } from './entries';
export * from './match';
export * from './search';
