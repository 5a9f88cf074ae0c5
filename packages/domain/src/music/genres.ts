export const GENRE_NAMES = {
  'dark-hip-hop': 'Dark Hip Hop',
  'liquid-dnb': 'Liquid DnB',
  'industrial-techno': 'Industrial Techno',
  'melodic-dubstep': 'Melodic Dubstep',
  'hard-punk-rock': 'Hard Punk Rock',
} as const;

export type Genre = keyof typeof GENRE_NAMES;

export const GENRES = Object.keys(GENRE_NAMES) as Genre[];
