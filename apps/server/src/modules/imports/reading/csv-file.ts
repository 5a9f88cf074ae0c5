import { codePoints } from '@social-gym/domain/api';
import { catalogueExercise } from '@social-gym/domain/catalogue';
import { EQUIPMENT, MUSCLE_GROUPS } from '@social-gym/domain/exercise';
import { DAY_MS, localDateOf, notAheadOf } from '@social-gym/domain/time';
import { WORKOUT_LIMITS } from '@social-gym/domain/workout';

import { readDates, readDuration } from './dates';
import { isAside, readSet, restIn } from './sets';
import { readTable, type Row } from './table';
import {
  SkippedRow,
  type FileEntry,
  type FileExercise,
  type FileWorkout,
  type ReadingOptions,
  type TrainingFile,
} from './training-file';

function exerciseIn(row: Row, name: string): FileExercise {
  const id = row.cell('exerciseId');
  return {
    name,
    catalogueId: catalogueExercise(id.toLowerCase())?.id,
    isCustom: id !== '',
    muscleGroup: MUSCLE_GROUPS.find((each) => each === row.cell('muscleGroup').toLowerCase()),
    equipment: EQUIPMENT.find((each) => each === row.cell('equipment').toLowerCase()),
  };
}

const titleKey = (title: string): string =>
  title.normalize('NFKC').toLowerCase().replace(/\.$/, '');

/** A workout while its rows are still being gathered. */
interface Gathering {
  workout: FileWorkout;
  lastBlock?: string;
  supersets: string[];
}

/** Gathers rows into workouts. A workout is a start time and a title with at least one valid set. */
class CsvReading {
  readonly gatherings = new Map<string, Gathering>();
  readonly notices = new Set<string>();
  private latest?: { entry: FileEntry; row: Row };

  constructor(
    private readonly dates: Map<string, string | undefined>,
    private readonly options: ReadingOptions,
  ) {}

  add(row: Row): void {
    if (isAside(row)) return this.addAside(row);
    this.latest = undefined;
    const set = readSet(row, this.options.unit);
    const name = this.fitted(row.cell('exercise').replace(/\s+/g, ' '), 'name');
    if (!name) throw new SkippedRow('It names no exercise.');

    const gathering = this.gatheringOf(row);
    gathering.workout.note ??= this.fitted(row.cell('workoutNote'), 'note');
    const entry = this.entryOf(gathering, row, name);
    if (entry.sets.length === WORKOUT_LIMITS.sets)
      throw new SkippedRow(`An exercise has at most ${WORKOUT_LIMITS.sets} sets.`);
    entry.sets.push(set);
    this.addNote(entry, row.cell('note'));
    this.latest = { entry, row };
  }

  private addAside(row: Row): void {
    const { entry, row: before } = this.latest ?? {};
    const isSameBlock =
      before?.cell('start') === row.cell('start') &&
      before.cell('exercise') === row.cell('exercise');
    if (!entry || !isSameBlock) {
      if (row.cell('note'))
        this.waitingNotes.set(`${row.cell('start')}\n${row.cell('exercise')}`, row.cell('note'));
      return;
    }
    entry.sets.at(-1)!.restSec ??= restIn(row);
    this.addNote(entry, row.cell('note'));
  }

  /** Notes that came before their exercise's first set. */
  private readonly waitingNotes = new Map<string, string>();

  private addNote(entry: FileEntry, note: string): void {
    if (note && !entry.note?.includes(note))
      entry.note = this.fitted([entry.note ?? [], note].flat().join('\n'), 'note');
  }

  private gatheringOf(row: Row): Gathering {
    const startedAt = this.dates.get(row.cell('start'));
    if (!startedAt)
      throw new SkippedRow(`“${row.cell('start').slice(0, 40)}” is not a date that we can read.`);
    const key = row.cell('workoutId') || `${startedAt}\n${titleKey(row.cell('title'))}`;
    const gathering = this.gatherings.get(key) ?? {
      workout: this.workoutOf(row, startedAt),
      supersets: [],
    };
    this.gatherings.set(key, gathering);
    return gathering;
  }

  private workoutOf(row: Row, startedAt: string): FileWorkout {
    const { timeZone, now } = this.options;
    const localDate = localDateOf(this.dates.get(row.cell('localDate')) ?? startedAt, timeZone);
    if (localDateOf(startedAt, timeZone) > localDateOf(now, timeZone))
      throw new SkippedRow('Its date is in the future.');

    const end = this.dates.get(row.cell('end'));
    let lengthMs = Math.max(
      0,
      end ? Date.parse(end) - Date.parse(startedAt) : readDuration(row.cell('duration')) * 1000,
    );
    // History runs by finish time, so a forgotten Finish would put it after later workouts.
    if (lengthMs > DAY_MS && !row.cell('workoutId')) {
      this.notices.add('Workouts that were left running for over a day come in with no duration.');
      lengthMs = 0;
    }
    // Today's date with no time is read as noon, which may not have come yet.
    const start = Date.parse(notAheadOf(startedAt, now));
    return {
      startedAt: new Date(start).toISOString(),
      finishedAt: new Date(Math.min(start + lengthMs, Math.max(+now, start))).toISOString(),
      localDate,
      name: this.fitted(row.cell('title'), 'name'),
      note: null,
      entries: [],
    };
  }

  /** Rows in a run form one block. The same exercise later in the workout is another. */
  private entryOf(gathering: Gathering, row: Row, name: string): FileEntry {
    const { workout, supersets } = gathering;
    const block = `${row.cell('block')}\n${name.toLowerCase()}`;
    if (block === gathering.lastBlock) return workout.entries.at(-1)!;
    if (workout.entries.length === WORKOUT_LIMITS.exercises) {
      throw new SkippedRow(`A workout has at most ${WORKOUT_LIMITS.exercises} exercises.`);
    }
    const group = row.cell('superset');
    if (group && !supersets.includes(group)) supersets.push(group);
    const entry = {
      exercise: exerciseIn(row, name),
      note: null,
      superset: group ? supersets.indexOf(group) : null,
      sets: [],
    };
    this.addNote(
      entry,
      this.waitingNotes.get(`${row.cell('start')}\n${row.cell('exercise')}`) ?? '',
    );
    workout.entries.push(entry);
    gathering.lastBlock = block;
    return entry;
  }

  private fitted(text: string, kind: 'name' | 'note'): string | null {
    const limit = WORKOUT_LIMITS[kind];
    if (text.length <= limit || codePoints(text) <= limit) return text || null;
    this.notices.add(`Some ${kind}s are cut to ${limit.toLocaleString('en')} characters.`);
    return Array.from(text).slice(0, limit).join('').trim();
  }
}

export async function readCsvFile(text: string, options: ReadingOptions): Promise<TrainingFile> {
  const rows = await readTable(text);
  const written = rows.flatMap((row) => [
    row.cell('start'),
    row.cell('end'),
    row.cell('localDate'),
  ]);
  const reading = new CsvReading(await readDates(written, options), options);
  const skipped: TrainingFile['skipped'] = [];
  for (const row of rows) {
    try {
      reading.add(row);
    } catch (error) {
      if (!(error instanceof SkippedRow)) throw error;
      skipped.push({ line: row.line, reason: error.reason });
    }
  }
  const workouts = [...reading.gatherings.values()]
    .map(({ workout }) => workout)
    .filter(({ entries }) => entries.some(({ sets }) => sets.some(({ done }) => done)));
  return { workouts, weighIns: [], skipped, notices: [...reading.notices] };
}
