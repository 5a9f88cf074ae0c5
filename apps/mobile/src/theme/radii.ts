export const radii = { small: 8, button: 12, card: 14, hero: 18, round: 999 } as const;
