import type { Feature } from '../feature';
import { account } from './account/account.feature';
import { auth } from './auth/auth.feature';
import { backup } from './backup/backup.feature';
import { bodyweight } from './bodyweight/bodyweight.feature';
import { comments } from './comments/comments.feature';
import { directory } from './directory/directory.feature';
import { exercises } from './exercises/exercises.feature';
import { dataExport } from './export/export.feature';
import { feed } from './feed/feed.feature';
import { follows } from './follows/follows.feature';
import { imports } from './imports/imports.feature';
import { leaderboard } from './leaderboard/leaderboard.feature';
import { media } from './media/media.feature';
import { messages } from './messages/messages.feature';
import { moderation } from './moderation/moderation.feature';
import { music } from './music/music.feature';
import { profile } from './profile/profile.feature';
import { reactions } from './reactions/reactions.feature';
import { subscription } from './subscription/subscription.feature';
import { sync } from './sync/sync.feature';
import { system } from './system/system.feature';
import { templates } from './templates/templates.feature';
import { wall } from './wall/wall.feature';
import { workouts } from './workouts/workouts.feature';
import { wraps } from './wraps/wraps.feature';

export const features: Feature[] = [
  system,
  auth,
  profile,
  subscription,
  account,
  exercises,
  bodyweight,
  workouts,
  sync,
  imports,
  dataExport,
  follows,
  directory,
  feed,
  leaderboard,
  media,
  wall,
  reactions,
  comments,
  moderation,
  templates,
  messages,
  wraps,
  music,
  backup,
];
