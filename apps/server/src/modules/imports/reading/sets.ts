import { toKg, weightRule, type Unit } from '@social-gym/domain/weight';
import {
  repsSchema,
  restSecSchema,
  rpeSchema,
  WORKOUT_LIMITS,
  type SetKind,
} from '@social-gym/domain/workout';
import type { z } from 'zod';

import { unitNamedIn } from './columns';
import type { Row } from './table';
import { SkippedRow, unreadable, type FileEntry } from './training-file';

const KINDS: [RegExp, SetKind][] = [
  [/^(w|warm.?up)$/i, 'warmup'],
  [/^(d|drop.?(set)?)$/i, 'drop'],
  [/^(f|failure)$/i, 'failure'],
];

/** NaN unless the whole cell is a number. A comma and a dot both mean the decimal point. */
function numberIn(cell: string): number {
  const text = cell.normalize('NFKC').replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(text) ? Number(text) : NaN;
}

const quoted = (cell: string): string => `“${cell.slice(0, 30)}”`;

function optional(schema: z.ZodNumber, cell: string): number | null {
  return cell === '' ? null : (schema.safeParse(numberIn(cell)).data ?? null);
}

const hasNoReps = (row: Row): boolean =>
  row.cell('reps') === '' || numberIn(row.cell('reps')) === 0;

/** Strong writes rests and notes as rows of their own, with a word in place of the set's number. */
export function isAside(row: Row): boolean {
  return hasNoReps(row) && /^(\p{L}[\p{L}\s'’-]+)$/u.test(row.cell('setOrder'));
}

export function restIn(aside: Row): number | null {
  return optional(restSecSchema, aside.cell('seconds')) || null;
}

function weightKgIn(row: Row, givenUnit: Unit | undefined): number {
  const field =
    (['weightKg', 'weightLb'] as const).find((each) => row.cell(each) !== '') ?? 'weight';
  const cell = row.cell(field);
  const digits = cell.replace(/\s*(kgs?|lbs?)$/i, '');
  const value = cell === '' ? 0 : numberIn(digits);
  if (value === 0) return 0;
  if (Number.isNaN(value)) throw new SkippedRow(`The weight ${quoted(cell)} is not a number.`);

  const ownUnit = row.cell('unit');
  const unit =
    unitNamedIn(cell) ??
    unitNamedIn(ownUnit) ??
    unitNamedIn(field.slice('weight'.length)) ??
    givenUnit;
  if (!unit)
    throw unreadable(
      'unit_required',
      'This file does not say whether its weights are in kg or lb. Choose the unit.',
    );
  if (unit === 'lb' && /^1,[01]\d\d$/.test(digits)) {
    throw new SkippedRow(`The weight ${quoted(cell)} could be about 1 lb or about 1,000 lb.`);
  }
  const weightKg = toKg(value, unit);
  if (weightKg >= 0 && weightKg <= WORKOUT_LIMITS.weightKg) return weightKg;
  throw new SkippedRow(`${weightRule(unit)} This row has ${quoted(cell)}.`);
}

/** A row with valid reps and weight is a set, whatever time or distance it also has. */
export function readSet(row: Row, givenUnit: Unit | undefined): FileEntry['sets'][number] {
  if (hasNoReps(row))
    throw new SkippedRow('It has no reps. Timed and distance sets are not logged here.');
  const reps = repsSchema.safeParse(numberIn(row.cell('reps')));
  if (!reps.success)
    throw new SkippedRow(
      `${reps.error.issues[0]?.message} This row has ${quoted(row.cell('reps'))}.`,
    );

  const label = row.cell('setKind') || row.cell('setOrder');
  return {
    weightKg: weightKgIn(row, givenUnit),
    reps: reps.data,
    done: row.cell('done').toLowerCase() !== 'no',
    kind: KINDS.find(([pattern]) => pattern.test(label))?.[1] ?? 'normal',
    rpe: optional(rpeSchema, row.cell('rpe')),
    restSec: optional(restSecSchema, row.cell('rest')),
  };
}
