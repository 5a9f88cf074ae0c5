import { createContext, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { spacing, useReducedMotion } from '@/theme';

/** Scrolls the current row into view, and keeps it there. Null lets go of it. */
export const RevealContext = createContext<(row: View | null) => void>(() => {});

interface Revealing {
  reveal(row: View | null): void;
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  scrollProps: ScrollViewProps;
}

/** Room above a row for the head of its card, or the sets before it. */
const HEADROOM = 190;
/** While an earlier scroll is under way, a row that is in view may be about to leave it. */
const SCROLL_MS = 600;

/** The list shrinks when the keyboard or the rest timer comes up, and the row then follows. */
export function useRevealing(): Revealing {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const row = useRef<View | null>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const scrolledAt = useRef(0);
  const animated = !useReducedMotion();

  function follow(): void {
    if (!content.current || viewport.current.height === 0) return;
    row.current?.measureLayout(content.current, (_x, y, _width, rowHeight) => {
      const { top, height } = viewport.current;
      const spare = Math.max(0, height - rowHeight - spacing.sm);
      const isInView = y >= top && y - top <= spare;
      if (isInView && Date.now() - scrolledAt.current > SCROLL_MS) return;
      scrolledAt.current = Date.now();
      scroller.current?.scrollTo({ y: Math.max(0, y - Math.min(spare, HEADROOM)), animated });
    });
  }

  return {
    scroller,
    content,
    reveal(next) {
      row.current = next;
      follow();
    },
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
      onLayout({ nativeEvent: { layout } }) {
        const previous = viewport.current.height;
        viewport.current.height = layout.height;
        if (previous === 0 || layout.height < previous) follow();
      },
    },
  };
}
