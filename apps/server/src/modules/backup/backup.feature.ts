import { existsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';

import { readSettings, type Settings } from '../../config/settings';
import { openStores, requireDatabase, type Stores } from '../../context';
import type { Feature } from '../../feature';
import { backUp } from './backup.service';
import type { Contents } from './manifest';
import { restore } from './restore.service';

/** Unlike other commands these do not migrate first, so a backup can precede an upgrade. */
async function transfer(
  settings: Settings,
  work: (stores: Stores) => Promise<Contents>,
): Promise<string> {
  const stores = await openStores(settings);
  const { rows, files } = await work(stores).finally(() => stores.database.close());
  return `${rows.toLocaleString('en')} rows and ${files.toLocaleString('en')} files`;
}

async function runBackup(file: string): Promise<void> {
  const settings = readSettings(process.env);
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  requireDatabase(settings);
  console.log(`Wrote ${await transfer(settings, (stores) => backUp(stores, file))} to ${file}.`);
}

async function runRestore(file: string): Promise<void> {
  const settings = readSettings(process.env);
  if (!existsSync(file) || statSync(file).isDirectory())
    throw new Error(`There is no file ${file}.`);
  console.log(`Restored ${await transfer(settings, (stores) => restore(stores, file))}.`);
}

export const backup: Feature = {
  commands(program) {
    program
      .command('backup <file>')
      .description('write the database and the media to one tar file')
      .action(runBackup);
    program
      .command('restore <file>')
      .description('load a backup into an instance that has no accounts')
      .action(runRestore);
  },
};
