import { spawnSync } from 'node:child_process';
import { decibelsToGain, SAMPLE_RATE, type Stereo } from './audio';

const TARGET_LUFS = -14;
const LUFS_TOLERANCE = 0.4;
const HIGHEST_PEAK = -1.2;
const MAX_PASSES = 6;
const RAW_INPUT = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '2', '-i', '-'];
// Noise substitution would save bits, but makes decoded peaks overshoot by several dB.
const AAC = ['-c:a', 'aac', '-b:a', '120k', '-aac_pns', '0', '-cutoff', '16000'];

export interface Loudness {
  lufs: number;
  truePeak: number;
}

function ffmpeg(args: string[], input?: Float32Array): string {
  const run = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], {
    input,
    encoding: 'utf8',
  });
  if (run.status !== 0) throw new Error(`ffmpeg failed: ${run.stderr ?? run.error?.message}`);
  return run.stderr;
}

function measure(source: string[], input?: Float32Array): Loudness {
  const report = ffmpeg(
    [...source, '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'],
    input,
  );
  return {
    lufs: Number(/I:\s+(\S+) LUFS/.exec(report)?.[1]),
    truePeak: Number(/Peak:\s+(\S+) dBFS/.exec(report)?.[1]),
  };
}

/** Encodes the mix, correcting gain and limiter until the encoded file measures on target. */
export function master(mix: Stereo, path: string): Loudness {
  const interleaved = new Float32Array(mix[0].length * 2).map((_, i) => mix[i % 2]![i >> 1]!);
  let gain = TARGET_LUFS - measure(RAW_INPUT, interleaved).lufs + 0.2;
  let ceiling = -2.8;
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    const limiter = `alimiter=limit=${decibelsToGain(ceiling)}:attack=3:release=60:level=false`;
    const filters = `highpass=25,lowpass=15000,volume=${gain}dB,${limiter}`;
    ffmpeg([...RAW_INPUT, '-af', filters, ...AAC, '-movflags', '+faststart', path], interleaved);
    const result = measure(['-i', path]);
    const shortfall = TARGET_LUFS - result.lufs;
    if (Math.abs(shortfall) <= LUFS_TOLERANCE && result.truePeak <= HIGHEST_PEAK) return result;
    gain += shortfall;
    if (result.truePeak > HIGHEST_PEAK) ceiling -= result.truePeak - HIGHEST_PEAK + 0.3;
  }
  throw new Error(`${path} is off its loudness target after ${MAX_PASSES} passes`);
}
