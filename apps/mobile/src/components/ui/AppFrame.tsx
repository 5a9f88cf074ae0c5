import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { makeStyles, sizes } from '@/theme';

/** The width of the app's column, page margins included. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.column);
}

/** True on the smallest phones, where margins give way to words and figures. */
export function useIsNarrow(): boolean {
  return useColumnWidth() < 360;
}

/** Fills a phone, and is a centred column on a wider window. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
