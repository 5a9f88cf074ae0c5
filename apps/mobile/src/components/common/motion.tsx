// The only way in to reanimated and gesture-handler, which are too large for the first screen.
// Load it with `import()`, never with a plain import.
export { Confetti } from '@/components/workout/summary/Confetti';
export { Pop } from '@/components/workout/Pop';
