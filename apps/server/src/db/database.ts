import type { Database, ErrorHandler } from './connection';
import { openEmbedded } from './embedded/open';
import { openPostgres } from './postgres';

export type { Database } from './connection';
export { isUnavailable } from './errors';

export interface DatabaseOptions {
  /** A PostgreSQL server. Without one, the embedded database in `directory` is used. */
  url?: string;
  directory: string;
  /** How many processes of this server open the same PostgreSQL. */
  processes?: number;
  /** Receives faults that no caller is waiting on, such as a dropped idle connection. */
  onError?: ErrorHandler;
}

export function openDatabase({
  url,
  directory,
  processes = 1,
  onError = console.error,
}: DatabaseOptions): Promise<Database> {
  return url ? openPostgres(url, processes, onError) : openEmbedded(directory, onError);
}
