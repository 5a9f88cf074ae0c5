import * as basses from './basses';
import * as drums from './drums';
import * as guitars from './guitars';
import * as keys from './keys';

export const VOICES = { ...basses, ...drums, ...guitars, ...keys };

export type VoiceName = keyof typeof VOICES;
