import { addInto, frames, renderGraph, silence, type Samples, type Stereo } from './audio';
import { Patch } from './patch';
import { seededRandom } from './random';

const REVERB_SECONDS = 2.4;
const ECHO_REPEATS = 4;

export interface Effect {
  /** Seconds for which the effect outlasts its input. */
  tail: number;
  build(patch: Patch, input: AudioNode): AudioNode;
}

/** Decaying noise that darkens as it fades, scaled to leave the signal's power unchanged. */
function hallImpulse(seed: string): Samples {
  const random = seededRandom(seed);
  const length = frames(REVERB_SECONDS);
  let smoothed = 0;
  const impulse = new Float32Array(length).map((_, i) => {
    smoothed += (random() - 0.5 - smoothed) * (0.7 - (0.6 * i) / length);
    return i < frames(0.02) ? 0 : smoothed * 0.001 ** (i / length);
  });
  const size = Math.sqrt(impulse.reduce((sum, sample) => sum + sample ** 2, 0));
  return impulse.map((sample) => sample / size);
}

export function hallReverb(): Effect {
  const impulse = ['left', 'right'].map(hallImpulse);
  return {
    tail: REVERB_SECONDS + 0.1,
    build: (p, input) => p.reverberate(p.filter(input, 'highpass', 250), impulse),
  };
}

export function pingPongEcho(seconds: number): Effect {
  return {
    tail: seconds * ECHO_REPEATS + 0.1,
    build(p, input) {
      const dulled = p.filter(input, 'bandpass', 1200, 0.4);
      const repeats = Array.from({ length: ECHO_REPEATS }, (_, n) =>
        p.pan(p.gain(p.delay(dulled, seconds * (n + 1)), 0.7 * 0.5 ** n), n % 2 ? 0.6 : -0.6),
      );
      return p.mix(...repeats);
    },
  };
}

/**
 * Renders a chunk at a time, each with its tail laid over the next. The effects are linear, so
 * the sum equals a single long render and has no seams.
 */
export async function applyEffect(
  input: Stereo,
  effect: Effect,
  chunkSeconds: number,
): Promise<Stereo> {
  const { length } = input[0];
  const chunk = frames(chunkSeconds);
  const output = silence(length);
  for (let start = 0; start < length; start += chunk) {
    const wet = await renderGraph(chunk + frames(effect.tail), (context) => {
      const patch = new Patch(context, seededRandom('effect'));
      return effect.build(
        patch,
        patch.play(...input.map((side) => side.slice(start, start + chunk))),
      );
    });
    addInto(output, wet, start, 1);
  }
  return output;
}
