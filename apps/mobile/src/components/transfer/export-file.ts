import {
  EXPORT_TYPES,
  exportApi,
  exportFileName,
  type ExportFormat,
} from '@social-gym/domain/transfer';

import { today } from '@/components/common/dates';
import { call } from '@/data/api';
import { shareFile } from '@/services/share-file';
import { useCustomExercises } from '@/sync/exercises';
import { loadWorkouts, workoutWrite } from '@/sync/history';
import { drainOutbox } from '@/sync/outbox';
import { unsentOf } from '@/sync/with-unsent';

export async function exportAs(format: ExportFormat): Promise<void> {
  await drainOutbox();
  // What the server refused, as after a lapse, still belongs in the file.
  const workouts = await loadWorkouts([
    ...new Set(unsentOf(workoutWrite).map(({ workout }) => workout.id)),
  ]);
  const used = new Set(
    workouts.flatMap(({ exercises }) => exercises.map(({ exerciseId }) => exerciseId)),
  );
  const customExercises = Object.values(useCustomExercises.getState()).filter(({ id }) =>
    used.has(id),
  );
  const text = await call(exportApi.withUnsent, {
    query: { format },
    body: { workouts, customExercises },
  });
  // Reading the answer as text dropped the byte-order mark that spreadsheets need.
  const marked = format === 'csv' ? text.replace(/^\uFEFF?/, '\uFEFF') : text;
  await shareFile({
    name: exportFileName(format, today()),
    mimeType: EXPORT_TYPES[format],
    text: marked,
  });
}
