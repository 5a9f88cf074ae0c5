import { accounts } from './accounts';
import { imports } from './imports';
import { leaderboard } from './leaderboard';
import { messages } from './messages';
import { moderation } from './moderation';
import { music } from './music';
import { reactions } from './reactions';
import { social } from './social';
import { templates } from './templates';
import { training } from './training';
import { wall } from './wall';
import { wraps } from './wraps';

const firstRelease = [
  accounts,
  training,
  social,
  moderation,
  wall,
  reactions,
  leaderboard,
  templates,
  messages,
  wraps,
  music,
  imports,
];

/** Forward only. A released migration never changes: add the next one to this list. */
export const migrations: { name: string; sql: string }[] = [
  { name: '001-first-release', sql: firstRelease.join('\n') },
];
