import { OfflineAudioContext } from 'node-web-audio-api';

export const SAMPLE_RATE = 44_100;

export type Samples = Float32Array<ArrayBuffer>;
export type Stereo = [Samples, Samples];

export function frames(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function decibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function silence(length: number): Stereo {
  return [new Float32Array(length), new Float32Array(length)];
}

export function addInto(target: Stereo, source: Stereo, offset: number, gain: number): void {
  if (gain === 0) return;
  target.forEach((output, channel) => {
    const input = source[channel]!;
    const length = Math.min(input.length, output.length - offset);
    for (let i = 0; i < length; i++) output[offset + i]! += input[i]! * gain;
  });
}

export function fadeOut(audio: Stereo, seconds: number): void {
  const length = frames(seconds);
  for (const channel of audio) {
    for (let i = 0; i < length; i++) channel[channel.length - 1 - i]! *= i / length;
  }
}

export function toBuffer(context: BaseAudioContext, channels: Samples[]): AudioBuffer {
  const buffer = context.createBuffer(channels.length, channels[0]!.length, SAMPLE_RATE);
  channels.forEach((samples, channel) => buffer.copyToChannel(samples, channel));
  return buffer;
}

/** Renders the graph whose last node `build` returns. */
export async function renderGraph(
  length: number,
  build: (context: BaseAudioContext) => AudioNode,
): Promise<Stereo> {
  const context = new OfflineAudioContext(2, length, SAMPLE_RATE);
  build(context).connect(context.destination);
  const buffer = await context.startRendering();
  const audio = silence(length);
  audio.forEach((samples, channel) => buffer.copyFromChannel(samples, channel));
  return audio;
}
