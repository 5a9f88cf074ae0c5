import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { plural } from '@/components/common/plural';
import {
  Banner,
  Button,
  EmptyState,
  ListRow,
  ProgressBar,
  RowGroup,
  Screen,
  Text,
} from '@/components/ui';

import { pickSource, previewImport, runImport, type Preview, type Source } from './import-calls';
import { ImportPreview } from './ImportPreview';
import { PastImports } from './PastImports';

function Introduction(): ReactElement {
  return (
    <>
      <Text tone="muted">
        Bring your log along, and your next workout already has numbers to beat. You see a preview
        first.
      </Text>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title="Strong, Hevy or FitNotes"
          subtitle="The CSV file that its settings export"
        />
        <ListRow icon="barbell-outline" title="Social Gym" subtitle="A CSV or JSON export" />
      </RowGroup>
    </>
  );
}

export function ImportScreen(): ReactElement {
  const [preview, setPreview] = useState<Preview>();
  const [sent, setSent] = useState(0);
  const run = useMutation({
    mutationFn: (source: Source) => runImport(source, setSent),
    onMutate: () => setSent(0),
    onSuccess: () => setPreview(undefined),
  });
  const look = useMutation({
    async mutationFn(given?: Source) {
      run.reset();
      setSent(0);
      const source = given ?? (await pickSource());
      if (source) setPreview(await previewImport(source, setSent));
    },
  });
  const error = run.error ?? look.error;
  const isBusy = run.isPending || (look.isPending && sent > 0);
  const stage =
    sent < 1 ? 'Sending the file…' : run.isPending ? 'Adding your workouts…' : 'Reading the file…';

  const footer = isBusy ? (
    <>
      <Text tone="muted" aria-live="polite">
        {stage}
      </Text>
      <ProgressBar value={sent * 0.8} label={stage} />
    </>
  ) : (
    <>
      {preview && (
        <Button
          label={
            preview.result.workouts > 0
              ? `Import ${plural(preview.result.workouts, 'workout')}`
              : 'Nothing new to import'
          }
          disabled={preview.result.workouts === 0 || look.isPending}
          onPress={() => run.mutate(preview.source)}
        />
      )}
      <Button
        variant={preview || run.data ? 'secondary' : 'primary'}
        label={preview || run.data ? 'Choose another file' : 'Choose a file'}
        onPress={() => look.mutate(undefined)}
      />
    </>
  );

  return (
    <Screen
      title="Import your history"
      subtitle={preview?.source.name}
      onBack={goBack}
      footer={footer}
      banner={
        <>
          <OfflineBanner />
          {error && <Banner tone="danger" message={error.message} />}
        </>
      }
    >
      {preview ? (
        <ImportPreview
          result={preview.result}
          onMatch={(match) =>
            look.mutate({ ...preview.source, matches: [...preview.source.matches, match] })
          }
        />
      ) : (
        <>
          {run.data ? (
            <EmptyState
              icon="checkmark-circle-outline"
              title={`Imported ${plural(run.data.workouts, 'workout')}`}
              message="Last time, records and charts now include them."
              action={{ label: 'Go to your log', onPress: () => router.dismissTo('/') }}
            />
          ) : (
            <Introduction />
          )}
          <PastImports onUndone={run.reset} />
        </>
      )}
    </Screen>
  );
}
