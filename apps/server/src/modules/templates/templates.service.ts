import { randomUUID } from 'node:crypto';

import { idSchema, type Page, type PageQuery } from '@social-gym/domain/api';
import { catalogueExercise } from '@social-gym/domain/catalogue';
import {
  TEMPLATE_LIMITS,
  type Template,
  type TemplateInput,
  type TemplateItem,
  type TemplateSnapshot,
} from '@social-gym/domain/template';
import { z } from 'zod';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { readCursor, toPage } from '../../http/cursor';
import { ApiError, notFound } from '../../http/errors';
import type { Viewer } from '../../middlewares/authenticate';
import {
  customExercisesOf,
  requireExercises,
  writeExercises,
  type CustomExercise,
} from '../exercises/exercises.service';
import { lockHistory } from '../workouts/history.service';
import { toSnapshot, toTemplate } from './template-view';
import {
  countOwn,
  countSave,
  findCopy,
  findLibrary,
  findOwn,
  findPublic,
  findStored,
  findTemplates,
  markDeleted,
  upsertTemplate,
  type TemplateRow,
  type TemplateToStore,
} from './templates.queries';
import { wordsOf } from './words';

const placeAndId = z.tuple([z.int32(), idSchema]);

export async function ownTemplates(
  context: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<Template>> {
  const rows = await findOwn(context.db, viewer.id, readCursor(cursor, idSchema) ?? '', limit + 1);
  return toPage(
    rows,
    limit,
    ({ id }) => id,
    (row) => toTemplate(context, viewer, row),
  );
}

export async function library(
  context: Context,
  viewer: Viewer,
  { q = '', cursor, limit }: PageQuery & { q?: string },
): Promise<Page<Template>> {
  const words = wordsOf(q);
  if (q !== '' && words.length === 0) return { items: [], nextCursor: null };
  const after = readCursor(cursor, placeAndId);
  return toPage(
    await findLibrary(context.db, viewer.id, words, after, limit + 1),
    limit,
    ({ place, id }) => [place, id],
    (row) => toTemplate(context, viewer, row),
  );
}

/** Under the lock on the lifter's row, so that the limit holds. */
async function write(trx: Db, userId: string, template: TemplateToStore): Promise<TemplateRow> {
  if (!(await upsertTemplate(trx, userId, template))) {
    if ((await findStored(trx, template.id))?.ownerId !== userId) throw notFound('template');
    throw new ApiError(409, 'template_deleted', 'This template was deleted on another device.');
  }
  if ((await countOwn(trx, userId)) > TEMPLATE_LIMITS.perLifter) {
    const message = `You can have ${TEMPLATE_LIMITS.perLifter} templates. Delete one first.`;
    throw new ApiError(409, 'too_many', message);
  }
  const [row] = await findTemplates(trx, [template.id]);
  return row!;
}

export function putTemplate(
  db: Db,
  userId: string,
  id: string,
  input: TemplateInput & { revision?: number },
): Promise<TemplateRow> {
  const exerciseIds = input.items.map(({ exerciseId }) => exerciseId);
  return db.transaction(async (trx) => {
    await lockHistory(trx, userId);
    await requireExercises(trx, userId, exerciseIds);
    return write(trx, userId, { ...input, id });
  });
}

export async function deleteTemplate(db: Db, userId: string, id: string): Promise<void> {
  if (!(await markDeleted(db, userId, id))) throw notFound('template');
}

/** What a message carries. A hidden template cannot be passed on. */
export async function snapshotOfOwn(db: Db, userId: string, id: string): Promise<TemplateSnapshot> {
  const [row] = await findTemplates(db, [id]);
  if (row?.ownerId !== userId) throw notFound('template');
  if (row.hidden) {
    throw new ApiError(409, 'hidden', 'A moderator hid this template, so it cannot be sent.');
  }
  return toSnapshot(row);
}

/** Each custom exercise becomes the lifter's own, unless they have its like: history then carries on. */
async function adoptExercises(
  trx: Db,
  userId: string,
  items: TemplateSnapshot['items'],
): Promise<TemplateItem[]> {
  const known: CustomExercise[] = await customExercisesOf(trx, userId);
  known.sort((a, b) => Number(a.archived) - Number(b.archived));
  const created: CustomExercise[] = [];
  const adopted = items.map(({ name, muscleGroup, equipment, ...item }) => {
    if (catalogueExercise(item.exerciseId)) return item;
    let own = [...known, ...created].find(
      (each) => each.name.toLowerCase() === name.toLowerCase() && each.equipment === equipment,
    );
    if (!own) {
      own = { id: randomUUID(), name, muscleGroup, equipment, archived: false };
      created.push(own);
    }
    return { ...item, exerciseId: own.id };
  });
  await writeExercises(trx, userId, created);
  return adopted;
}

/** The lifter's one private copy, made if need be. Nothing that the source's owner does reaches it. */
export async function copyTemplate(
  context: Context,
  viewer: Viewer,
  source: TemplateSnapshot,
): Promise<Template> {
  const copy = await context.db.transaction(async (trx) => {
    await lockHistory(trx, viewer.id);
    const existing = await findCopy(trx, viewer.id, source.id);
    if (existing) return existing;
    const items = await adoptExercises(trx, viewer.id, source.items);
    const fields = { ...source, items, id: randomUUID(), sourceId: source.id, public: false };
    const made = await write(trx, viewer.id, fields);
    await countSave(trx, viewer.id, source.id);
    return made;
  });
  return toTemplate(context, viewer, copy);
}

export async function saveFromLibrary(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<Template> {
  const source = await findPublic(context.db, viewer.id, id);
  if (!source) throw notFound('template');
  return copyTemplate(context, viewer, toSnapshot(source));
}
