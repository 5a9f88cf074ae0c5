import { arrange, type Note } from './arrange';
import { addInto, fadeOut, frames, renderGraph, silence, type Stereo } from './audio';
import { Patch } from './patch';
import { seededRandom } from './random';
import { durationSeconds, type Part, type Song } from './song';
import { VOICES } from './voices';

const DRUM_TAKES = 3;

async function renderNote(song: Song, part: Part, note: Note, seed: string): Promise<Stereo> {
  const voice = VOICES[part.voice];
  const tone = { ...note, hertz: 440 * 2 ** ((note.midi - 69) / 12), beatSeconds: 60 / song.bpm };
  const audio = await renderGraph(frames(note.seconds + voice.tail), (context) =>
    voice.build(new Patch(context, seededRandom(seed)), tone),
  );
  fadeOut(audio, 0.01);
  return audio;
}

/** One part for the whole song. Each distinct note is synthesised once, then reused. */
export async function renderStem(song: Song, part: Part): Promise<Stereo> {
  const stem = silence(frames(durationSeconds(song)));
  const sounds = new Map<string, Stereo>();
  for (const [index, note] of arrange(song, part).entries()) {
    const take = part.pitch ? 0 : index % DRUM_TAKES;
    const key = [song.id, part.voice, note.midi, note.seconds, note.articulation, take].join();
    const sound = sounds.get(key) ?? (await renderNote(song, part, note, key));
    sounds.set(key, sound);
    addInto(stem, sound, frames(note.start), note.velocity);
  }
  return stem;
}

/** The RMS level of the louder half of the seconds in which a stem sounds. */
export function playingLevel([left, right]: Stereo): number {
  const block = frames(1);
  const powers: number[] = [];
  for (let start = 0; start + block <= left.length; start += block) {
    let energy = 0;
    for (let i = start; i < start + block; i++) energy += left[i]! ** 2 + right[i]! ** 2;
    powers.push(energy / (2 * block));
  }
  const loudest = Math.max(...powers);
  const sounding = powers.filter((power) => power > loudest / 100).sort((a, b) => b - a);
  const louder = sounding.slice(0, Math.ceil(sounding.length / 2));
  return Math.sqrt(louder.reduce((sum, power) => sum + power, 0) / louder.length);
}
