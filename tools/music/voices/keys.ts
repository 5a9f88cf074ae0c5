import { glide } from '../patch';
import type { Voice } from './voice';

export const bell: Voice = {
  tail: 1.8,
  build(p, { hertz }) {
    const clang = p.strike(p.fm(hertz, 3.5, glide(hertz * 2.2, hertz * 0.1, 1)), 2);
    const hum = p.strike(p.oscillator('sine', hertz * 1.003), 2, 0.6);
    return p.mix(p.pan(clang, -0.3), p.pan(hum, 0.3));
  },
};

export const electricPiano: Voice = {
  tail: 0.35,
  build(p, { hertz, seconds }) {
    const bar = p.fm(hertz, 1, glide(hertz * 1.8, hertz * 0.35, 0.7));
    const tine = p.strike(p.oscillator('sine', hertz * 7), 0.25, 0.12);
    const tremolo = p.gain(p.filter(p.mix(bar, tine), 'highpass', 120), 0.85);
    p.gain(p.oscillator('sine', 4.6), 0.15).connect(tremolo.gain);
    return p.pan(p.hold(tremolo, 0.004, seconds, 0.35, Math.exp(-seconds)), p.random() - 0.5);
  },
};

/** Slightly stretched partials, of which the higher die sooner. */
export const piano: Voice = {
  tail: 0.6,
  build(p, { hertz, seconds }) {
    const partials = [1, 2, 3, 4, 5, 6, 7].map((n) =>
      p.strike(p.oscillator('sine', hertz * n * (1 + 0.0003 * n * n)), 4.5 / n ** 0.7, n ** -1.2),
    );
    const hammer = p.strike(p.filter(p.noise(), 'lowpass', 1500), 0.04, 0.4);
    return p.pan(p.hold(p.mix(...partials, hammer), 0.002, seconds, 0.6), p.random() * 0.6 - 0.3);
  },
};

export const pad: Voice = {
  tail: 0.9,
  build(p, { hertz, seconds }) {
    const warm = p.filter(p.saws(hertz, 4, 12, 0.9), 'lowpass', glide(900, 1900, seconds));
    return p.hold(p.filter(warm, 'highpass', 160), 0.3, seconds, 0.9);
  },
};

/** Sawtooths through the formants of an open "ah". */
export const choir: Voice = {
  tail: 0.8,
  build(p, { hertz, seconds }) {
    const throats = p.saws(hertz, 4, 14, 0.8);
    const formants = [700, 1100, 2700].map((formant) => p.filter(throats, 'bandpass', formant, 5));
    return p.hold(p.mix(...formants), 0.22, seconds, 0.8);
  },
};

export const supersaw: Voice = {
  tail: 0.15,
  build(p, { hertz, seconds }) {
    const wall = p.mix(p.saws(hertz, 7, 26, 1), p.gain(p.saws(hertz * 2, 3, 17, 0.8), 0.35));
    return p.hold(
      p.filter(p.filter(wall, 'highpass', 200), 'lowpass', 8000),
      0.015,
      seconds * 0.92,
      0.15,
    );
  },
};

export const pluck: Voice = {
  tail: 0.5,
  build: (p, { hertz }) =>
    p.strike(p.filter(p.saws(hertz, 3, 9, 0.6), 'lowpass', glide(6000, 600, 0.22), 3), 0.65),
};

export const stab: Voice = {
  tail: 0.4,
  build(p, { hertz }) {
    const grit = p.distort(p.saws(hertz, 5, 35, 0.8), 7);
    return p.strike(p.filter(grit, 'bandpass', glide(2600, 500, 0.25), 1.2), 0.55);
  },
};

function singingLead(wave: OscillatorType, cutoff: number): Voice {
  return {
    tail: 0.2,
    build(p, { hertz, seconds }) {
      const core = p.oscillator(wave, glide(hertz * 0.97, hertz, 0.04));
      p.gain(p.oscillator('sine', 5.5), glide(0.1, hertz * 0.009, 0.35)).connect(core.frequency);
      const body = p.mix(core, p.gain(p.saws(hertz, 2, 10, 0.7), 0.4));
      return p.hold(p.filter(body, 'lowpass', cutoff), 0.015, seconds, 0.2, 0.7);
    },
  };
}

export const softLead = singingLead('triangle', 2800);
export const brightLead = singingLead('sawtooth', 6000);
