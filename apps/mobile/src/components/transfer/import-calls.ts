import {
  IMPORT_TOO_LARGE,
  importApi,
  MAX_IMPORT_BYTES,
  type DateOrder,
  type ImportResult,
  type Matches,
} from '@social-gym/domain/transfer';
import type { Unit } from '@social-gym/domain/weight';
import { getDocumentAsync } from 'expo-document-picker';

import { choose } from '@/components/ui';
import { call } from '@/data/api';
import { ApiFailure } from '@/data/api-failure';
import { refetch } from '@/data/queries';
import { appendFile } from '@/services/form-file';
import { drainOutbox } from '@/sync/outbox';
import { pullHistory } from '@/sync/pull';

/** A picked file, with all that the lifter has said about it. */
export interface Source {
  uri: string;
  name: string;
  unit?: Unit;
  dateOrder?: DateOrder;
  matches: Matches;
}

export interface Preview {
  source: Source;
  result: ImportResult;
}

type OnProgress = (fraction: number) => void;

export async function pickSource(): Promise<Source | undefined> {
  // Apps label CSV files in many ways, so the server judges the file by its content.
  const file = (await getDocumentAsync({ base64: false })).assets?.[0];
  if ((file?.size ?? 0) > MAX_IMPORT_BYTES) throw new Error(IMPORT_TOO_LARGE);
  return file && { uri: file.uri, name: file.name, matches: [] };
}

async function send(
  { uri, name, unit, dateOrder, matches }: Source,
  dryRun: boolean,
  onProgress: OnProgress,
): Promise<ImportResult> {
  // A duplicate can be known, and a match made, only by what the server has.
  await drainOutbox();
  const form = new FormData();
  form.append('matches', JSON.stringify(matches));
  await appendFile(form, 'file', uri, name);
  return call(importApi.post, {
    query: { unit, dateOrder, dryRun: String(dryRun) },
    form,
    onProgress,
  });
}

/** Asks for what the file leaves open. Undefined if the lifter gives no answer. */
async function clarify(error: unknown): Promise<Partial<Source> | undefined> {
  const code = error instanceof ApiFailure && error.code;
  if (code === 'unit_required') {
    const unit = await choose({
      title: 'Are its weights in kg or lb?',
      message: 'The file does not say. Choose the unit that the other app was set to.',
      options: [
        { value: 'kg', label: 'Kilograms' },
        { value: 'lb', label: 'Pounds' },
      ],
    });
    return unit && { unit };
  }
  if (code !== 'date_order_required') throw error;
  const dateOrder = await choose({
    title: 'Which comes first in its dates?',
    message: 'They could be read two ways.',
    options: [
      { value: 'day-first', label: 'The day', hint: '03/02 is 3 February' },
      { value: 'month-first', label: 'The month', hint: '03/02 is 2 March' },
    ],
  });
  return dateOrder && { dateOrder };
}

export async function previewImport(
  source: Source,
  onProgress: OnProgress,
): Promise<Preview | undefined> {
  try {
    return { source, result: await send(source, true, onProgress) };
  } catch (error) {
    const answer = await clarify(error);
    return answer && previewImport({ ...source, ...answer }, onProgress);
  }
}

/** The change is made by now. A pull that fails is repeated on the next connection. */
async function bringToDevice(): Promise<void> {
  await Promise.allSettled([pullHistory(), refetch(importApi.list)]);
}

export async function runImport(source: Source, onProgress: OnProgress): Promise<ImportResult> {
  const result = await send(source, false, onProgress);
  await bringToDevice();
  return result;
}

export async function undoImport(id: string): Promise<void> {
  // The server spares only the edits that it has.
  await drainOutbox();
  await call(importApi.undo, { params: { id } });
  await bringToDevice();
}
