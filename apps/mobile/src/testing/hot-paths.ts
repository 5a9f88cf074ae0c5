// The child process of the `phone-paths` benchmark. It reads a history from standard input, stores
// it as a phone would, and prints how long each run of each path took.
import { readFileSync } from 'node:fs';

import { searchExercises } from '@social-gym/domain/catalogue';
import type { Workout } from '@social-gym/domain/history';
import { deriveRecords } from '@social-gym/domain/record';
import { weekStreak } from '@social-gym/domain/streak';
import { localDateOf } from '@social-gym/domain/time';

import { repBestsOf, sessionsOf, trendsOf } from '@/components/history/exercise-trends';
import { setUserStorage, UserStorage } from '@/data/user-storage';
import { loadBackground } from '@/store/last-time';
import { hasExercise, recordsOf } from '@/store/training';
import { confirmWorkouts, openHistory } from '@/sync/confirmed-workouts';
import { loadWorkouts, useHistory } from '@/sync/history';

const RUNS = 20;

const workouts = JSON.parse(readFileSync(0, 'utf8')) as Workout[];
const storage = new UserStorage('lifter');
setUserStorage(storage);
await confirmWorkouts(storage, workouts, []);

async function exerciseFigures(exerciseId: string): Promise<void> {
  const history = useHistory.getState();
  const ids = history.filter((summary) => hasExercise(summary, exerciseId)).map(({ id }) => id);
  const sessions = sessionsOf(exerciseId, await loadWorkouts(ids), recordsOf(history));
  trendsOf(sessions, { unit: 'kg', equipment: 'barbell' });
  repBestsOf(sessions, 'barbell');
}

const paths: Record<string, (run: number) => unknown> = {
  'Reading the history index at start': () => openHistory(storage),
  'Records and marks': () => deriveRecords(useHistory.getState()),
  'Week streak': () =>
    weekStreak(
      useHistory.getState().map(({ localDate }) => localDate),
      localDateOf(Date.now()),
    ),
  'Last time of an exercise': () => loadBackground('squat'),
  'Last time of an exercise never done': () => loadBackground('front-squat'),
  'Exercise search': () => searchExercises('incline db'),
  'Exercise search with a typo': () => searchExercises('bnech pres'),
  'Storing a saved workout': (run) =>
    confirmWorkouts(storage, [{ ...workouts[0]!, revision: run + 2 }], []),
  'Figures of an exercise that is in every workout': () => exerciseFigures('squat'),
};

const samplesMs: Record<string, number[]> = {};
for (const [name, path] of Object.entries(paths)) {
  samplesMs[name] = [];
  for (let run = 0; run < RUNS; run += 1) {
    const start = performance.now();
    await path(run);
    samplesMs[name].push(performance.now() - start);
  }
}
process.stdout.write(JSON.stringify(samplesMs));
