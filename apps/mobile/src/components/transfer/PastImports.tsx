import { MAX_PAGE_SIZE } from '@social-gym/domain/api';
import { importApi } from '@social-gym/domain/transfer';
import type { ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { BusyButton } from '@/components/common/BusyButton';
import { timeAgo } from '@/components/common/dates';
import { plural } from '@/components/common/plural';
import { confirm, ListRow, RowGroup, SectionHeading } from '@/components/ui';
import { useApiQuery } from '@/data/queries';

import { undoImport } from './import-calls';

async function confirmUndo({ id, workouts }: { id: string; workouts: number }): Promise<boolean> {
  const isSure = await confirm({
    title: 'Undo this import?',
    message: `Its ${plural(workouts, 'workout')} will be deleted. Anything that you have edited since stays.`,
    confirmLabel: 'Undo import',
    destructive: true,
  });
  return isSure && attempt(() => undoImport(id));
}

export function PastImports({ onUndone }: { onUndone(): void }): ReactElement | null {
  const imports =
    useApiQuery(importApi.list, { query: { limit: MAX_PAGE_SIZE } }).data?.items ?? [];
  if (imports.length === 0) return null;
  return (
    <>
      <SectionHeading title="Your imports" />
      <RowGroup>
        {imports.map((each) => (
          <ListRow
            key={each.id}
            title={each.fileName || 'Import'}
            subtitle={`${plural(each.workouts, 'workout')} · ${timeAgo(each.createdAt)}`}
            action={
              <BusyButton
                size="small"
                variant="ghost"
                label="Undo"
                onPress={async () => (await confirmUndo(each)) && onUndone()}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
