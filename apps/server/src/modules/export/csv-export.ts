import { catalogueExercise } from '@social-gym/domain/catalogue';
import type { UnsentTraining } from '@social-gym/domain/transfer';
import { stringify, type Options } from 'csv-stringify/sync';

import type { Db } from '../../db/sql';
import { allCustomExercises, allWorkouts } from './training';

// prettier-ignore
const HEADER = [
  'workout_id', 'local_date', 'started_at', 'finished_at', 'workout_name', 'workout_notes',
  'exercise_order', 'exercise_id', 'exercise_name', 'muscle_group', 'equipment', 'superset', 'exercise_notes',
  'set_type', 'weight_kg', 'reps', 'rpe', 'rest_sec', 'done',
];

const options: Options = {
  record_delimiter: 'windows',
  // Some spreadsheets split at semicolons and tabs, which could start a cell of the lifter's making.
  quoted_match: /[;\t\r\n]/,
  escape_formulas: true,
  // Text that starts with the escape itself gets one more, so that importing can take one off.
  cast: { string: (text) => (text.startsWith("'") ? `'${text}` : text) },
};

/** One row per set. The byte-order mark tells a spreadsheet that it is UTF-8. */
export async function* csvExport(
  db: Db,
  userId: string,
  unsent: UnsentTraining,
): AsyncGenerator<string> {
  const custom = await allCustomExercises(db, userId, unsent);
  yield stringify([HEADER], { ...options, bom: true });
  for await (const { id, localDate, startedAt, finishedAt, name, note, exercises } of allWorkouts(
    db,
    userId,
    unsent,
  )) {
    const rows = exercises.flatMap((entry, index) => {
      const exercise = catalogueExercise(entry.exerciseId) ?? custom.get(entry.exerciseId);
      return entry.sets.map((set) => [
        ...[id, localDate, startedAt, finishedAt, name, note],
        ...[
          index + 1,
          entry.exerciseId,
          exercise?.name ?? entry.exerciseId,
          exercise?.muscleGroup,
          exercise?.equipment,
        ],
        ...[
          entry.superset,
          entry.note,
          set.kind,
          set.weightKg,
          set.reps,
          set.rpe,
          set.restSec,
          set.done ? 'yes' : 'no',
        ],
      ]);
    });
    yield stringify(rows, options);
  }
}
