import type { Patch } from '../patch';

export interface Tone {
  hertz: number;
  seconds: number;
  articulation: number;
  beatSeconds: number;
}

export interface Voice {
  /** Seconds for which the sound outlasts its note. */
  tail: number;
  build(patch: Patch, tone: Tone): AudioNode;
}
