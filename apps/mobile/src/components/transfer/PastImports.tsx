import { MAX_PAGE_SIZE } from '@social-gym/domain/api';
import { importApi } from '@social-gym/domain/transfer';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { timeAgo } from '@/components/common/dates';
import { plural } from '@/components/common/plural';
import { Button, confirm, ListRow, RowGroup, SectionHeading } from '@/components/ui';
import { useApiQuery } from '@/data/queries';

import { undoImport } from './import-calls';

async function confirmUndo({ id, workouts }: { id: string; workouts: number }): Promise<void> {
  const isSure = await confirm({
    title: 'Undo this import?',
    message: `Its ${plural(workouts, 'workout')} will be deleted. Anything that you have edited since stays.`,
    confirmLabel: 'Undo import',
    destructive: true,
  });
  if (isSure) await attempt(() => undoImport(id));
}

export function PastImports(): ReactElement | null {
  const imports =
    useApiQuery(importApi.list, { query: { limit: MAX_PAGE_SIZE } }).data?.items ?? [];
  const undo = useMutation({ mutationFn: confirmUndo });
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
              <Button
                size="small"
                variant="ghost"
                label="Undo"
                loading={undo.isPending && undo.variables.id === each.id}
                onPress={() => undo.mutate(each)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
