import { LAYOUTS_READ } from '@social-gym/domain/transfer';

import { readCsvFile } from './csv-file';
import { readJsonFile } from './json-file';
import { unreadable, type ReadingOptions, type TrainingFile } from './training-file';

export type * from './training-file';

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadable(
      'unknown_layout',
      `This file is not UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”. ${LAYOUTS_READ}`,
    );
  }
}

export async function readTrainingFile(
  bytes: Uint8Array,
  options: ReadingOptions,
): Promise<TrainingFile> {
  // PostgreSQL cannot store a NUL.
  const text = decode(bytes).replaceAll('\0', '');
  if (text.trim() === '') throw unreadable('unknown_layout', `This file is empty. ${LAYOUTS_READ}`);
  return /^\s*[{[]\s*["{[]/.test(text) ? readJsonFile(text, options) : readCsvFile(text, options);
}
