export const shadows = {
  card: '0 4px 12px rgba(13, 27, 42, 0.06)',
  floating: '0 0 20px rgba(5, 11, 19, 0.18)',
} as const;
