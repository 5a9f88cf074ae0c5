import type { LifterCard } from '@social-gym/domain/lifter';
import type { ReactElement, ReactNode } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedList } from '@/components/common/PagedList';
import { Divider, Screen } from '@/components/ui';
import type { PagedQuery } from '@/data/queries';

import { LifterRow } from './LifterRow';

interface LifterListProps {
  title: string;
  query: PagedQuery<{ items: LifterCard[] }>;
  empty: ReactElement;
  actionFor?: (lifter: LifterCard) => ReactNode;
  opensProfiles?: boolean;
}

/** A whole screen that lists lifters. */
export function LifterList({
  title,
  query,
  empty,
  actionFor,
  opensProfiles = true,
}: LifterListProps): ReactElement {
  return (
    <Screen
      title={title}
      onBack={goBack}
      scroll={false}
      padded={false}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
    >
      <PagedList
        query={query}
        empty={empty}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <LifterRow
            lifter={item}
            action={actionFor?.(item)}
            onPress={opensProfiles ? undefined : null}
          />
        )}
      />
    </Screen>
  );
}
