import type { WeighIn } from '@social-gym/domain/history';

import { execute, json, query, sql, type Db } from '../../db/sql';

export async function upsertWeighIns(db: Db, userId: string, weighIns: WeighIn[]): Promise<void> {
  await execute(
    db,
    sql`with lifter as (
          update users set history_version = history_version + 1 where id = ${userId}
          returning id, history_version)
        insert into bodyweights (user_id, weighed_on, weight_kg, version)
        select lifter.id, date, "weightKg", history_version
        from lifter, jsonb_to_recordset(${json(weighIns)}) w (date date, "weightKg" float8)
        on conflict (user_id, weighed_on) do update
        set weight_kg = excluded.weight_kg, version = excluded.version`,
  );
}

export async function copyLatestToProfile(db: Db, userId: string): Promise<void> {
  await execute(
    db,
    sql`update users set (bodyweight_kg, bodyweight_on) = (
          select weight_kg, weighed_on from bodyweights
          where user_id = ${userId} and weight_kg is not null
          order by weighed_on desc limit 1)
        where id = ${userId}`,
  );
}

export function findWeighIns(
  db: Db,
  userId: string,
  since: number,
  upTo: number,
): Promise<WeighIn[]> {
  return query(
    db,
    sql`select weighed_on as date, weight_kg from bodyweights
        where user_id = ${userId} and version > ${since} and version <= ${upTo}
        order by weighed_on`,
  );
}
