/**
 * Patterns count in sixteenths, and `|` ends a bar.
 *
 * Drums take a character a step: `x` hard, `o` medium, `-` ghost, `?` a ghost on some passes,
 * `2` or `3` a roll of that many strokes, and `.` a rest.
 *
 * Pitched parts take `degree:steps`, where degree 0 is the root, 7 its octave and `_` a rest.
 * A further `/n` is the articulation, which each voice reads in its own way.
 */
import { STEPS_PER_BAR } from './song';

export interface Stroke {
  step: number;
  steps: number;
  degree: number;
  articulation: number;
  velocity: number;
  chance: number;
}

const PLAIN: Stroke = { step: 0, steps: 1, degree: 0, articulation: 0, velocity: 1, chance: 1 };

const DRUM_SIGNS: Record<string, Partial<Stroke>[]> = {
  '.': [],
  x: [{}],
  o: [{ velocity: 0.6 }],
  '-': [{ velocity: 0.3 }],
  '?': [{ velocity: 0.3, chance: 0.5 }],
  '2': [0, 1 / 2].map((step) => ({ step, velocity: 0.7 - step / 3 })),
  '3': [0, 1 / 3, 2 / 3].map((step) => ({ step, velocity: 0.45 + step / 3 })),
};

function assertWholeBar(bar: string, steps: number): void {
  if (steps !== STEPS_PER_BAR) throw new Error(`The bar "${bar}" has ${steps} steps`);
}

export function readDrumBar(bar: string): Stroke[] {
  assertWholeBar(bar, bar.length);
  return [...bar].flatMap((sign, step) => {
    const strokes = DRUM_SIGNS[sign];
    if (!strokes) throw new Error(`"${sign}" is not a drum sign`);
    return strokes.map((stroke) => ({ ...PLAIN, ...stroke, step: step + (stroke.step ?? 0) }));
  });
}

export function readPitchedBar(bar: string): Stroke[] {
  const strokes: Stroke[] = [];
  let step = 0;
  for (const word of bar.split(' ')) {
    const match = /^(_|-?\d+):(\d+)(?:\/(-?\d+))?$/.exec(word);
    if (!match) throw new Error(`"${word}" is not a note`);
    const [, degree, length, articulation = 0] = match;
    const steps = Number(length);
    if (degree !== '_') {
      strokes.push({ ...PLAIN, step, steps, degree: +degree!, articulation: +articulation });
    }
    step += steps;
  }
  assertWholeBar(bar, step);
  return strokes;
}
