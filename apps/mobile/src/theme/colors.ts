const light = {
  page: '#F4F6F8',
  card: '#FFFFFF',
  fill: '#F1F3F6',
  border: '#E5EAF0',
  borderStrong: '#D1D9E6',
  /** The outline of an empty control, such as a field or an unticked box. */
  outline: '#7F8DA3',
  scrim: 'rgba(5, 11, 19, 0.6)',

  text: '#0D1B2A',
  muted: '#5B6980',
  /** Text on a fill of the `text` colour, such as a selected chip. */
  inverse: '#FFFFFF',

  action: '#D92D20',
  onAction: '#FFFFFF',
  accent: '#C8281C',
  accentTint: '#FFE8E6',
  artwork: '#FF4A3D',

  /** The fill of a ticked box or a switch that is on; it takes `onAction`. */
  done: '#0A7447',
  better: '#0A7447',
  betterTint: '#E9F8F0',
  record: '#FFB020',
  onRecord: '#0D1B2A',
  warning: '#7A4B00',
  warningTint: '#FFF1CC',
  info: '#2953D6',
  infoTint: '#EEF2FE',

  hero: '#0D1B2A',
  heroFill: 'rgba(255, 255, 255, 0.14)',
  onHero: '#FFFFFF',
  onHeroMuted: '#A5B1C2',
  onHeroAccent: '#FF6B5E',
  onHeroBetter: '#4ADE9A',
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  page: '#0D1B2A',
  card: '#1A2332',
  fill: '#253042',
  border: '#2A3649',
  borderStrong: '#3A485E',
  scrim: 'rgba(0, 0, 0, 0.7)',

  text: '#FFFFFF',
  muted: '#A5B1C2',
  inverse: '#0D1B2A',

  accent: '#FF6B5E',
  accentTint: '#3A2029',
  better: '#4ADE9A',
  betterTint: '#14332E',
  warning: '#FFC95C',
  warningTint: '#3A3020',
  info: '#93B1FF',
  infoTint: '#1F2F55',

  hero: '#050B13',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;
