import type { Unit } from '@social-gym/domain/weight';

/** The headers of Strong, Hevy, FitNotes and our own export, by what the column holds. */
const HEADERS = {
  workoutId: ['workoutid'],
  start: ['date', 'starttime', 'startedat'],
  end: ['endtime', 'finishedat'],
  localDate: ['localdate'],
  duration: ['duration', 'workoutduration', 'durationsec'],
  title: ['workoutname', 'title'],
  workoutNote: ['workoutnotes', 'description'],
  block: ['exerciseorder'],
  exercise: ['exercisename', 'exercisetitle', 'exercise'],
  exerciseId: ['exerciseid'],
  muscleGroup: ['category', 'musclegroup'],
  equipment: ['equipment'],
  superset: ['supersetid', 'superset'],
  note: ['notes', 'exercisenotes', 'comment'],
  setOrder: ['setorder'],
  setKind: ['settype'],
  weight: ['weight'],
  weightKg: ['weightkg', 'weightkgs'],
  weightLb: ['weightlb', 'weightlbs'],
  unit: ['weightunit'],
  reps: ['reps'],
  rpe: ['rpe'],
  seconds: ['seconds'],
  rest: ['restsec'],
  done: ['done'],
} as const;

export type Field = keyof typeof HEADERS;
export type Columns = Partial<Record<Field, number>>;

const fieldByHeader = new Map<string, Field>(
  Object.entries(HEADERS).flatMap(([field, names]) =>
    names.map((name) => [name, field as Field] as const),
  ),
);

/** Strong translates its headers but keeps their order, in each of its three layouts. */
// prettier-ignore
const STRONG_ORDERS: (Field | null)[][] = [
  ['start', 'title', 'duration', 'exercise', 'setOrder', 'weight', 'reps', null, 'seconds', 'note', 'workoutNote', 'rpe'],
  [null, 'start', 'title', 'duration', 'exercise', 'setOrder', 'weight', 'reps', 'rpe', null, 'seconds', 'note', 'workoutNote'],
  ['start', 'title', 'exercise', 'setOrder', 'weight', 'unit', 'reps', 'rpe', null, null, 'seconds', 'note', 'workoutNote', 'duration'],
];

export function unitNamedIn(text: string): Unit | undefined {
  if (/(^|[^a-z])(kgs?|kilo(gram)?s?)($|[^a-z])/i.test(text)) return 'kg';
  return /(^|[^a-z])(lbs?|pounds?)($|[^a-z])/i.test(text) ? 'lb' : undefined;
}

function columnsOf(fields: (Field | null | undefined)[]): Columns {
  const columns: Columns = {};
  fields.forEach((field, index) => field && (columns[field] ??= index));
  return columns;
}

export function columnsByName(header: string[]): Columns {
  return columnsOf(
    header.map((cell) => fieldByHeader.get(cell.toLowerCase().replace(/[^a-z]/g, ''))),
  );
}

/** What a file needs and these columns lack, in words. */
export function missingFrom(columns: Columns): string[] {
  const needed = {
    date: columns.start,
    exercise: columns.exercise,
    weight: columns.weight ?? columns.weightKg ?? columns.weightLb,
    reps: columns.reps,
  };
  return Object.entries(needed).flatMap(([name, index]) => (index === undefined ? name : []));
}

const isNumeric = (cell = ''): boolean => /^[\d.,\s]*$/.test(cell);
const isDateLike = (cell = ''): boolean => /\d+\D+\d+/.test(cell);

/** The rows below must look like Strong's, so that no other file is read by position. */
export function columnsByPosition(header: string[], rows: string[][]): Columns | undefined {
  const width = header.findLastIndex((cell) => cell.trim() !== '') + 1;
  const order = STRONG_ORDERS.find(({ length }) => length === width);
  if (!order || header.slice(0, width).some((cell) => isNumeric(cell))) return undefined;

  const { weight, ...columns } = columnsOf(order) as Required<Columns>;
  const fitting = rows.filter(
    (row) =>
      isDateLike(row[columns.start]) &&
      !isNumeric(row[columns.exercise]) &&
      /^(\d+|\p{L}[\p{L}\s'’-]*)$/u.test(row[columns.setOrder]?.trim() ?? '') &&
      [weight, columns.reps, columns.seconds, columns.rpe].every((index) => isNumeric(row[index])),
  );
  if (fitting.length === 0 || fitting.length < 0.8 * rows.length) return undefined;
  const unit = unitNamedIn(header[weight] ?? '');
  return {
    ...columns,
    [unit ? ({ kg: 'weightKg', lb: 'weightLb' } as const)[unit] : 'weight']: weight,
  };
}
