import { durationSeconds } from '../song';
import { chalkAndSmoke, graveyardShift } from './dark-hip-hop';
import { noDaysOff, oneMoreRep } from './hard-punk-rock';
import { blastFurnace, dropForge } from './industrial-techno';
import { secondWind, undertow } from './liquid-dnb';
import { escapeVelocity, weightless } from './melodic-dubstep';

export const SONGS = [
  graveyardShift,
  chalkAndSmoke,
  undertow,
  secondWind,
  dropForge,
  blastFurnace,
  weightless,
  escapeVelocity,
  oneMoreRep,
  noDaysOff,
];

export const CATALOGUE = SONGS.map((song) => ({
  id: song.id,
  title: song.title,
  genre: song.genre,
  durationSec: durationSeconds(song),
}));
