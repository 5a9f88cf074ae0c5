import type { LifterCard } from '@social-gym/domain/lifter';
import { socialApi } from '@social-gym/domain/social';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PagedRows } from '@/components/common/PagedRows';
import { LifterRow } from '@/components/lifters/LifterRow';
import { EmptyState, Sheet } from '@/components/ui';
import { useApiList } from '@/data/queries';

interface RecipientSheetProps {
  title: string;
  onPick(lifter: LifterCard): void;
  onClose(): void;
}

export function RecipientSheet({ title, onPick, onClose }: RecipientSheetProps): ReactElement {
  const mutuals = useApiList(socialApi.mutuals, { query: {} }, { staleTime: 0 });

  function pick(lifter: LifterCard): void {
    onClose();
    onPick(lifter);
  }

  function findLifters(): void {
    onClose();
    router.push('/search');
  }

  return (
    <Sheet title={title} scroll={false} onClose={onClose}>
      <PagedRows
        query={mutuals}
        renderRow={(item) => <LifterRow lifter={item} onPress={() => pick(item)} />}
        empty={
          <EmptyState
            icon="people-outline"
            title="Nobody to message yet"
            message="You can message a lifter once you follow each other."
            action={{ label: 'Search for lifters', onPress: findLifters }}
          />
        }
      />
    </Sheet>
  );
}
