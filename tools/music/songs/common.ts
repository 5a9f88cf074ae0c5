import { during, type Part, type SectionKind } from '../song';

export const DROPS: SectionKind[] = ['main', 'peak'];
export const GROOVE: SectionKind[] = ['main', 'peak', 'ending'];
export const QUIET: SectionKind[] = ['intro', 'build', 'break', 'ending', 'finale'];
export const THROUGHOUT: SectionKind[] = [...QUIET, ...DROPS];

export const TRIAD = [0, 2, 4];
export const HELD = '0:16';
export const DOWNBEAT = 'x...............';
export const REST = '................';
export const QUARTERS = 'x...x...x...x...';
export const BACKBEAT = '....x.......x...';
export const HALF_TIME = '........x.......';
export const OFFBEATS = '..x...x...x...x.';
export const EIGHTHS = 'x.o.x.o.x.o.x.o.';

/** `bar`, followed by rests up to a length of `bars`. */
export function every(bars: number, bar: string): string {
  return [bar, ...Array<string>(bars - 1).fill(REST)].join('|');
}

export const CRASHES: Part = {
  voice: 'crash',
  level: -15,
  reverb: 0.2,
  patterns: during([...GROOVE, 'break', 'finale'], every(8, DOWNBEAT)),
};

export const RISER: Part = {
  voice: 'riser',
  level: -11,
  reverb: 0.4,
  patterns: { build: every(4, DOWNBEAT) },
};

/** Quickens over four bars, and leaves the last beat empty for the drop. */
export const SNARE_ROLL: Part = {
  voice: 'snare',
  level: -8,
  reverb: 0.25,
  patterns: { build: `${QUARTERS} | x.x.x.x.x.x.x.x. | xoxoxoxoxoxoxoxo | xxxx22222222....` },
};

export const TOM_FILLS: Part[] = [
  {
    voice: 'highTom',
    level: -11,
    reverb: 0.2,
    patterns: during(DROPS, REST),
    fill: '..........xo....',
  },
  {
    voice: 'lowTom',
    level: -9,
    reverb: 0.2,
    patterns: during(DROPS, REST),
    fill: '.............xxo',
  },
];
