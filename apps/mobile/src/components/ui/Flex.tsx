import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Space } from '@/theme';

type FlexProps = ViewProps & {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Between wrapped lines, if not the gap. In a browser a gap in `style` would lose to ours. */
  lineGap?: number;
  /** Takes the free space of its parent. */
  grow?: boolean;
};

export function Stack({
  gap = 'md',
  align,
  justify,
  wrap,
  lineGap,
  grow,
  style,
  ...rest
}: FlexProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    rowGap: lineGap,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: grow ? 1 : undefined,
  };
  return <View style={[layout, style]} {...rest} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...rest }: FlexProps): ReactElement {
  return <Stack gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...rest} />;
}
