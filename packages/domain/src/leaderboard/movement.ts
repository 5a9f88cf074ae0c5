export interface Look {
  date: string;
  rank: number;
}

/** The last look at one board, and the last one on a day before that. */
export interface Looks {
  latest: Look;
  earlier?: Look;
}

export function withLook(looks: Looks | undefined, look: Look): Looks {
  return { latest: look, earlier: earlierLook(looks, look.date) };
}

/** What today's rank is compared with. It stays the same all day. */
export function earlierLook(looks: Looks | undefined, today: string): Look | undefined {
  return [looks?.latest, looks?.earlier].find((look) => look && look.date < today);
}
