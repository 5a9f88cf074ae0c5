import { setImmediate } from 'node:timers/promises';

import { LAYOUTS_READ } from '@social-gym/domain/transfer';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';

import { columnsByName, columnsByPosition, missingFrom, type Columns, type Field } from './columns';
import { unreadable } from './training-file';

export interface Row {
  line: number;
  /** Trimmed, and empty where the file has no such column. */
  cell(field: Field): string;
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 30;
const BYTES_PER_TURN = 64 * 1024;

const lenient: Options = { relax_column_count: true, relax_quotes: true, record_delimiter: '\n' };
const isBlank = (cells: string[]): boolean => cells.every((cell) => cell.trim() === '');

interface Header {
  delimiter: string;
  index: number;
  columns: Columns;
}

/** A spreadsheet may have changed the separator and put a title above the header. */
function findHeader(text: string): Header {
  const start = text.slice(0, BYTES_PER_TURN);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = {
      ...lenient,
      delimiter,
      to: ROWS_SEARCHED_FOR_HEADER,
      skip_records_with_error: true,
    };
    const rows = parseAtOnce(start, options) as string[][];
    return rows.map((cells, index) => ({
      delimiter,
      index,
      cells,
      below: rows.slice(index + 1).filter((row) => !isBlank(row)),
    }));
  });

  const named = candidates.map((each) => ({ ...each, columns: columnsByName(each.cells) }));
  const complete = named.find(({ columns }) => missingFrom(columns).length === 0);
  if (complete) return complete;

  const nearly = named.find(
    ({ columns }) => missingFrom(columns).length === 1 && Object.keys(columns).length > 5,
  );
  if (nearly)
    throw unreadable(
      'unknown_layout',
      `This file has no ${missingFrom(nearly.columns)} column. ${LAYOUTS_READ}`,
    );

  for (const { cells, below, ...place } of candidates) {
    const columns = columnsByPosition(cells, below);
    if (columns) return { ...place, columns };
  }
  throw unreadable('unknown_layout', `This file is not in a layout that we know. ${LAYOUTS_READ}`);
}

// Our export puts an apostrophe before text that a spreadsheet would run as a formula.
const GUARDED = /^'(?=['=+\-@＝＋－＠])/;

/** The rows under the header. It pauses between pieces, so that other requests are not held up. */
export async function readTable(rawText: string): Promise<Row[]> {
  const text = rawText.replace(/\r\n?/g, '\n');
  const { delimiter, index: headerIndex, columns } = findHeader(text);
  const isOurs = columns.workoutId !== undefined;
  const rows: Row[] = [];
  let [index, line] = [0, 1];

  const parser = parse({ ...lenient, delimiter });
  parser.on('data', (cells: string[]) => {
    const cell = (field: Field): string => {
      const value = cells[columns[field] ?? -1]?.trim() ?? '';
      return isOurs ? value.replace(GUARDED, '') : value;
    };
    if (index++ > headerIndex && !isBlank(cells)) rows.push({ line, cell });
    line += cells.join('').split('\n').length;
  });
  const ended = new Promise<unknown>((resolve) => parser.on('end', resolve).on('error', resolve));

  const bytes = Buffer.from(text);
  for (let at = 0; at < bytes.length && !parser.destroyed; at += BYTES_PER_TURN) {
    parser.write(bytes.subarray(at, at + BYTES_PER_TURN));
    await setImmediate();
  }
  parser.end();
  if ((await ended) instanceof CsvError) {
    throw unreadable(
      'damaged_file',
      `The row on line ${line} opens a quote and never closes it. The file may be cut short.`,
    );
  }
  return rows;
}
