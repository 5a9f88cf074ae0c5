import type { ExportFormat } from '@social-gym/domain/transfer';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Banner, Button, Card, Screen, Text } from '@/components/ui';

import { exportAs } from './export-file';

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
