import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { arrange } from './arrange';
import { readDrumBar, readPitchedBar } from './notation';
import { barSeconds, durationSeconds } from './song';
import { CATALOGUE, SONGS } from './songs';

const TEMPOS = {
  'dark-hip-hop': [70, 150],
  'liquid-dnb': [168, 176],
  'industrial-techno': [128, 150],
  'melodic-dubstep': [138, 152],
  'hard-punk-rock': [160, 210],
};

const asset = (name) => new URL(`../../apps/server/assets/music/${name}`, import.meta.url);

it('has two songs for each genre, in different keys and tempos', () => {
  for (const genre of Object.keys(TEMPOS)) {
    const pair = SONGS.filter((song) => song.genre === genre);
    expect(pair).toHaveLength(2);
    expect(pair[0].bpm).not.toBe(pair[1].bpm);
    expect(pair[0].tonic % 12).not.toBe(pair[1].tonic % 12);
  }
});

it('ships a catalogue entry, audio and a cover for every song', () => {
  expect(JSON.parse(readFileSync(asset('tracks.json'), 'utf8'))).toEqual(CATALOGUE);
  expect(new Set(CATALOGUE.map(({ id }) => id)).size).toBe(SONGS.length);
  for (const { id } of CATALOGUE) {
    expect(id).toMatch(/^[a-z0-9-]{8,40}$/);
    expect(existsSync(asset(`${id}.m4a`)) && existsSync(asset(`${id}.webp`)), id).toBe(true);
  }
});

it('refuses a bar that is misspelt or does not add up', () => {
  expect(() => readDrumBar('x...x...')).toThrow('8 steps');
  expect(() => readDrumBar('x...k...x...x...')).toThrow('not a drum sign');
  expect(() => readPitchedBar('0:8 _:4 2:6')).toThrow('18 steps');
  expect(() => readPitchedBar('C:16')).toThrow('not a note');
});

describe.each(SONGS)('$title', (song) => {
  const arranged = song.parts.map((part) => ({ part, notes: arrange(song, part) }));

  function notesPerBar(kind) {
    const { startBar, bars } = song.sections.find((section) => section.kind === kind);
    const barOf = (note) => note.start / barSeconds(song) - startBar + 1e-6;
    const notes = arranged.flatMap(({ notes }) => notes);
    return notes.filter((note) => barOf(note) >= 0 && barOf(note) < bars).length / bars;
  }

  it('lasts about two minutes at the tempo of its genre', () => {
    expect(Math.abs(durationSeconds(song) - 120)).toBeLessThanOrEqual(10);
    expect(song.bpm).toBeGreaterThanOrEqual(TEMPOS[song.genre][0]);
    expect(song.bpm).toBeLessThanOrEqual(TEMPOS[song.genre][1]);
  });

  it('is fuller in the main part and the peak than in the intro and the break', () => {
    for (const sparse of ['intro', 'break']) {
      expect(notesPerBar(sparse)).toBeGreaterThan(0);
      expect(notesPerBar('main')).toBeGreaterThan(notesPerBar(sparse));
      expect(notesPerBar('peak')).toBeGreaterThan(notesPerBar(sparse));
    }
  });

  it('plays every part, with pitches in the key and in the range of a piano', () => {
    for (const { part, notes } of arranged) {
      expect(notes.length, part.voice).toBeGreaterThan(0);
      const pitches = part.pitch ? notes.map(({ midi }) => midi) : [];
      const strays = pitches.filter(
        (midi) => midi < 21 || midi > 108 || !song.scale.includes((midi - song.tonic + 12) % 12),
      );
      expect(strays, part.voice).toEqual([]);
    }
  });

  it('is arranged the same way every time', () => {
    for (const { part, notes } of arranged) expect(arrange(song, part)).toEqual(notes);
  });
});
