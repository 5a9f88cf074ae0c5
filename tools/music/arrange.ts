import { readDrumBar, readPitchedBar, type Stroke } from './notation';
import { seededRandom, type Random } from './random';
import { barSeconds, STEPS_PER_BAR, type Part, type Section, type Song } from './song';

export interface Note {
  start: number;
  seconds: number;
  midi: number;
  articulation: number;
  velocity: number;
}

const BARS_PER_PHRASE = 8;

function cycle<T>(items: T[], index: number): T {
  return items[index % items.length]!;
}

function chordRoot(song: Song, section: Section, bar: number): number {
  if (section.kind === 'finale') return 0;
  const isBridge = section.kind === 'build' || section.kind === 'break';
  return cycle(isBridge ? song.chords.bridge : song.chords.theme, bar);
}

function midiNotes(song: Song, { pitch }: Part, root: number, degree: number): number[] {
  if (!pitch) return [0];
  return (pitch.stack ?? [0]).map((interval) => {
    const tone = degree + interval + (pitch.from === 'chord' ? root : 0);
    const octave = Math.floor(tone / 7);
    return song.tonic + 12 * (pitch.octave + octave) + song.scale[tone - 7 * octave]!;
  });
}

/** Lets some long notes of a melody end on a neighbouring tone. */
function ornament(strokes: Stroke[], random: Random): Stroke[] {
  return strokes.flatMap((stroke) => {
    if (stroke.steps < 6 || random() < 0.5) return [stroke];
    const held = stroke.steps - 2;
    const degree = stroke.degree + (random() < 0.5 ? 1 : -1);
    return [
      { ...stroke, steps: held },
      { ...stroke, step: stroke.step + held, steps: 2, degree, velocity: 0.75 },
    ];
  });
}

function strokesOfBar(part: Part, section: Section, bar: number, random: Random): Stroke[] {
  const pattern = part.patterns[section.kind];
  if (!pattern || (section.kind === 'finale' && bar > 0)) return [];
  const bars = pattern.split('|').map((text) => text.trim());
  const endsPhrase = (bar + 1) % BARS_PER_PHRASE === 0 || bar === section.bars - 1;
  const text = (endsPhrase && section.kind !== 'build' && part.fill) || cycle(bars, bar);
  if (!part.pitch) return readDrumBar(text);
  const isRepeatedMelody = part.pitch.from === 'key' && part.pitch.octave > 1 && bar >= bars.length;
  return isRepeatedMelody ? ornament(readPitchedBar(text), random) : readPitchedBar(text);
}

/** Drums swell through a build, and everything recedes through the ending. */
function dynamics(part: Part, section: Section, progress: number): number {
  if (section.kind === 'build' && !part.pitch) return 0.4 + 0.55 * progress;
  if (section.kind === 'ending') return 0.95 - 0.25 * progress;
  return section.kind === 'intro' || section.kind === 'break' ? 0.85 : 1;
}

/** Every note that a part plays in the song, in seconds. */
export function arrange(song: Song, part: Part): Note[] {
  const random = seededRandom(`${song.id} ${song.parts.indexOf(part)}`);
  const stepSeconds = barSeconds(song) / STEPS_PER_BAR;
  const notes: Note[] = [];
  for (const section of song.sections) {
    for (let bar = 0; bar < section.bars; bar++) {
      const root = chordRoot(song, section, bar);
      for (const stroke of strokesOfBar(part, section, bar, random)) {
        if (random() >= stroke.chance) continue;
        const step = stroke.step + (stroke.step % 2 === 1 ? (song.swing ?? 0) : 0);
        const progress = (bar + step / STEPS_PER_BAR) / section.bars;
        for (const midi of midiNotes(song, part, root, stroke.degree)) {
          notes.push({
            start: ((section.startBar + bar) * STEPS_PER_BAR + step) * stepSeconds,
            seconds: stroke.steps * stepSeconds,
            midi,
            articulation: stroke.articulation,
            velocity: stroke.velocity * dynamics(part, section, progress) * (1 - 0.1 * random()),
          });
        }
      }
    }
  }
  return notes;
}
