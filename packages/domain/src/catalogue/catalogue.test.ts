import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { catalogueExercise, catalogueExercises, matchExerciseName, searchExercises } from '.';
import { exerciseTraitLabel, RANKED_LIFTS } from '../exercise';

const ids = catalogueExercises().map(({ id }) => id);
const found = (...args) => searchExercises(...args).map(({ id }) => id);

describe('the catalogue', () => {
  it('has distinct kebab-case ids', () => {
    expect(ids.length).toBeGreaterThanOrEqual(220);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.filter((id) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id) || id.length > 60)).toEqual([]);
    expect(RANKED_LIFTS.map((id) => catalogueExercise(id).name)).toEqual([
      'Squat',
      'Bench Press',
      'Deadlift',
      'Overhead Press',
    ]);
    expect(exerciseTraitLabel(catalogueExercise('smith-machine-bench-press').equipment)).toBe(
      'Smith machine',
    );
  });

  it('keeps the ids that logged workouts refer to', async () => {
    await expect(`${[...ids].sort().join('\n')}\n`).toMatchFileSnapshot('./listing/ids.txt');
  });

  it('finds and matches every exercise by its name', () => {
    for (const { id, name } of catalogueExercises()) {
      expect([found(name)[0], matchExerciseName(name)?.id]).toEqual([id, id]);
    }
  });
});

describe('search', () => {
  it.each([
    ['bench', 'bench-press'],
    ['ben', 'bench-press'],
    ['PRESS bench', 'bench-press'],
    ['benchpress', 'bench-press'],
    ['bnech', 'bench-press'],
    ['developpe couche', 'bench-press'],
    ['ohp', 'overhead-press'],
    ['rdl', 'romanian-deadlift'],
    ['squats', 'squat'],
    ['sq', 'squat'],
    ['sqat', 'squat'],
    ['dead', 'deadlift'],
    ['dead lift', 'deadlift'],
    ['deadlfit', 'deadlift'],
    ['pullups', 'pull-up'],
    ['inc db press', 'incline-dumbbell-bench-press'],
    ['incline db', 'incline-dumbbell-bench-press'],
    ['lat pull', 'lat-pulldown'],
    ['dumbell curls', 'dumbbell-curl'],
    ['dumbbell flies', 'dumbbell-fly'],
  ])('puts first for %j: %s', (query, id) => {
    expect(found(query)[0]).toBe(id);
  });

  it('finds by muscle group, and nothing for nonsense', () => {
    expect(found('hamstrings')).toContain('good-morning');
    expect(found('zzzzqq')).toEqual([]);
  });

  it('puts recent matches first and includes custom exercises unless archived', () => {
    const own = { ...catalogueExercise('squat'), id: 'custom-1', name: 'Присед Squat' };
    const scope = {
      custom: [own, { ...own, id: 'custom-2', archived: true }],
      recentIds: ['dip', 'front-squat'],
    };
    expect(found('squat', scope).slice(0, 2)).toEqual(['front-squat', 'squat']);
    expect(found('прис', scope)).toEqual(['custom-1']);
    expect(found(' ', scope).slice(0, 3)).toEqual(['dip', 'front-squat', 'ab-wheel-rollout']);
  });
});

describe('names from other apps', () => {
  it.each([
    ['Bench Press (Barbell) ', 'bench-press'],
    ['Flat Barbell Bench Press', 'bench-press'],
    ['Bankdrücken (Langhantel)', 'bench-press'],
    ['Développé Couché (Barre)', 'bench-press'],
    ['Barbell Squat', 'squat'],
    ['Sentadilla con barra', 'squat'],
    ['Levantamento Terra (Barra)', 'deadlift'],
    ['Strict Military Press (Barbell)', 'overhead-press'],
    ['Bench Press (Smith Machine)', 'smith-machine-bench-press'],
    ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
    ['Bankdrücken (Kurzhantel)', 'dumbbell-bench-press'],
    ['Bench Press - Close Grip (Barbell)', 'close-grip-bench-press'],
    ['Squat (Bodyweight)', 'bodyweight-squat'],
    ['Romanian Deadlift (Barbell)', 'romanian-deadlift'],
    ['Pull Up (Assisted)', 'assisted-pull-up'],
    ['Pull Up (Weighted)', 'pull-up'],
    ['Bicep Curl (Cable)', 'cable-curl'],
    ['Skullcrusher (Barbell)', 'skull-crusher'],
    ['Bicep Curl', undefined],
    ['Shoulder Press', undefined],
    ['Bench Pres', undefined],
    ['Plank', undefined],
    ['', undefined],
    ['constructor', undefined],
  ])('takes %j for %s', (name, id) => {
    expect(matchExerciseName(name)?.id).toBe(id);
  });

  it('never takes a variant for a ranked lift', () => {
    const lift = fc.constantFrom(
      'Squat',
      'Bench Press',
      'Deadlift',
      'Overhead Press',
      'Kniebeuge',
      'Supino',
    );
    const variant = fc.constantFrom(
      'Smith Machine',
      'Dumbbell',
      'Machine',
      'Cable',
      'Band',
      'Incline',
      'Front',
      'Romanian',
      'Paused',
      'Seated',
      'Sumo',
      'Assisted',
      'Tempo',
      '1/2',
      'сумо',
    );
    fc.assert(
      fc.property(lift, variant, fc.constantFrom('', ' (Barbell)'), (name, word, suffix) => {
        expect(RANKED_LIFTS).not.toContain(matchExerciseName(`${word} ${name}${suffix}`)?.id);
      }),
      { numRuns: 500 },
    );
  });
});
