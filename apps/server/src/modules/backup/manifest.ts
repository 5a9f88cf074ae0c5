import { z } from 'zod';

/**
 * A backup holds the manifest, then each table's rows in gzipped batches, then the stored files.
 * A batch is a JSON list of rows, and a row lists its columns in PostgreSQL's text form.
 */
export const MANIFEST = 'manifest.json';
export const TABLES = 'tables/';
export const FILES = 'files/';

export const FORMAT = 'social-gym-backup';

export const manifestSchema = z.object({
  format: z.literal(FORMAT),
  release: z.string(),
  madeAt: z.string(),
  migrations: z.array(z.string()).min(1),
  /** The columns of each table. */
  tables: z.record(z.string(), z.array(z.string())),
  sequences: z.record(z.string(), z.string()),
});
export type Manifest = z.output<typeof manifestSchema>;

export interface Contents {
  rows: number;
  files: number;
}
