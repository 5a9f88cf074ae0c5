import { during, form, HARMONIC_MINOR, MINOR, type Song } from '../song';
import {
  BACKBEAT,
  CRASHES,
  DOWNBEAT,
  DROPS,
  EIGHTHS,
  GROOVE,
  HALF_TIME,
  HELD,
  QUIET,
  REST,
  RISER,
  THROUGHOUT,
  TRIAD,
} from './common';

/** Half-time trap: sliding 808s, rolling hats and a music-box bell. */
export const graveyardShift: Song = {
  id: 'graveyard-shift',
  title: 'Graveyard Shift',
  genre: 'dark-hip-hop',
  bpm: 140,
  tonic: 37,
  scale: HARMONIC_MINOR,
  chords: { theme: [0, 0, -2, -3], bridge: [-4, -4, -2, -3] },
  sections: form(
    ['intro', 8],
    ['build', 4],
    ['main', 16],
    ['break', 8],
    ['build', 4],
    ['peak', 20],
    ['ending', 8],
  ),
  palette: ['#0c0714', '#43206b', '#ff4a3d'],
  parts: [
    {
      voice: 'kick',
      level: -3,
      fill: 'x.....x...x.x.x.',
      patterns: {
        ...during(DROPS, 'x.....x.....x... | x.........x.....'),
        ending: DOWNBEAT,
        finale: DOWNBEAT,
      },
    },
    { voice: 'clap', level: -9, reverb: 0.25, patterns: during([...GROOVE, 'build'], HALF_TIME) },
    {
      voice: 'snare',
      level: -9,
      fill: '........x..o.o22',
      patterns: {
        ...during(DROPS, `${HALF_TIME} | ........x......o`),
        build: `${REST} | ${REST} | x...x...x...x... | x.x.x.x.xx22....`,
      },
    },
    {
      voice: 'hat',
      level: -14,
      fill: 'x.o.3333x.o.2222',
      patterns: {
        ...during(['build', 'ending'], EIGHTHS),
        main: 'x.o.x.o.x.o.x.22 | x.o.x.33x.o.x?o?',
        peak: 'xoxox.22xoxo33x. | x.oox.o.2222x.o?',
      },
    },
    { voice: 'openHat', level: -19, patterns: during(DROPS, `..x............. | ${REST}`) },
    {
      voice: 'bass808',
      level: 1,
      duck: 0.45,
      pitch: { from: 'chord', octave: 0 },
      fill: '0:6 0:4 7:2/-12 4:2 0:2/7',
      patterns: {
        ...during(DROPS, '0:6 0:6 0:4 | 0:10 7:3/-12 0:3/12 | 0:6 0:6 4:4/-7 | 0:10 0:6'),
        ending: '0:12 _:4',
        finale: HELD,
      },
    },
    {
      voice: 'bell',
      level: -6,
      reverb: 0.5,
      echo: 0.3,
      pitch: { from: 'key', octave: 3 },
      patterns: {
        ...during(
          ['intro', ...GROOVE],
          '0:3 2:3 4:2 5:4 4:4 | 2:3 1:3 0:2 4:8 | 5:3 2:3 0:2 2:4 0:4 | 1:6 -1:4 -3:6 | 0:3 2:3 4:2 7:4 6:4 | 7:3 4:3 2:2 4:8 | 5:3 7:3 5:2 2:8 | 4:4 1:4 -1:8',
        ),
        ...during(['break', 'build'], '3:8 5:8 | 7:6 5:6 3:4 | 2:8 5:8 | 4:12 _:4'),
        finale: HELD,
      },
    },
    {
      voice: 'choir',
      level: -10,
      reverb: 0.6,
      duck: 0.3,
      pitch: { from: 'chord', octave: 2, stack: TRIAD },
      patterns: during([...QUIET, 'peak'], HELD),
    },
    {
      voice: 'pluck',
      level: -11,
      echo: 0.4,
      reverb: 0.3,
      pitch: { from: 'chord', octave: 2 },
      patterns: during(['peak', 'build'], '0:2 4:2 7:2 4:2 9:2 4:2 7:2 4:2'),
    },
    CRASHES,
    RISER,
  ],
};

/** Swung boom bap: a dusty snare, low piano chords and a whistling lead. */
export const chalkAndSmoke: Song = {
  id: 'chalk-and-smoke',
  title: 'Chalk and Smoke',
  genre: 'dark-hip-hop',
  bpm: 88,
  swing: 0.24,
  tonic: 33,
  scale: MINOR,
  chords: { theme: [0, 0, 5, 4], bridge: [3, 0, 3, 4] },
  sections: form(
    ['intro', 4],
    ['build', 4],
    ['main', 12],
    ['break', 4],
    ['peak', 12],
    ['ending', 4],
  ),
  palette: ['#101214', '#474e57', '#efe6d2'],
  parts: [
    {
      voice: 'kick',
      level: -2,
      fill: 'x..o..x...x.....',
      patterns: {
        ...during(GROOVE, 'x......ox.x..... | x.o....o..x....o'),
        build: 'x.........x.....',
        finale: DOWNBEAT,
      },
    },
    {
      voice: 'dustySnare',
      level: -5,
      reverb: 0.2,
      fill: '....x..-.o.ox-x2',
      patterns: {
        ...during(GROOVE, '....x....?..x... | ....x.......x..?'),
        build: `${BACKBEAT} | ${BACKBEAT} | ${BACKBEAT} | ....x...x.xoxoxx`,
      },
    },
    { voice: 'hat', level: -16, patterns: during([...GROOVE, 'build'], 'x.o?x.o.x.o-x.o?') },
    { voice: 'ride', level: -19, patterns: during(['peak', 'break'], 'x...o..-x...o..-') },
    {
      voice: 'bass808',
      level: -1,
      duck: 0.5,
      pitch: { from: 'chord', octave: 0 },
      patterns: {
        ...during(GROOVE, '0:6 _:1 0:1 0:2 0:4 _:2 | 0:2 0:4 _:1 4:3 2:3 0:3/3'),
        finale: HELD,
      },
    },
    {
      voice: 'piano',
      level: -6,
      reverb: 0.35,
      duck: 0.25,
      pitch: { from: 'chord', octave: 1, stack: [0, 4, 7, 9] },
      patterns: {
        ...during(THROUGHOUT, '0:6 0:4 0:6 | 0:10 0:3 0:3'),
        ...during(['break', 'finale'], HELD),
      },
    },
    {
      voice: 'piano',
      level: -7,
      reverb: 0.45,
      echo: 0.2,
      pitch: { from: 'key', octave: 3 },
      patterns: {
        ...during(
          ['intro', 'main', 'ending'],
          '4:2 5:1 4:3 2:2 0:8 | _:2 2:2 3:1 4:3 2:2 1:2 0:4 | 5:2 7:1 5:3 4:2 2:8 | _:2 4:2 3:2 1:4 -1:6',
        ),
        ...during(
          ['break', 'build'],
          '7:3 5:3 3:10 | 4:3 2:3 0:10 | 3:3 5:3 7:4 9:6 | 8:8 6:4 4:4',
        ),
      },
    },
    {
      voice: 'softLead',
      level: -7,
      reverb: 0.4,
      echo: 0.35,
      pitch: { from: 'key', octave: 3 },
      patterns: { peak: '7:8 9:4 8:2 7:2 | 4:12 _:4 | 5:4 7:4 9:8 | 8:6 6:2 4:8' },
    },
    {
      voice: 'pad',
      level: -13,
      reverb: 0.5,
      pitch: { from: 'chord', octave: 2, stack: TRIAD },
      patterns: during(['build', 'break', 'peak', 'finale'], HELD),
    },
    CRASHES,
  ],
};
