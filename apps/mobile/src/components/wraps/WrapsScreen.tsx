import { formatVolume } from '@social-gym/domain/weight';
import { wrapApi, type WrapSummary } from '@social-gym/domain/wrap';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedList } from '@/components/common/PagedList';
import { plural } from '@/components/common/plural';
import { useRefetchOnReturn } from '@/components/common/useRefetchOnReturn';
import { Card, EmptyState, ListRow, Row, Screen, Text } from '@/components/ui';
import { useApiList } from '@/data/queries';
import { useUnit } from '@/store/me';
import { spacing } from '@/theme';

import { PERIOD_LABELS, wrapTitle } from './labels';

function WrapRow({ wrap }: { wrap: WrapSummary }): ReactElement {
  const unit = useUnit();
  return (
    <Card padded={false} style={styles.row}>
      <ListRow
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
        chevron
        onPress={() => router.push(`/wraps/${wrap.id}`)}
      />
    </Card>
  );
}

export function WrapsScreen(): ReactElement {
  const query = useApiList(wrapApi.list, { query: {} }, { meta: { followsHistory: true } });
  useRefetchOnReturn(query);
  return (
    <Screen
      title="Wraps"
      onBack={goBack}
      scroll={false}
      padded={false}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
    >
      <PagedList
        query={query}
        contentContainerStyle={styles.list}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WrapRow wrap={item} />}
        empty={
          <EmptyState
            icon="sparkles-outline"
            title="No wraps yet"
            message="Each week that you train gets a wrap on Monday morning, and each month on the 1st."
            action={{ label: 'Log a workout', onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: 1, paddingBottom: spacing.xl },
  row: { marginBottom: spacing.sm },
});
