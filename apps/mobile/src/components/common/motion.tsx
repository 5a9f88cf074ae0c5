// The only way in to reanimated and gesture-handler, which are too large for the first screen.
// Load it with `import()`, never with a plain import.
export { Zoomable } from '@/components/wall/Zoomable';
export { FallingConfetti } from '@/components/workout/summary/FallingConfetti';
export { Pop } from '@/components/workout/Pop';
