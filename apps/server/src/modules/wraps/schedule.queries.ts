import type { WrapSpan } from '@social-gym/domain/wrap';

import { execute, json, prepared, query, sql, type Db } from '../../db/sql';

/** Gives each span a wrap if it has a workout, and takes the wrap away if it has none. */
export async function reconcileWraps(
  trx: Db,
  userId: string,
  spans: WrapSpan[],
  issuedUpTo: string,
): Promise<void> {
  await execute(
    trx,
    prepared(sql`
      with spans as (
        select s.*, (select min(local_date) from workouts where user_id = ${userId} and not deleted
                     and local_date between s.start and s."end") is not null as is_trained
        from jsonb_to_recordset(${json(spans)}) s (id text, period text, start date, "end" date)),
      emptied as (
        delete from wraps
        where user_id = ${userId} and id = any(array(select id from spans where not is_trained)))
      insert into wraps (user_id, id, period, starts_on, ends_on, waiting_in)
      select u.id, s.id, period, start, "end", case when "end" > ${issuedUpTo} then u.time_zone end
      from spans s, users u where is_trained and u.id = ${userId}
      on conflict do nothing`),
  );
}

export async function followTimeZone(trx: Db, userId: string): Promise<void> {
  await execute(
    trx,
    sql`update wraps set waiting_in = u.time_zone from users u
        where u.id = ${userId} and user_id = ${userId} and waiting_in <> u.time_zone`,
  );
}

/** Steps through the index from zone to zone, so it reads one row of each however many wait. */
export function findWaitingZones(db: Db): Promise<{ name: string; earliestEnd: string }[]> {
  const first = sql`order by waiting_in, ends_on limit 1`;
  return query(
    db,
    sql`with recursive zones (name, earliest_end) as (
          (select waiting_in, ends_on from wraps where waiting_in is not null ${first})
          union all
          select next.* from zones,
            lateral (select waiting_in, ends_on from wraps where waiting_in > zones.name ${first}) next)
        select * from zones`,
  );
}

/** Returns how many were issued. A row that a lifter's write holds is left to the next sweep. */
export function issueWraps(db: Db, zone: string, upTo: string, limit: number): Promise<number> {
  return execute(
    db,
    sql`update wraps set waiting_in = null
        where ctid = any(array(
          select ctid from wraps where waiting_in = ${zone} and ends_on <= ${upTo}
          order by ends_on limit ${limit} for update skip locked))`,
  );
}
