import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { gunzipSync } from 'node:zlib';

import type { Stores } from '../../context';
import { appliedNames, migrate, type Migration } from '../../db/migrate';
import { migrations as releasedMigrations } from '../../db/migrations';
import type { Db } from '../../db/sql';
import { skipLostVersions } from '../sync/sync.service';
import { contentOf, damaged, readArchive, type Entry } from './archive';
import {
  findTables,
  hasAccounts,
  insertRows,
  isServed,
  refill,
  setSequences,
  type Table,
} from './backup.queries';
import { FILES, MANIFEST, manifestSchema, TABLES, type Contents, type Manifest } from './manifest';

async function readManifest(file: string, entries: AsyncIterator<Entry>): Promise<Manifest> {
  const { value: first } = await entries.next();
  if (first?.path !== MANIFEST) throw damaged(file);
  try {
    return manifestSchema.parse(JSON.parse(String(await contentOf(first))));
  } catch (error) {
    throw damaged(file, error);
  }
}

async function readBatch(file: string, entry: Entry): Promise<string> {
  try {
    return String(gunzipSync(await contentOf(entry)));
  } catch (error) {
    throw damaged(file, error);
  }
}

/** Brings an unused database to the schema that the backup was made in. */
async function prepareSchema(
  trx: Db,
  manifest: Manifest,
  migrations: readonly Migration[],
): Promise<void> {
  if (manifest.migrations.some((name, index) => migrations[index]?.name !== name)) {
    throw new Error(
      `This backup was made by a newer Social Gym (${manifest.release}). Upgrade, then restore it.`,
    );
  }
  const advice = 'Restore into a new DATA_DIR or an empty PostgreSQL database.';
  const applied = await appliedNames(trx);
  if (applied.length > 0 && (await hasAccounts(trx))) {
    throw new Error(`This instance has accounts, which a restore would overwrite. ${advice}`);
  }
  if (applied.length > manifest.migrations.length) {
    throw new Error(`This database is already set up for a later release. ${advice}`);
  }
  if (await isServed(trx)) throw new Error('A server is running on this database. Stop it first.');
  await migrate(trx, migrations.slice(0, manifest.migrations.length));
}

/** The backup's tables, with the types that their columns have here. */
async function tablesOf(trx: Db, manifest: Manifest): Promise<Table[]> {
  const present = await findTables(trx);
  return Object.entries(manifest.tables).map(([name, columnNames]) => ({
    name,
    columns: columnNames.map((columnName) => {
      const table = present.find((each) => each.name === name);
      const column = table?.columns.find((each) => each.name === columnName);
      if (column) return column;
      throw new Error(`This backup holds ${name}.${columnName}, which is no part of Social Gym.`);
    }),
  }));
}

/** Loads a backup into an instance with no accounts. A failure leaves the instance as it was. */
export async function restore(
  { settings, database, files }: Stores,
  file: string,
  migrations: readonly Migration[] = releasedMigrations,
): Promise<Contents> {
  const localPath = join(settings.DATA_DIR, `restoring-${randomUUID()}`);
  const contents = { rows: 0, files: 0 };
  const addedKeys: string[] = [];
  const entries = readArchive(file);

  async function storeFile({ path, body }: Entry): Promise<void> {
    const key = path.slice(FILES.length);
    await pipeline(body, createWriteStream(localPath));
    contents.files += 1;
    // A key's content never changes, and the store may be the one that the backup was made from.
    if ((await files.size(key)) !== null) return;
    addedKeys.push(key);
    await files.putFile(key, localPath);
  }

  async function load(trx: Db, tables: Table[]): Promise<void> {
    for await (const entry of entries) {
      const table = tables.find(({ name }) => entry.path.startsWith(`${TABLES}${name}/`));
      if (table) contents.rows += await insertRows(trx, table, await readBatch(file, entry));
      else if (entry.path.startsWith(FILES)) await storeFile(entry);
      else throw damaged(file);
    }
  }

  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  try {
    const manifest = await readManifest(file, entries);
    await database.knex.transaction(async (trx) => {
      await prepareSchema(trx, manifest, migrations);
      const tables = await tablesOf(trx, manifest);
      await refill(trx, tables, () => load(trx, tables));
      await setSequences(trx, manifest.sequences);
      await migrate(trx, migrations);
      await skipLostVersions(trx, new Date());
    });
    return contents;
  } catch (error) {
    await files.remove(addedKeys);
    throw error;
  } finally {
    await entries.return(undefined);
    await rm(localPath, { force: true });
  }
}
