import type { Command } from 'commander';

import type { Reactions } from './changes';
import type { Context } from './context';
import type { Router } from './http/router';
import type { Broadcast } from './realtime/broadcast';
import type { SocketHandler } from './realtime/socket-handler';
import type { Reportable } from './reportable';

/** Opens the database for the length of one command. */
export type WithContext = (work: (context: Context) => Promise<void>) => Promise<void>;

/** A sweep: it finds what is due by the clock, so a missed or repeated run does no harm. */
export interface FeatureJob {
  name: string;
  cron?: string;
  run(context: Context): Promise<void>;
}

/** What a folder under `modules/` adds to the server. */
export interface Feature {
  routes?(router: Router, context: Context): void | Promise<void>;
  jobs?: FeatureJob[];
  reactions?: Reactions;
  broadcasts?: Broadcast<never>[];
  socketHandlers?: SocketHandler[];
  reportables?: Reportable[];
  commands?(program: Command, withContext: WithContext): void;
}
