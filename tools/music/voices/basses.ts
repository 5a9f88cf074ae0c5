import { glide } from '../patch';
import type { Voice } from './voice';

/** The articulation is the number of semitones from which the note slides in. */
export const bass808: Voice = {
  tail: 0.06,
  build(p, { hertz, seconds, articulation }) {
    const pitch = articulation
      ? glide(hertz * 2 ** (articulation / 12), hertz, 0.14)
      : glide(hertz * 2, hertz, 0.025);
    return p.distort(p.hold(p.oscillator('sine', pitch), 0.003, seconds, 0.05, 0.4), 3.5);
  },
};

export const sub: Voice = {
  tail: 0.06,
  build: (p, { hertz, seconds }) =>
    p.hold(p.distort(p.oscillator('sine', hertz), 1.4), 0.01, seconds, 0.05),
};

/** The beating saws are kept out of the lowest octave, where they would cancel each other. */
export const reese: Voice = {
  tail: 0.08,
  build(p, { hertz, seconds }) {
    const growl = p.filter(p.distort(p.saws(hertz, 2, 22, 0.3), 3), 'highpass', 110);
    const swept = p.filter(
      growl,
      'lowpass',
      [
        [0, 380],
        [seconds / 2, 950],
        [seconds, 420],
      ],
      3,
    );
    return p.hold(p.mix(swept, p.gain(p.oscillator('sine', hertz), 0.7)), 0.012, seconds, 0.07);
  },
};

/** The articulation is the number of filter sweeps in a beat. */
export const wobble: Voice = {
  tail: 0.04,
  build(p, { hertz, seconds, articulation, beatSeconds }) {
    const raw = p.mix(p.saws(hertz, 3, 18, 0.5), p.gain(p.fm(hertz * 2, 0.5, hertz * 9), 0.4));
    const sweep = beatSeconds / articulation;
    const turns = Array.from(
      { length: Math.ceil((2 * seconds) / sweep) + 1 },
      (_, turn): [number, number] => [(turn * sweep) / 2, turn % 2 ? 3400 : 130],
    );
    const mouth = p.distort(p.gain(p.filter(p.distort(raw, 4), 'lowpass', turns, 9), 0.35), 3);
    return p.hold(p.filter(mouth, 'highpass', 150), 0.005, seconds, 0.03);
  },
};

/** The articulation, from 0 to 3, opens the filter. */
export const acid: Voice = {
  tail: 0.04,
  build(p, { hertz, seconds, articulation }) {
    const cutoff = glide(800 * 1.8 ** articulation, 260, seconds * 1.2);
    const squelch = p.filter(p.oscillator('sawtooth', hertz), 'lowpass', cutoff, 15);
    const driven = p.filter(p.distort(p.gain(squelch, 0.3), 6), 'highpass', 140);
    return p.hold(driven, 0.003, seconds * 0.85, 0.04, 0.6);
  },
};
