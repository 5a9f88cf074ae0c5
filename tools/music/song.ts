import type { VoiceName } from './voices';

/** `peak` is the main part's fuller return, and `finale` the last chord ringing out. */
export type SectionKind = 'intro' | 'build' | 'main' | 'break' | 'peak' | 'ending' | 'finale';

export interface Section {
  kind: SectionKind;
  startBar: number;
  bars: number;
}

/** What a part plays in each section, written as `notation.ts` describes. */
export type Patterns = Partial<Record<SectionKind, string>>;

export interface Part {
  voice: VoiceName;
  /** Loudness while the part plays, in dB against the other parts. */
  level: number;
  patterns: Patterns;
  /** One bar that replaces every eighth bar, and the last bar of a section. */
  fill?: string;
  /** Absent for drums. Degrees count from the key's tonic, or from the root of the bar's chord. */
  pitch?: { from: 'key' | 'chord'; octave: number; stack?: number[] };
  /** Shares of the signal, from 0 to 1. */
  reverb?: number;
  echo?: number;
  /** How far each kick pushes the part down, from 0 to 1. */
  duck?: number;
}

export interface Song {
  id: string;
  title: string;
  genre: 'dark-hip-hop' | 'liquid-dnb' | 'industrial-techno' | 'melodic-dubstep' | 'hard-punk-rock';
  bpm: number;
  /** How late every second sixteenth falls, as a share of a sixteenth. */
  swing?: number;
  /** The MIDI note of the tonic in the bass octave. */
  tonic: number;
  scale: number[];
  /** Chord roots as scale degrees, one a bar. Builds and the break use the bridge. */
  chords: { theme: number[]; bridge: number[] };
  sections: Section[];
  parts: Part[];
  /** The cover's ground, main colour and highlight. */
  palette: [string, string, string];
}

export const MINOR = [0, 2, 3, 5, 7, 8, 10];
export const HARMONIC_MINOR = [0, 2, 3, 5, 7, 8, 11];
export const PHRYGIAN = [0, 1, 3, 5, 7, 8, 10];
export const MAJOR = [0, 2, 4, 5, 7, 9, 11];

export const STEPS_PER_BAR = 16;

export function during(kinds: SectionKind[], pattern: string): Patterns {
  return Object.fromEntries(kinds.map((kind) => [kind, pattern]));
}

/** Lays sections of the given lengths end to end, and closes with the finale. */
export function form(...lengths: [SectionKind, number][]): Section[] {
  let nextBar = 0;
  return [...lengths, ['finale', 2] as const].map(([kind, bars]) => {
    const startBar = nextBar;
    nextBar += bars;
    return { kind, startBar, bars };
  });
}

export function barSeconds(song: Song): number {
  return 240 / song.bpm;
}

const RING_OUT_SECONDS = 1;

export function durationSeconds(song: Song): number {
  const bars = song.sections.reduce((sum, section) => sum + section.bars, 0);
  return Math.round(bars * barSeconds(song) + RING_OUT_SECONDS);
}
