export { ActiveWorkoutScreen } from './ActiveWorkoutScreen';
export { EditWorkoutScreen } from './EditWorkoutScreen';
