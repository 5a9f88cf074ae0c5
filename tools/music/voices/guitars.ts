import { frames, SAMPLE_RATE, type Samples } from '../audio';
import type { Patch } from '../patch';
import type { Random } from '../random';
import type { Voice } from './voice';

/** Karplus–Strong: a burst of noise circles a delay line of one period and mellows on each lap. */
function pluckString(hertz: number, seconds: number, ringSeconds: number, random: Random): Samples {
  const samples = new Float32Array(frames(seconds));
  // Averaging two samples delays by half of one, and interpolation tunes the remainder.
  const period = SAMPLE_RATE / hertz - 0.5;
  const whole = Math.floor(period);
  const rest = period - whole;
  const feedback = 0.001 ** (1 / (hertz * ringSeconds));
  for (let i = 0; i < samples.length; i++) {
    if (i < whole + 2) {
      samples[i] = (random() - 0.5) * 0.7 + 0.5 - i / whole;
      continue;
    }
    const lap = i - whole;
    const twice = (1 - rest) * samples[lap]! + samples[lap - 1]! + rest * samples[lap - 2]!;
    samples[i] = (feedback * twice) / 2;
  }
  return samples;
}

function amplifier(p: Patch, strings: AudioNode, drive: number): AudioNode {
  const overdriven = p.distort(p.gain(p.filter(strings, 'highpass', 110), 0.35), drive);
  const voiced = p.equalise(p.equalise(overdriven, 500, -4), 2300, 5);
  return p.filter(p.filter(p.filter(voiced, 'highpass', 95), 'lowpass', 5200), 'lowpass', 6000);
}

/** Root, fifth and octave, played twice and panned apart. Articulation 1 is a palm mute. */
export const powerChord: Voice = {
  tail: 0.05,
  build(p, { hertz, seconds, articulation: muted }) {
    const takes = [-0.9, 0.9].map((side) => {
      const strings = [1, 1.498, 2].map((ratio, index) => {
        const pitch = hertz * ratio * (1 + side * 0.002);
        const string = p.play(pluckString(pitch, seconds + 0.05, muted ? 0.25 : 5, p.random));
        return p.delay(string, 0.003 * (index + 1 + p.random()));
      });
      const picked = p.filter(p.mix(...strings), 'lowpass', muted ? 700 : 4000);
      const sound = amplifier(p, picked, muted ? 22 : 45);
      return p.pan(
        p.hold(sound, 0.002, seconds * (muted ? 0.75 : 0.95), 0.05, muted ? 0.4 : 0.8),
        side,
      );
    });
    return p.mix(...takes);
  },
};

export const leadGuitar: Voice = {
  tail: 0.1,
  build(p, { hertz, seconds }) {
    const strings = [0.5, 1].map((ratio) =>
      p.play(pluckString(hertz * ratio, seconds + 0.1, 6, p.random)),
    );
    return p.hold(amplifier(p, p.mix(...strings), 50), 0.003, seconds, 0.1);
  },
};

export const bassGuitar: Voice = {
  tail: 0.04,
  build(p, { hertz, seconds }) {
    const string = p.filter(
      p.play(pluckString(hertz, seconds + 0.04, 2.5, p.random)),
      'highpass',
      30,
    );
    return p.hold(
      p.filter(p.distort(string, 3), 'lowpass', 1500),
      0.003,
      seconds * 0.92,
      0.04,
      0.65,
    );
  },
};
