import type { FlashListRef } from '@shopify/flash-list';
import type { BoardRow } from '@social-gym/domain/leaderboard';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BodyweightSheet } from '@/components/bodyweight/BodyweightSheet';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedList } from '@/components/common/PagedList';
import { Chip, Row, Screen, Stack, Text } from '@/components/ui';
import { useMe } from '@/store/me';
import { spacing } from '@/theme';

import { ownClass } from './board-link';
import { BoardFilters } from './BoardFilters';
import { BoardHero } from './BoardHero';
import { BoardRowView } from './BoardRowView';
import { BodyweightReminder } from './BodyweightReminder';
import { EmptyBoard } from './EmptyBoard';
import { OwnRow } from './OwnRow';
import { useBoard } from './useBoard';
import { useBoardChoice } from './useBoardChoice';

export function LeaderboardScreen(): ReactElement {
  const me = useMe();
  const list = useRef<FlashListRef<BoardRow>>(null);
  const [choice, setChoice] = useBoardChoice();
  const { query, rows, isAroundMe, isJumping, loadAbove, jumpToMe, backToTop } = useBoard(
    choice,
    list,
  );
  const [isWeighing, setWeighing] = useState(false);
  const board = query.data?.pages[0];

  function showOwnClass(): void {
    const filters = ownClass(me);
    if (!filters) return setWeighing(true);
    setChoice({ ...choice, ...filters });
    backToTop();
  }

  const header = (
    <Stack gap="sm" style={styles.header}>
      <BodyweightReminder />
      <BoardFilters choice={choice} onChange={setChoice} />
      {board && board.total > 0 && <BoardHero board={board} lift={choice.lift} />}
      {rows.length > 0 && (
        <Row justify="space-between" align="flex-end" style={styles.columns}>
          <Text variant="labelSmall" tone="muted">
            Last 90 days, self-reported
          </Text>
          <Text variant="labelSmall" tone="muted" style={styles.unit}>
            Est. 1RM, {me.unit}
          </Text>
        </Row>
      )}
    </Stack>
  );

  return (
    <Screen
      inTabs
      scroll={false}
      padded={false}
      title="Leaderboard"
      actions={
        isAroundMe ? (
          <Chip icon="arrow-up" label="Top" aria-label="Back to the top" onPress={backToTop} />
        ) : (
          <Chip icon="locate" label="My class" onPress={showOwnClass} />
        )
      }
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      footer={
        board && (
          <OwnRow
            choice={choice}
            standing={board.me}
            fetchedAt={query.dataUpdatedAt}
            isJumping={isJumping}
            onJump={jumpToMe}
            onLogBodyweight={() => setWeighing(true)}
            onShowOwnClass={showOwnClass}
          />
        )
      }
    >
      <PagedList
        listRef={list}
        query={query}
        items={rows}
        keyExtractor={({ userId }) => userId}
        ListHeaderComponent={header}
        onStartReached={loadAbove}
        onStartReachedThreshold={0.5}
        maintainVisibleContentPosition={{ disabled: !isAroundMe }}
        renderItem={({ item, index }) => (
          <BoardRowView row={item} index={index} count={rows.length} />
        )}
        empty={<EmptyBoard choice={choice} onChange={setChoice} />}
      />
      <BodyweightSheet visible={isWeighing} onClose={() => setWeighing(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  columns: { paddingTop: 2, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  unit: { flexShrink: 0 },
});
