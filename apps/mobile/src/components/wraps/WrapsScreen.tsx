import { formatVolume } from '@social-gym/domain/weight';
import { wrapApi, type WrapSummary } from '@social-gym/domain/wrap';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/common/LinkRow';
import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedRows } from '@/components/common/PagedRows';
import { plural } from '@/components/common/plural';
import { useRefetchOnReturn } from '@/components/common/useRefetchOnReturn';
import { EmptyState, Row, Screen, Text } from '@/components/ui';
import { itemsOf, useApiList } from '@/data/queries';
import { useUnit } from '@/store/me';

import { PERIOD_LABELS, wrapTitle } from './labels';
import { useWrap } from './useWrap';

function WrapRow({ wrap }: { wrap: WrapSummary }): ReactElement {
  const unit = useUnit();
  return (
    <LinkRow
      to={`/wraps/${wrap.id}`}
      title={wrapTitle(wrap)}
      subtitle={`${PERIOD_LABELS[wrap.period]} · ${plural(wrap.sessions, 'session')}`}
      trailing={
        <Row gap="xs" align="baseline">
          <Text variant="figure" tone={wrap.period === 'month' ? 'accent' : 'text'}>
            {formatVolume(wrap.totalVolumeKg, unit)}
          </Text>
          <Text variant="caption" tone="muted">
            {unit}
          </Text>
        </Row>
      }
    />
  );
}

export function WrapsScreen(): ReactElement {
  const query = useApiList(wrapApi.list, { query: {} }, { meta: { followsHistory: true } });
  useRefetchOnReturn(query);
  // The latest of each kind is the one that gets shared, so it is ready for use offline.
  useWrap(itemsOf(query).find(({ period }) => period === 'week')?.id);
  useWrap(itemsOf(query).find(({ period }) => period === 'month')?.id);

  return (
    <Screen
      title="Wraps"
      onBack={goBack}
      scroll={false}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
    >
      <PagedRows
        query={query}
        renderRow={(item) => <WrapRow wrap={item} />}
        empty={
          <EmptyState
            icon="sparkles-outline"
            title="No wraps yet"
            message="Each week that you train gets a wrap on Monday morning, and each month on the 1st."
            action={{ label: 'Log a workout', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
