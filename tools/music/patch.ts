import { toBuffer, type Samples } from './audio';
import type { Random } from './random';

/** A constant, or `[seconds, value]` points joined by exponential ramps. */
export type Contour = number | [number, number][];

/** Stands in for zero, which an exponential ramp cannot reach. */
export const SILENT = 0.001;

function follow(param: AudioParam, contour: Contour): void {
  if (typeof contour === 'number') {
    param.value = contour;
    return;
  }
  contour.forEach(([time, value], index) => {
    if (index === 0) param.setValueAtTime(value, time);
    else param.exponentialRampToValueAtTime(value, time);
  });
}

export function glide(from: number, to: number, seconds: number): Contour {
  return [
    [0, from],
    [seconds, to],
  ];
}

/** Web Audio nodes as expressions: each method takes its input and returns the new node. */
export class Patch {
  constructor(
    private readonly context: BaseAudioContext,
    readonly random: Random,
  ) {}

  oscillator(type: OscillatorType, hertz: Contour, delay = 0): OscillatorNode {
    const node = this.context.createOscillator();
    node.type = type;
    follow(node.frequency, hertz);
    node.start(delay);
    return node;
  }

  play(...channels: Samples[]): AudioNode {
    const node = this.context.createBufferSource();
    node.buffer = toBuffer(this.context, channels);
    node.start();
    return node;
  }

  noise(): AudioNode {
    const { length } = this.context as OfflineAudioContext;
    return this.play(new Float32Array(length).map(() => this.random() * 2 - 1));
  }

  gain(input: AudioNode, gain: Contour): GainNode {
    const node = this.context.createGain();
    follow(node.gain, gain);
    input.connect(node);
    return node;
  }

  /** A struck sound, which dies away in `seconds`. */
  strike(input: AudioNode, seconds: number, peak = 1): AudioNode {
    return this.gain(input, [
      [0, SILENT],
      [0.002, peak],
      [seconds, SILENT * peak],
    ]);
  }

  /** A held sound, which sinks to `sustain` by the note's end and is then released. */
  hold(
    input: AudioNode,
    attack: number,
    seconds: number,
    release: number,
    sustain = 0.85,
  ): AudioNode {
    const node = this.gain(input, 0);
    node.gain.setValueAtTime(0, 0);
    node.gain.linearRampToValueAtTime(1, Math.min(attack, seconds * 0.95));
    node.gain.exponentialRampToValueAtTime(sustain, seconds);
    node.gain.exponentialRampToValueAtTime(SILENT, seconds + release);
    return node;
  }

  filter(input: AudioNode, type: BiquadFilterType, hertz: Contour, q = 0.7): BiquadFilterNode {
    const node = this.context.createBiquadFilter();
    node.type = type;
    node.Q.value = q;
    follow(node.frequency, hertz);
    input.connect(node);
    return node;
  }

  equalise(input: AudioNode, hertz: number, decibels: number): AudioNode {
    const node = this.filter(input, 'peaking', hertz);
    node.gain.value = decibels;
    return node;
  }

  distort(input: AudioNode, drive: number): AudioNode {
    const node = this.context.createWaveShaper();
    node.curve = new Float32Array(4097).map((_, i) => Math.tanh(drive * (i / 2048 - 1)));
    node.oversample = '4x';
    input.connect(node);
    return node;
  }

  pan(input: AudioNode, position: number): AudioNode {
    const node = this.context.createStereoPanner();
    node.pan.value = position;
    input.connect(node);
    return node;
  }

  delay(input: AudioNode, seconds: number): AudioNode {
    const node = this.context.createDelay(seconds);
    node.delayTime.value = seconds;
    input.connect(node);
    return node;
  }

  reverberate(input: AudioNode, impulse: Samples[]): AudioNode {
    const node = this.context.createConvolver();
    node.normalize = false;
    node.buffer = toBuffer(this.context, impulse);
    input.connect(node);
    return node;
  }

  mix(...inputs: AudioNode[]): AudioNode {
    const node = this.context.createGain();
    for (const input of inputs) input.connect(node);
    return node;
  }

  /** A sine whose frequency is shaken at `ratio` times its own. */
  fm(hertz: number, ratio: number, depthHertz: Contour): AudioNode {
    const carrier = this.oscillator('sine', hertz);
    this.gain(this.oscillator('sine', hertz * ratio), depthHertz).connect(carrier.frequency);
    return carrier;
  }

  /** Detuned sawtooths, out of phase with each other and spread from left to right. */
  saws(hertz: number, count: number, cents: number, width: number): AudioNode {
    const saws = Array.from({ length: count }, (_, index) => {
      const side = (2 * index) / (count - 1) - 1;
      const detuned = hertz * 2 ** ((side * cents) / 1200);
      return this.pan(this.oscillator('sawtooth', detuned, this.random() / hertz), side * width);
    });
    return this.gain(this.mix(...saws), 1 / count);
  }
}
