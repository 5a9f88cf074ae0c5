import { catalogueExercise } from '@social-gym/domain/catalogue';
import type { Exercise } from '@social-gym/domain/exercise';
import type { Template, TemplateInput, TemplateItem } from '@social-gym/domain/template';

import { empty, execute, json, query, queryOne, sql, type Db, type Sql } from '../../db/sql';
import { lifterCardColumn, type LifterCardRow } from '../lifters/lifter-card';
import { seesPublicTemplate } from '../visibility/visibility';
import { wordsOf } from './words';

export interface TemplateRow extends Omit<Template, 'owner' | 'items'> {
  owner: LifterCardRow | null;
  items: TemplateItem[];
  customExercises: Pick<Exercise, 'id' | 'name' | 'muscleGroup' | 'equipment'>[] | null;
  place: number;
}

export type TemplateToStore = TemplateInput & { id: string; sourceId?: string; revision?: number };

/** As the index `templates_library` has it. */
const place = sql`(case when t.owner_id is null then -2147483647 else -t.saves end)`;

function selectTemplates(condition: Sql): Sql {
  return sql`select t.id, t.owner_id, t.name, t.description, t.items, t.public, t.hidden, t.saves,
      t.source_id, t.revision, ${place} as place,
      case when u.id is not null then ${lifterCardColumn('u')} end as owner,
      (select json_agg(json_build_object('id', e.id, 'name', e.name,
                'muscleGroup', e.muscle_group, 'equipment', e.equipment))
       from custom_exercises e where e.id = any(t.custom_exercise_ids)) as custom_exercises
    from templates t left join users u on u.id = t.owner_id
    where not t.deleted and ${condition}`;
}

export function findTemplates(db: Db, ids: string[]): Promise<TemplateRow[]> {
  return query(db, selectTemplates(sql`t.id = any(${ids})`));
}

export function findPublic(db: Db, viewerId: string, id: string): Promise<TemplateRow | undefined> {
  return queryOne(
    db,
    selectTemplates(sql`t.id = ${id} and ${seesPublicTemplate(viewerId, 't', 'u')}`),
  );
}

/** The lifter's copy of a template, or the template itself if it is theirs. */
export function findCopy(
  db: Db,
  userId: string,
  sourceId: string,
): Promise<TemplateRow | undefined> {
  return queryOne(
    db,
    selectTemplates(sql`t.owner_id = ${userId} and ${sourceId} in (t.id, t.source_id)`),
  );
}

export function findOwn(
  db: Db,
  userId: string,
  afterId: string,
  limit: number,
): Promise<TemplateRow[]> {
  const own = selectTemplates(sql`t.owner_id = ${userId} and t.id > ${afterId}`);
  return query(db, sql`${own} order by t.id limit ${limit}`);
}

const FEW_MATCHES = 200;
const SAMPLE = { size: 300, matchesIfCommon: 6 };

/**
 * The planner cannot tell a rare prefix from a common one, and would walk the whole Library for a
 * rare one. So the word index is asked first, and the walk is left to words that end it soon. The
 * index reads every match, so words that are common at the top of the Library skip it.
 */
async function matching(db: Db, words: string[]): Promise<Sql> {
  const starts = words.map((word) => `'${word}':*`).join(' & ');
  const hasWords = sql`t.words @@ ${starts}::tsquery`;
  const sampled = await execute(
    db,
    sql`select from (select words from templates t where public and not hidden
                     order by ${place}, id limit ${SAMPLE.size}) t
        where ${hasWords} limit ${SAMPLE.matchesIfCommon}`,
  );
  if (sampled === SAMPLE.matchesIfCommon) return hasWords;

  const matches = await query<{ id: string }>(
    db,
    sql`with matches as materialized (
          select id from templates t where public and not hidden and ${hasWords})
        select id from matches limit ${FEW_MATCHES + 1}`,
  );
  return matches.length > FEW_MATCHES ? hasWords : sql`t.id = any(${matches.map(({ id }) => id)})`;
}

export async function findLibrary(
  db: Db,
  viewerId: string,
  words: string[],
  after: [place: number, id: string] | undefined,
  limit: number,
): Promise<TemplateRow[]> {
  const listed = selectTemplates(sql`${seesPublicTemplate(viewerId, 't', 'u')}
    ${words.length > 0 ? sql`and ${await matching(db, words)}` : empty}
    ${after ? sql`and (${place}, t.id) > (${after[0]}, ${after[1]})` : empty}`);
  return query(db, sql`${listed} order by ${place}, t.id limit ${limit}`);
}

/** Whoever owns it, deleted or not. */
export function findStored(db: Db, id: string): Promise<{ ownerId: string | null } | undefined> {
  return queryOne(db, sql`select owner_id from templates where id = ${id}`);
}

export async function countOwn(db: Db, userId: string): Promise<number> {
  const row = await queryOne<{ count: number }>(
    db,
    sql`select count(*) from templates where owner_id = ${userId} and not deleted`,
  );
  return row!.count;
}

/** Tells whether it was written: a deleted template, or another owner's, is left alone. */
export async function upsertTemplate(
  db: Db,
  ownerId: string | null,
  template: TemplateToStore,
): Promise<boolean> {
  const { id, name, description, items, sourceId, revision = 0 } = template;
  const customIds = items.map((item) => item.exerciseId).filter((each) => !catalogueExercise(each));
  const written = await execute(
    db,
    sql`insert into templates (id, owner_id, name, description, items, custom_exercise_ids, words,
          public, source_id, revision)
        values (${id}, ${ownerId}, ${name}, ${description}, ${json(items)}, ${customIds},
          array_to_tsvector(${wordsOf(`${name} ${description}`)}), ${template.public}, ${sourceId},
          ${revision + 1})
        on conflict (id) do update
        set name = excluded.name, description = excluded.description, items = excluded.items,
            custom_exercise_ids = excluded.custom_exercise_ids, words = excluded.words,
            public = excluded.public, revision = greatest(templates.revision + 1, excluded.revision)
        where templates.owner_id is not distinct from excluded.owner_id and not templates.deleted`,
  );
  return written > 0;
}

export async function markDeleted(db: Db, userId: string, id: string): Promise<boolean> {
  const marked = await execute(
    db,
    sql`update templates set deleted = true, public = false, source_id = null, name = '',
          description = '', items = '[]', custom_exercise_ids = '{}', words = ''
        where id = ${id} and owner_id = ${userId}`,
  );
  return marked > 0;
}

export async function setHidden(db: Db, id: string, hidden: boolean): Promise<void> {
  await execute(db, sql`update templates set hidden = ${hidden} where id = ${id}`);
}

export async function countSave(trx: Db, userId: string, id: string): Promise<void> {
  await execute(
    trx,
    sql`with counted as (
          insert into template_saves (template_id, user_id)
          select id, ${userId} from templates where id = ${id} and not deleted for no key update
          on conflict do nothing returning template_id)
        update templates set saves = saves + 1 where id in (select template_id from counted)`,
  );
}

export async function uncountSaves(trx: Db, userId: string): Promise<void> {
  await execute(
    trx,
    sql`update templates set saves = saves - 1
        where id in (select template_id from template_saves where user_id = ${userId})`,
  );
}
