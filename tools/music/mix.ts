import { arrange } from './arrange';
import {
  addInto,
  decibelsToGain,
  fadeOut,
  frames,
  silence,
  type Samples,
  type Stereo,
} from './audio';
import { applyEffect, hallReverb, pingPongEcho } from './effects';
import { barSeconds, durationSeconds, type Song } from './song';
import { playingLevel, renderStem } from './stem';

const BARS_PER_CHUNK = 8;
/** The RMS level in dBFS of a part whose `level` is 0. */
const REFERENCE_LEVEL = -20;

/** The sidechain: rises to 1 just before each kick, and falls back within most of a beat. */
function kickPressure(song: Song, length: number): Samples {
  const pressure = new Float32Array(length);
  const attack = frames(0.006);
  const release = frames(Math.min(0.3, barSeconds(song) / 6));
  const kicks = song.parts.filter((part) => /kick$/i.test(part.voice));
  for (const note of kicks.flatMap((part) => arrange(song, part))) {
    const start = frames(note.start);
    for (let i = Math.max(-attack, -start); i < release; i++) {
      const shape = i < 0 ? 1 + i / attack : (1 + Math.cos((Math.PI * i) / release)) / 2;
      pressure[start + i] = Math.max(pressure[start + i]!, shape * note.velocity);
    }
  }
  return pressure;
}

function duck(audio: Stereo, pressure: Samples, depth: number): void {
  for (const channel of audio) {
    for (let i = 0; i < channel.length; i++) channel[i]! *= 1 - depth * pressure[i]!;
  }
}

export async function mixSong(song: Song): Promise<Stereo> {
  const length = frames(durationSeconds(song));
  const pressure = kickPressure(song, length);
  const [mix, toReverb, toEcho] = [silence(length), silence(length), silence(length)];
  for (const part of song.parts) {
    const stem = await renderStem(song, part);
    if (part.duck) duck(stem, pressure, part.duck);
    const gain = decibelsToGain(REFERENCE_LEVEL + part.level) / playingLevel(stem);
    if (!Number.isFinite(gain)) throw new Error(`The ${part.voice} of ${song.id} makes no sound`);
    addInto(mix, stem, 0, gain);
    addInto(toReverb, stem, 0, gain * (part.reverb ?? 0));
    addInto(toEcho, stem, 0, gain * (part.echo ?? 0));
  }
  const chunkSeconds = BARS_PER_CHUNK * barSeconds(song);
  const dottedEighth = (3 / 16) * barSeconds(song);
  for (const [send, effect] of [
    [toReverb, hallReverb()],
    [toEcho, pingPongEcho(dottedEighth)],
  ] as const) {
    const wet = await applyEffect(send, effect, chunkSeconds);
    duck(wet, pressure, 0.4);
    addInto(mix, wet, 0, 1);
  }
  fadeOut(mix, 1);
  return mix;
}
