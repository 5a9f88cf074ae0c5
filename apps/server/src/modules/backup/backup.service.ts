import { gzipSync } from 'node:zlib';

import type { Stores } from '../../context';
import { appliedNames } from '../../db/migrate';
import type { Db } from '../../db/sql';
import type { FileStore } from '../../files/store';
import { runExclusively } from '../../jobs/exclusive';
import { version } from '../../version';
import { PURGE_JOB } from '../account/account.service';
import { SWEEP_JOB } from '../media/media.jobs';
import { entryOf, writeArchive, type Entry } from './archive';
import { findSequences, findTables, readRows } from './backup.queries';
import { FILES, FORMAT, MANIFEST, TABLES, type Contents, type Manifest } from './manifest';

async function* tableEntries(trx: Db, contents: Contents): AsyncIterable<Entry> {
  const tables = await findTables(trx);
  const manifest: Manifest = {
    format: FORMAT,
    release: version,
    madeAt: new Date().toISOString(),
    migrations: await appliedNames(trx),
    tables: Object.fromEntries(
      tables.map(({ name, columns }) => [name, columns.map((column) => column.name)]),
    ),
    sequences: await findSequences(trx),
  };
  if (manifest.migrations.length === 0) throw new Error('This database holds nothing to back up.');
  yield entryOf(MANIFEST, Buffer.from(JSON.stringify(manifest, null, 2)));

  for (const table of tables) {
    let batch = 0;
    for await (const rows of readRows(trx, table)) {
      contents.rows += rows.length;
      batch += 1;
      yield entryOf(`${TABLES}${table.name}/${batch}.json.gz`, gzipSync(`[${rows.join(',\n')}]`));
    }
  }
}

async function* fileEntries(files: FileStore, contents: Contents): AsyncIterable<Entry> {
  for await (const key of files.list()) {
    const size = await files.size(key);
    // An upload that failed after the listing has taken its files back.
    if (size === null) continue;
    contents.files += 1;
    yield { path: FILES + key, size, body: await files.read(key) };
  }
}

/** Writes one snapshot of every table, and the stored files. Servers may go on serving. */
export async function backUp({ database, files }: Stores, file: string): Promise<Contents> {
  const contents = { rows: 0, files: 0 };

  async function* entries(): AsyncIterable<Entry> {
    const trx = await database.knex.transaction(null, {
      isolationLevel: 'repeatable read',
      readOnly: true,
    });
    try {
      yield* tableEntries(trx, contents);
    } finally {
      await trx.commit();
    }
    yield* fileEntries(files, contents);
  }

  // The two jobs that remove files wait, so every file that the snapshot names is still there.
  const { signal } = new AbortController();
  await runExclusively(database, SWEEP_JOB, signal, () =>
    runExclusively(database, PURGE_JOB, signal, () => writeArchive(file, entries())),
  );
  return contents;
}
