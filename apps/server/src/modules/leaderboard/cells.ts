import {
  AGE_BANDS,
  BOARD_GENDERS,
  WEIGHT_CLASSES,
  type BoardFilters,
} from '@social-gym/domain/leaderboard';

import { sql, type Sql } from '../../db/sql';

/*
 * A board is three digits: age band, gender and weight class, each counted from 1, with 0 for "any".
 * A cell is the narrowest board of a lifter. Its gender digit is 0 if that is undisclosed.
 */

const digitOf = (values: readonly string[], value = ''): number => values.indexOf(value) + 1;

export function boardOf({ ageBand, gender, weightClass }: BoardFilters): number {
  return (
    digitOf(AGE_BANDS, ageBand) * 100 +
    digitOf(BOARD_GENDERS, gender) * 10 +
    digitOf(WEIGHT_CLASSES, weightClass)
  );
}

export function cellsOf({ ageBand, gender, weightClass }: BoardFilters): number[] {
  return (ageBand ? [ageBand] : AGE_BANDS).flatMap((eachBand) =>
    (gender ? [gender] : [...BOARD_GENDERS, undefined]).flatMap((eachGender) =>
      (weightClass ? [weightClass] : WEIGHT_CLASSES).map((eachClass) =>
        boardOf({ ageBand: eachBand, gender: eachGender, weightClass: eachClass }),
      ),
    ),
  );
}

/** A lateral subquery with one `board` for each of the boards, up to 8, that a cell lies on. */
export function boardsAround(cell: Sql): Sql {
  return sql`lateral (
    select distinct age + gender + weight as board
    from (values (0), (${cell} / 100 * 100)) a (age),
         (values (0), (${cell} / 10 % 10 * 10)) g (gender),
         (values (0), (${cell} % 10)) w (weight))`;
}
