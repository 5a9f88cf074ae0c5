import type { Colors } from '@/theme';

/** The colours that text and icons may take. */
export type Tone =
  | 'text'
  | 'muted'
  | 'inverse'
  | 'accent'
  | 'better'
  | 'warning'
  | 'info'
  | 'record'
  | 'onAction'
  | 'onRecord'
  | 'onHero'
  | 'onHeroMuted'
  | 'onHeroAccent'
  | 'onHeroBetter';

/** Each fill with the tone that reads on it. Pills, banners and avatars share them. */
export const tints = {
  neutral: { fill: 'fill', ink: 'muted' },
  record: { fill: 'record', ink: 'onRecord' },
  better: { fill: 'betterTint', ink: 'better' },
  danger: { fill: 'accentTint', ink: 'accent' },
  warning: { fill: 'warningTint', ink: 'warning' },
  info: { fill: 'infoTint', ink: 'info' },
  onHero: { fill: 'heroFill', ink: 'onHero' },
} satisfies Record<string, { fill: keyof Colors; ink: Tone }>;

export type Tint = keyof typeof tints;
