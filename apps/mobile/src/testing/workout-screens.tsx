import type { PlannedExercise } from '@social-gym/domain/draft';
import { DAY_MS } from '@social-gym/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ActiveWorkoutScreen } from '@/components/workout/ActiveWorkoutScreen';
import { startWorkout } from '@/components/workout/start';
import { saveWorkout, type OwnWorkout } from '@/sync/history';
import { syncNow } from '@/sync/lifecycle';

import { renderScreen, workoutOf } from './device';

/** A synced workout from some days ago. */
export async function lifted(lifts: Record<string, string>, daysAgo = 3): Promise<OwnWorkout> {
  const finishedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  const workout = workoutOf(lifts, { finishedAt });
  await saveWorkout(workout);
  await syncNow();
  return workout;
}

/** Shows the live workout, once its last-time column has been read. */
export async function showWorkout(): Promise<void> {
  renderScreen(<ActiveWorkoutScreen />);
  await screen.findByText(/^(Last time .+ rest|First time|Every set is done|What are you)/);
}

export async function train(...exercises: (string | PlannedExercise)[]): Promise<void> {
  await startWorkout({
    fill: 'last-time',
    exercises: exercises.map((each) => (typeof each === 'string' ? { exerciseId: each } : each)),
  });
  await showWorkout();
}

export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  const target = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(target));
}

export function type(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function valueOf(label: string): string {
  return screen.getByLabelText(label).props.value as string;
}
