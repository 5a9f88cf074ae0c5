import { matchExerciseName } from '@social-gym/domain/catalogue';
import { describe, expect, test } from 'vitest';

import { readTrainingFile } from '.';
import { readDuration } from './dates';

const options = { timeZone: 'Europe/Paris', now: new Date('2027-01-01T00:00:00Z'), unit: 'kg' };
const read = (text, more = {}) => readTrainingFile(Buffer.from(text), { ...options, ...more });
const lines = (...rows) => rows.join('\n');

const setsOf = ({ workouts }) =>
  workouts.flatMap(({ localDate, entries }) =>
    entries.flatMap(({ exercise, sets }) =>
      sets.map(
        ({ weightKg, reps }) =>
          `${localDate} ${matchExerciseName(exercise.name)?.id} ${+weightKg.toFixed(2)}x${reps}`,
      ),
    ),
  );

const strong = lines(
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE',
  '2026-03-17 19:15:00,Heavy,1h 2m,Deadlift (Barbell),W,62.5,5,0,0,,Slept well,',
  '2026-03-17 19:15:00,Heavy,1h 2m,Deadlift (Barbell),Rest Timer,0,0,0,120,,,',
  '2026-03-17 19:15:00,Heavy,1h 2m,Deadlift (Barbell),F,140,3,0,20,Straps,,9.5',
  '2026-03-17 19:15:00,Heavy,1h 2m,Rowing (Machine),1,0,0,2000,480,,,',
);
const expected = ['2026-03-17 deadlift 62.5x5', '2026-03-17 deadlift 140x3'];

describe('layouts', () => {
  test.each(['Heavy.', 'HEAVY', ' Heavy '])(
    'a row titled %j stays in its workout',
    async (title) => {
      const file = await read(strong.replace('Heavy', title));
      expect([file.workouts.length, setsOf(file)]).toEqual([1, expected]);
    },
  );

  test('a weight out of range is skipped with the range in its unit', async () => {
    const { skipped } = await read(strong.replace(',140,', ',1400,'), { unit: 'lb' });
    expect(skipped[0].reason).toBe('Weight must be 0–1,102.31 lb. This row has “1400”.');
  });

  test('Strong keeps kinds, rest, RPE and notes, in local time, and lists what it skips', async () => {
    expect(await read(strong)).toMatchObject({
      workouts: [
        {
          name: 'Heavy',
          note: 'Slept well',
          startedAt: '2026-03-17T18:15:00.000Z',
          finishedAt: '2026-03-17T19:17:00.000Z',
          entries: [
            {
              note: 'Straps',
              sets: [
                { kind: 'warmup', restSec: 120 },
                { kind: 'failure', rpe: 9.5 },
              ],
            },
          ],
        },
      ],
      skipped: [{ line: 5, reason: expect.stringContaining('no reps') }],
    });
  });

  test.each([
    [
      'Strong in French',
      strong
        .replace(
          /^.*/,
          "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre,Poids,Réps,Distance,Secondes,Notes,Notes de séance,EPR",
        )
        .replace('Rest Timer', 'Minuteur de repos')
        .replaceAll('Deadlift (Barbell)', 'Soulevé de terre'),
    ],
    [
      'Strong with numbered workouts, in German',
      lines(
        'Workout #;Datum;Workout-Name;Dauer (Sek.);Übung;Satz;Gewicht (kg);Wiederh.;RPE;Entfernung;Sekunden;Notizen;Workout-Notizen',
        '7;2026-03-17 19:15:00;Heavy;3720;Kreuzheben;1;62,5;5;;;;;',
        '7;2026-03-17 19:15:00;Heavy;3720;Kreuzheben;2;140;3;;;;;',
      ),
    ],
    [
      'Strong with kg and lb in one file',
      lines(
        'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps',
        '2026-03-17 19:15:00;Heavy;Deadlift (Barbell)  ;1;137.79;lbs;5',
        '2026-03-17 19:15:00;Heavy;Deadlift (Barbell);2;140;kg;3',
      ),
    ],
    [
      'Hevy in lb, with its columns in another order',
      lines(
        'reps,weight_lbs,exercise_title,start_time,title',
        '5,137.79,Deadlift (Barbell),"17 Mar 2026, 19:15",Heavy',
        '3,308.65,Deadlift (Barbell),"17 Mar 2026, 19:15",Heavy',
      ),
    ],
    [
      'FitNotes',
      lines(
        'Date,Exercise,Category,Weight (kgs),Reps',
        '2026-03-17,Deadlift,Back,62.5,5',
        '2026-03-17,Deadlift,Back,140.0,3',
      ),
    ],
    [
      'saved with semicolons and decimal commas',
      strong.replaceAll(',', ';').replaceAll('.5', ',5'),
    ],
    ['saved with tabs', strong.replaceAll(',', '\t')],
    ['saved with a byte-order mark and CRLF', `\uFEFF${strong.replaceAll('\n', '\r\n')}\r\n`],
    [
      'with exponents and full-width digits',
      strong.replace('62.5', '6.25E+01').replace('140', '１４０'),
    ],
    ['in capitals', strong.toUpperCase()],
    [
      'under a title, with empty rows',
      `My training,,\n\n${strong.replaceAll('\n', '\n,,,\n')}\n\n`,
    ],
  ])('%s', async (_layout, text) => {
    expect(setsOf(await read(text))).toEqual(expected);
  });

  test('Hevy keeps supersets, two blocks of one exercise, and line breaks and emoji in cells', async () => {
    const row = (exercise, superset, note, reps = 8) =>
      `Arms,"3 Feb 2026, 18:00",${exercise},${superset},"${note}",dropset,20,${reps}`;
    const file = await read(
      lines(
        'title,start_time,exercise_title,superset_id,exercise_notes,set_type,weight_kg,reps',
        row('Dip', 4, 'Slow\n💪'),
        row('Chin Up', 4, ''),
        row('Dip', '', ''),
        row('Dip', '', '', 303),
      ),
    );
    expect(file.workouts[0].entries).toMatchObject([
      { superset: 0, note: 'Slow\n💪', sets: [{ kind: 'drop' }] },
      { superset: 0 },
      { superset: null },
    ]);
    expect(file.skipped).toEqual([{ line: 6, reason: 'Reps must be 1–100. This row has “303”.' }]);
  });

  test('a unit in the file wins, and with none it asks', async () => {
    expect(setsOf(await read(strong.replace('Weight', 'Weight (kg)'), { unit: 'lb' }))).toEqual(
      expected,
    );
    await expect(read(strong, { unit: undefined })).rejects.toMatchObject({
      code: 'unit_required',
    });
  });

  test.each([
    [strong.replace('Weight', 'Load'), 'no weight column'],
    [`${strong}\n2026-03-18 10:00:00,"Cut short`, 'line 6'],
    [Buffer.from('Date,Exercise,Weight,Reps\n2026-03-17,Soulevé,1,1', 'latin1'), 'UTF-8'],
    ['{"format":"social-gym","version":2}', 'newer'],
    ['{"format":"social-gym","vers', 'cut short'],
  ])('a file that cannot be read says why (%#)', async (text, cause) => {
    await expect(read(text)).rejects.toThrow(cause);
  });
});

describe('dates', () => {
  const dated = (...dates) =>
    lines('Date;Exercise;Weight;Reps', ...dates.map((date) => `${date};Squat;100;5`));
  const startsOf = async (text, more?) =>
    (await read(text, { timeZone: 'UTC', ...more })).workouts.map(({ startedAt }) =>
      startedAt.slice(0, 16),
    );

  test.each([
    'Aug 6, 2026, 7:30 PM',
    '6 août 2026, 19:30',
    '6 de ago. de 2026, 19:30',
    '6. Aug. 2026, 19:30',
    '6 sie 2026, 19:30',
    '6 авг. 2026 г., 19:30',
    '06.08.2026 19:30',
    '2026/8/6 19:30',
    '2026年8月6日 19:30',
    '6-Aug-26 7:30:00 pm',
    '2026-08-06T21:30:00+02:00',
    '2026-08-06T19:30',
    '46240,8125',
  ])('%s', async (date) => {
    expect(await startsOf(dated(date))).toEqual(['2026-08-06T19:30']);
  });

  test('one date settles the order for the file; with none it asks', async () => {
    expect(await startsOf(dated('2/3/2026', '2/13/2026'))).toEqual([
      '2026-02-03T12:00',
      '2026-02-13T12:00',
    ]);
    expect(await startsOf(dated('2/3/2026'), { dateOrder: 'day-first' })).toEqual([
      '2026-03-02T12:00',
    ]);
    await expect(read(dated('2/3/2026'))).rejects.toThrow('“2/3/2026” could be read two ways');
  });

  test('an impossible or future date skips its row alone', async () => {
    const file = await read(dated('2026-02-30', '2031-01-01', 'soon', '2026-02-03'));
    expect([file.workouts.length, file.skipped.map(({ line }) => line)]).toEqual([1, [2, 3, 4]]);
  });

  test('today, with no time, is never later than now', async () => {
    const now = '2027-01-01T07:00:00.000Z';
    expect((await read(dated('2027-01-01'), { now: new Date(now) })).workouts).toMatchObject([
      { startedAt: now, finishedAt: now, localDate: '2027-01-01' },
    ]);
  });

  test('durations run from seconds to days, and a forgotten one is not kept', async () => {
    expect(
      ['55s', '55min', '1 Std. 5 Min.', '234h 29m', '3300', '1:05:00'].map(readDuration),
    ).toEqual([55, 3300, 3900, 844_140, 3300, 3900]);
    const { workouts, notices } = await read(strong.replaceAll('1h 2m', '234h 29m'));
    expect([workouts[0].finishedAt, notices.length]).toEqual([workouts[0].startedAt, 1]);
  });
});
