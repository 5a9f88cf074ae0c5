import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View, type TextStyle, type ViewStyle } from 'react-native';

import { Text, type TextProps } from '@/components/ui';
import { typography } from '@/theme';

/** A card is designed at this size and laid out afresh at any other, so that it stays sharp. */
export const DESIGN_SIZE = { width: 360, height: 640 };

/** Layout units per unit of the design. */
export const StoryScale = createContext(1);

const UNITLESS = ['flex', 'flexShrink', 'opacity'];

function useScaled<Style extends object>(style: Style): Style {
  const scale = use(StoryScale);
  const entries = Object.entries(style).map(([name, value]) => [
    name,
    typeof value === 'number' && !UNITLESS.includes(name) ? value * scale : value,
  ]);
  return Object.fromEntries(entries) as Style;
}

/** A view whose style is in units of the design. */
export function Box({ style, children }: { style: ViewStyle; children?: ReactNode }): ReactElement {
  return <View style={useScaled(style)}>{children}</View>;
}

/** One line of text in units of the design. It is part of a picture, so it ignores the text size. */
export function Words({
  variant = 'label',
  tone = 'onHero',
  style,
  ...rest
}: Omit<TextProps, 'style'> & { style?: TextStyle }): ReactElement {
  const scaled = useScaled({ ...typography[variant], ...style });
  return <Text tone={tone} numberOfLines={1} allowFontScaling={false} style={scaled} {...rest} />;
}

/** The small capitals over a figure or a list. */
export function Caption({ children }: { children: string }): ReactElement {
  return (
    <Words variant="labelSmall" tone="onHeroMuted" style={capitals}>
      {children}
    </Words>
  );
}

const capitals: TextStyle = { textTransform: 'uppercase', letterSpacing: 1 };
