import {
  leaderboardApi,
  type Board,
  type BoardChoice,
  type BoardRow,
} from '@social-gym/domain/leaderboard';
import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useEffect, useRef, useState, type RefObject } from 'react';

import { useTabPress } from '@/components/common/useTabPress';
import { toast } from '@/components/ui';
import { messageOf } from '@/data/api-failure';
import { itemsOf, refetch, useApiList, type PagedQuery } from '@/data/queries';
import { useExerciseSettings } from '@/store/exercise-settings';
import { boardKey } from '@/store/leaderboard';
import { useMe } from '@/store/me';
import { useReducedMotion } from '@/theme';

const PAGE_SIZE = 50;

export interface BoardView {
  query: PagedQuery<Board>;
  rows: BoardRow[];
  /** Whether the rows start somewhere above the lifter, and not at the top. */
  isAroundMe: boolean;
  /** Whether the rows around the lifter are on their way. */
  isJumping: boolean;
  loadAbove(): void;
  jumpToMe(): void;
  backToTop(): void;
}

/** The tab stays mounted, so coming back to it is what asks for the latest. */
const refetchBoards = (): void => void refetch(leaderboardApi.board);

/** A lifter who moves between two page loads would otherwise be listed twice. */
function withoutRepeats(rows: BoardRow[]): BoardRow[] {
  const seen = new Set<string>();
  return rows.filter(({ userId }) => !seen.has(userId) && seen.add(userId));
}

export function useBoard(
  choice: BoardChoice,
  list: RefObject<FlashListRef<BoardRow> | null>,
): BoardView {
  const me = useMe();
  const animated = !useReducedMotion();
  const { step, unit } = useExerciseSettings()(choice.lift);
  const [aroundOn, setAroundOn] = useState<string | null>(null);
  const wantsAround = aroundOn === boardKey(choice);
  if (aroundOn && !wantsAround) setAroundOn(null);

  const asked = { ...choice, step, unit, limit: PAGE_SIZE };
  const meta = { followsHistory: true };
  const top = useApiList(leaderboardApi.board, { query: asked }, { meta });
  const around = useApiList(
    leaderboardApi.board,
    { query: { ...asked, around: 'me' } },
    { meta, enabled: wantsAround, keep: false },
  );
  useFocusEffect(refetchBoards);

  const isAroundMe = wantsAround && around.data !== undefined;
  const query = isAroundMe ? around : top;
  const rows = withoutRepeats(itemsOf(query));
  const ownIndex = rows.findIndex(({ userId }) => userId === me.id);

  const hasLanded = useRef(false);
  useEffect(() => {
    if (!isAroundMe) hasLanded.current = false;
    if (!isAroundMe || ownIndex < 0 || hasLanded.current) return;
    // The list must lay the new rows out before it can find one.
    const frame = requestAnimationFrame(async () => {
      await list.current?.scrollToIndex({ index: ownIndex, viewPosition: 0.5 });
      hasLanded.current = true;
    });
    return () => cancelAnimationFrame(frame);
  }, [isAroundMe, ownIndex, list]);

  const jumpFailure = wantsAround && !isAroundMe ? around.error : null;
  useEffect(() => {
    if (jumpFailure) toast(messageOf(jumpFailure), { tone: 'danger' });
  }, [jumpFailure]);

  function backToTop(): void {
    setAroundOn(null);
    list.current?.scrollToOffset({ offset: 0 });
  }
  useTabPress(backToTop);

  return {
    query,
    rows,
    isAroundMe,
    isJumping: wantsAround && !isAroundMe && around.isFetching,
    loadAbove() {
      if (hasLanded.current && query.hasPreviousPage && !query.isFetching) {
        void query.fetchPreviousPage();
      }
    },
    jumpToMe() {
      if (ownIndex >= 0) {
        void list.current?.scrollToIndex({ index: ownIndex, viewPosition: 0.5, animated });
      } else if (wantsAround) void around.refetch();
      else setAroundOn(boardKey(choice));
    },
    backToTop,
  };
}
