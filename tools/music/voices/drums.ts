import { glide, SILENT, type Patch } from '../patch';
import type { Voice } from './voice';

function kickDrum(hertz: number, decay: number, drive: number, click: number): Voice {
  return {
    tail: decay,
    build(p) {
      const body = p.oscillator('sine', [
        [0, hertz * 5],
        [0.025, hertz * 1.6],
        [0.11, hertz],
      ]);
      const beater = p.strike(p.filter(p.noise(), 'bandpass', 3200), 0.035, click);
      return p.mix(p.distort(p.hold(body, 0.001, decay / 4, decay * 0.75, 0.55), drive), beater);
    },
  };
}

function snareDrum(hertz: number, decay: number, brightness: number): Voice {
  return {
    tail: decay,
    build(p) {
      const shell = p.strike(
        p.oscillator('triangle', glide(hertz * 1.5, hertz, 0.025)),
        decay * 0.6,
        0.7,
      );
      const wires = p.filter(p.filter(p.noise(), 'highpass', 700), 'lowpass', brightness);
      return p.distort(p.mix(shell, p.strike(wires, decay, 0.7)), 2.5);
    },
  };
}

function tomDrum(hertz: number, position: number): Voice {
  return {
    tail: 0.5,
    build(p) {
      const skin = p.strike(p.oscillator('sine', glide(hertz * 1.6, hertz, 0.09)), 0.55);
      const stick = p.strike(p.filter(p.noise(), 'bandpass', 1800), 0.08, 0.6);
      return p.pan(p.distort(p.mix(skin, stick), 2), position);
    },
  };
}

/** Squares at unrelated pitches give the clang, and noise gives the wash. */
function cymbal(p: Patch, lowest: number, decay: number, position: number): AudioNode {
  const clang = [317, 463, 571, 809, 1087, 1319].map((hertz) => p.oscillator('square', hertz));
  const metal = p.mix(p.gain(p.mix(...clang), 0.25), p.noise());
  const band = p.filter(p.filter(metal, 'highpass', lowest), 'lowpass', 12_000);
  return p.pan(p.strike(band, decay), position);
}

export const kick = kickDrum(52, 0.3, 2, 0.6);
export const rockKick = kickDrum(62, 0.2, 2.5, 1.8);
export const hardKick = kickDrum(48, 0.36, 7, 0.9);
export const snare = snareDrum(205, 0.26, 9000);
export const dustySnare = snareDrum(170, 0.32, 4200);
export const bigSnare = snareDrum(185, 0.5, 8000);
export const highTom = tomDrum(150, -0.4);
export const lowTom = tomDrum(92, 0.4);

export const hat: Voice = { tail: 0.1, build: (p) => cymbal(p, 7000, 0.1, 0.25) };
export const openHat: Voice = { tail: 0.4, build: (p) => cymbal(p, 5500, 0.45, -0.25) };
export const ride: Voice = { tail: 1, build: (p) => cymbal(p, 4500, 1.1, 0.4) };
export const crash: Voice = {
  tail: 3,
  build: (p) => p.mix(cymbal(p, 2800, 3.2, -0.7), cymbal(p, 3600, 2.8, 0.7)),
};

export const clap: Voice = {
  tail: 0.3,
  build(p) {
    const hands = p.filter(p.noise(), 'bandpass', 1500, 0.9);
    const slap = p.strike(hands, 0.03);
    return p.mix(slap, p.delay(slap, 0.01), p.delay(p.strike(hands, 0.32), 0.021));
  },
};

export const anvil: Voice = {
  tail: 0.7,
  build(p) {
    const modes = [412, 1127, 1693, 2311, 3407].map((hertz, index) =>
      p.pan(
        p.strike(p.fm(hertz, 1.41, glide(900, 30, 0.2)), 0.8 - index * 0.1, 0.25),
        index % 2 ? 0.6 : -0.6,
      ),
    );
    return p.distort(p.mix(...modes, p.strike(p.noise(), 0.05, 0.4)), 3);
  },
};

/** The dark, overdriven wash that a kick leaves in a concrete hall. */
export const rumble: Voice = {
  tail: 0.5,
  build(p) {
    const hall = p.gain(p.filter(p.noise(), 'lowpass', 110, 4), 7);
    const wash = p.distort(p.mix(hall, p.gain(p.oscillator('sine', 48), 0.3)), 3);
    return p.gain(p.filter(wash, 'lowpass', 170), [
      [0, SILENT],
      [0.09, 1],
      [0.3, 0.6],
      [0.55, SILENT],
    ]);
  },
};

/** Noise that climbs for four bars. */
export const riser: Voice = {
  tail: 8,
  build(p, { beatSeconds }) {
    const seconds = beatSeconds * 16;
    const sides = [-0.8, 0.8].map((position) =>
      p.pan(p.filter(p.noise(), 'bandpass', glide(300, 8000, seconds), 2), position),
    );
    return p.hold(p.mix(...sides), seconds, seconds, 0.15);
  },
};
