import {
  EXPORT_TYPES,
  exportApi,
  exportFileName,
  type ExportFormat,
} from '@social-gym/domain/transfer';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { today } from '@/components/common/dates';
import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Banner, Button, Card, Screen, Text } from '@/components/ui';
import { call } from '@/data/api';
import { shareFile } from '@/services/share-file';
import { useCustomExercises } from '@/sync/exercises';
import { loadWorkouts, workoutWrite } from '@/sync/history';
import { drainOutbox } from '@/sync/outbox';
import { unsentOf } from '@/sync/with-unsent';

async function exportAs(format: ExportFormat): Promise<void> {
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

function ExportCard({
  format,
  title,
  text,
}: {
  format: ExportFormat;
  title: string;
  text: string;
}): ReactElement {
  const run = useMutation({ mutationFn: exportAs });
  return (
    <Card>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      <Text tone="muted">{text}</Text>
      {run.error && <Banner tone="danger" message={run.error.message} />}
      <Button
        variant="secondary"
        icon="share-outline"
        label={`Export ${format.toUpperCase()}`}
        loading={run.isPending}
        onPress={() => run.mutate(format)}
      />
    </Card>
  );
}

export function ExportScreen(): ReactElement {
  return (
    <Screen title="Export your data" onBack={goBack} banner={<OfflineBanner />}>
      <ExportCard
        format="json"
        title="Everything"
        text="Profile, workouts, bodyweights, templates, posts, comments and messages. The links to your photos and videos work for a day."
      />
      <ExportCard
        format="csv"
        title="Sets, for a spreadsheet"
        text="One row for each set, with weights in kg."
      />
      <Text variant="caption" tone="muted">
        Both include workouts that this device has not sent yet, and both can be imported again.
      </Text>
    </Screen>
  );
}
