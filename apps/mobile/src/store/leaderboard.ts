import { withLook, type BoardChoice, type Look, type Looks } from '@social-gym/domain/leaderboard';

import { createSavedStore } from '@/data/saved-store';

/** The board that the tab opens on. */
export const useLastBoard = createSavedStore<{ choice: BoardChoice }>('last-board', {
  choice: { lift: 'bench-press' },
});

/** The lifter's own rank when they last looked at each board, by `boardKey`. */
export const useLooks = createSavedStore<Record<string, Looks>>('board-looks', {});

export function boardKey({ lift, ageBand, gender, weightClass, scope }: BoardChoice): string {
  return [lift, ageBand, gender, weightClass, scope ?? 'everyone'].join('/');
}

export function rememberLook(key: string, look: Look): void {
  const looks = useLooks.getState()[key];
  // A cached board can be older than the last look.
  if (looks && look.date < looks.latest.date) return;
  useLooks.setState({ [key]: withLook(looks, look) });
}
