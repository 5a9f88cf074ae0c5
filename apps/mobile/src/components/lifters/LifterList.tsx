import type { LifterCard } from '@social-gym/domain/lifter';
import type { ReactElement, ReactNode } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedRows } from '@/components/common/PagedRows';
import { Screen } from '@/components/ui';
import type { PagedQuery } from '@/data/queries';

import { LifterRow } from './LifterRow';

interface LifterListProps {
  title: string;
  subtitle?: string;
  query: PagedQuery<{ items: LifterCard[] }>;
  empty: ReactElement;
  actionFor?: (lifter: LifterCard) => ReactNode;
  opensProfiles?: boolean;
}

/** A whole screen that lists lifters. */
export function LifterList({
  title,
  subtitle,
  query,
  empty,
  actionFor,
  opensProfiles = true,
}: LifterListProps): ReactElement {
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={goBack}
      scroll={false}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
    >
      <PagedRows
        query={query}
        empty={empty}
        renderRow={(item) => (
          <LifterRow
            key={item.id}
            lifter={item}
            action={actionFor?.(item)}
            onPress={opensProfiles ? undefined : null}
          />
        )}
      />
    </Screen>
  );
}
