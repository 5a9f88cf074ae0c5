import { during, form, MAJOR, MINOR, type Song } from '../song';
import {
  BACKBEAT,
  CRASHES,
  DOWNBEAT,
  EIGHTHS,
  GROOVE,
  HALF_TIME,
  HELD,
  OFFBEATS,
  QUARTERS,
  TOM_FILLS,
} from './common';

const DOWNSTROKES = '0:2 0:2 0:2 0:2 0:2 0:2 0:2 0:2';
const PALM_MUTED = '0:2/1 0:2/1 0:2/1 0:2/1 0:2/1 0:2/1 0:2/1 0:2/1';
const COUNT_UP = `${BACKBEAT} | ${QUARTERS} | x.x.x.x.x.x.x.x. | xoxoxoxoxxxxx...`;

/** Skate punk: a muted verse, then open chords and an octave lead over a double-time beat. */
export const oneMoreRep: Song = {
  id: 'one-more-rep',
  title: 'One More Rep',
  genre: 'hard-punk-rock',
  bpm: 190,
  tonic: 28,
  scale: MAJOR,
  chords: { theme: [0, 0, 4, 4, 5, 5, 3, 3], bridge: [5, 3, 0, 4] },
  sections: form(
    ['intro', 8],
    ['build', 4],
    ['main', 16],
    ['peak', 16],
    ['break', 12],
    ['build', 4],
    ['peak', 24],
    ['ending', 8],
  ),
  palette: ['#141414', '#ff2e7e', '#fff23d'],
  parts: [
    {
      voice: 'rockKick',
      level: -4,
      patterns: {
        ...during(['main', 'ending'], 'x.......x.x..... | x.....x.x.x.....'),
        peak: 'x...xo..x...xo..',
        ...during(['build', 'break'], QUARTERS),
        finale: DOWNBEAT,
      },
    },
    {
      voice: 'snare',
      level: -4,
      reverb: 0.2,
      fill: '....x.xoxx..x...',
      patterns: { ...during(['main', 'ending'], BACKBEAT), peak: OFFBEATS, build: COUNT_UP },
    },
    { voice: 'openHat', level: -15, patterns: { intro: 'o...o...o...o...', main: EIGHTHS } },
    { voice: 'ride', level: -14, patterns: during(['peak', 'ending'], QUARTERS) },
    { voice: 'lowTom', level: -9, reverb: 0.2, patterns: { break: 'x.o.o.x.o.o.x.oo' } },
    {
      voice: 'bassGuitar',
      level: -3,
      duck: 0.2,
      pitch: { from: 'chord', octave: 0 },
      fill: '0:2 0:2 0:2 0:2 4:2 2:2 1:2 0:2',
      patterns: { ...during([...GROOVE, 'build', 'break'], DOWNSTROKES), finale: '0:16' },
    },
    {
      voice: 'powerChord',
      level: -1,
      reverb: 0.08,
      pitch: { from: 'chord', octave: 1 },
      patterns: {
        ...during(['intro', 'peak', 'ending'], '0:4 0:2 0:4 0:2 0:2 0:2 | 0:2 0:4 0:4 0:2 0:2 0:2'),
        main: `0:4 0:2/1 0:2/1 0:2/1 0:2/1 0:2/1 0:2/1 | 0:2/1 0:2/1 0:2/1 0:2/1 0:2/1 0:2 0:4`,
        build: `${PALM_MUTED} | ${PALM_MUTED} | ${DOWNSTROKES} | 0:2 0:2 0:2 0:2 0:4 _:4`,
        break: '0:6 _:10',
        finale: HELD,
      },
    },
    {
      voice: 'leadGuitar',
      level: -5,
      reverb: 0.25,
      echo: 0.2,
      pitch: { from: 'key', octave: 3 },
      patterns: {
        peak: '4:4 4:2 7:6 4:4 | 2:4 3:4 4:8 | 4:4 4:2 8:6 6:4 | 4:12 _:4 | 5:4 5:2 9:6 7:4 | 5:4 7:4 9:8 | 10:6 9:6 7:4 | 5:8 3:4 2:4',
        break:
          '5:2 2:2 5:2 7:4 5:2 2:4 | 3:2 0:2 3:2 5:4 3:2 0:4 | 4:2 2:2 4:2 7:4 4:2 2:4 | 4:6 6:6 8:4',
      },
    },
    ...TOM_FILLS,
    CRASHES,
  ],
};

const RIFF =
  '0:2 0:2/1 0:2/1 2:4 0:2/1 3:4 | 0:2 0:2/1 0:2/1 4:4 3:2 2:4 | 0:2 0:2/1 0:2/1 2:4 0:2/1 3:4 | 5:6 4:6 2:2 3:2';
const CHORUS = '0:6 0:6 0:4 | 5:6 5:6 5:4 | 2:6 2:6 2:4 | 6:4 6:4 4:4 4:4';
const RIFF_PATTERNS = {
  ...during(['main', 'ending'], RIFF),
  build: `${PALM_MUTED} | ${PALM_MUTED} | 2:2 2:2 2:2 2:2 3:2 3:2 3:2 3:2 | 4:2 4:2 4:2 4:2 4:4 _:4`,
  break: '0:3/1 0:3/1 0:2/1 _:4 0:1/1 0:1/1 0:2/1 | 0:3/1 0:3/1 0:2/1 3:4 2:4',
  peak: CHORUS,
  finale: HELD,
};

/** Hardcore in dropped D: a bass intro, a riff over a D-beat and a half-time breakdown. */
export const noDaysOff: Song = {
  id: 'no-days-off',
  title: 'No Days Off',
  genre: 'hard-punk-rock',
  bpm: 168,
  tonic: 26,
  scale: MINOR,
  chords: { theme: [0], bridge: [0] },
  sections: form(
    ['intro', 8],
    ['build', 4],
    ['main', 16],
    ['peak', 8],
    ['main', 8],
    ['break', 8],
    ['build', 4],
    ['peak', 16],
    ['ending', 8],
  ),
  palette: ['#f1ece0', '#17171a', '#e5261a'],
  parts: [
    {
      voice: 'rockKick',
      level: -4,
      patterns: {
        ...during(['main', 'ending'], 'x.....x.x.x..... | x.....x...x.....'),
        peak: 'x.x...x.x.x...x.',
        build: QUARTERS,
        break: 'x..x..x.....xxx.',
        finale: DOWNBEAT,
      },
    },
    {
      voice: 'bigSnare',
      level: -4,
      reverb: 0.2,
      fill: 'x.xox.xoxx..x...',
      patterns: {
        ...during(GROOVE, `${BACKBEAT} | ....x.......x..?`),
        break: HALF_TIME,
        build: COUNT_UP,
      },
    },
    { voice: 'openHat', level: -14, patterns: during(['main', 'ending'], EIGHTHS) },
    {
      voice: 'crash',
      level: -14,
      patterns: { peak: 'x...o...o...o...', break: 'x.......o.......' },
    },
    { voice: 'lowTom', level: -9, reverb: 0.25, patterns: { intro: 'x.o.x.oox.o.x.oo' } },
    {
      voice: 'bassGuitar',
      level: -3,
      duck: 0.2,
      pitch: { from: 'key', octave: 0 },
      patterns: { ...RIFF_PATTERNS, intro: RIFF },
    },
    {
      voice: 'powerChord',
      level: -1,
      reverb: 0.08,
      pitch: { from: 'key', octave: 1 },
      patterns: { ...RIFF_PATTERNS, intro: '0:16 | _:16 | _:16 | 5:6 4:6 _:4' },
    },
    {
      voice: 'leadGuitar',
      level: -5,
      reverb: 0.25,
      echo: 0.25,
      pitch: { from: 'key', octave: 3 },
      patterns: {
        peak: '7:6 6:2 4:8 | 5:6 7:2 9:8 | 9:6 8:2 6:4 4:4 | 6:8 4:8 | 7:2 9:2 11:2 9:2 7:2 9:2 11:4 | 12:6 11:2 9:8 | 11:2 9:2 6:2 9:2 11:2 9:2 6:4 | 10:4 8:4 11:8',
      },
    },
    ...TOM_FILLS,
    CRASHES,
  ],
};
