import { useRef, useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';

import { useColors } from '@/theme';

/** A line over a footer, drawn only while the body is long enough to run on under it. */
export function useFooterEdge(): { edge: ViewStyle; bodyProps: ScrollViewProps } {
  const { border } = useColors();
  const heights = useRef({ window: Infinity, content: 0 });
  const [overflows, setOverflows] = useState(false);

  function note(part: 'window' | 'content', height: number): void {
    heights.current[part] = Math.round(height);
    setOverflows(heights.current.content > heights.current.window);
  }

  return {
    edge: { borderTopWidth: 1, borderTopColor: overflows ? border : 'transparent' },
    bodyProps: {
      onLayout: ({ nativeEvent }) => note('window', nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => note('content', height),
    },
  };
}
