import { everyItem, type Page } from '@social-gym/domain/api';
import { EXPORT_FORMAT, type UnsentTraining } from '@social-gym/domain/transfer';

import type { Context } from '../../context';
import type { Sql } from '../../db/sql';
import type { Viewer } from '../../middlewares/authenticate';
import { weighInsOf } from '../bodyweight/bodyweight.service';
import { mediaLink } from '../media/media.links';
import { getMe } from '../profile/profile.service';
import { listRecords } from '../workouts/records.service';
import { findSectionRows, sectionsOf } from './export.queries';
import { allCustomExercises, allWorkouts } from './training';

function itemsOf(context: Context, viewer: Viewer, section: Sql): AsyncIterable<unknown> {
  return everyItem(async ({ cursor = '', limit }): Promise<Page<unknown>> => {
    const rows = await findSectionRows(context.db, section, cursor, limit);
    return {
      items: rows.map(({ key: _key, mediaId, ...item }) =>
        typeof mediaId === 'string'
          ? { ...item, mediaUrl: mediaLink(context, viewer, mediaId, 'full') }
          : item,
      ),
      nextCursor: rows.length === limit ? rows.at(-1)!.key : null,
    };
  });
}

/** One JSON document, written an item to a line. */
export async function* jsonExport(
  context: Context,
  viewer: Viewer,
  unsent: UnsentTraining,
): AsyncGenerator<string> {
  const { db } = context;
  const head = {
    ...EXPORT_FORMAT,
    exportedAt: context.now(),
    profile: await getMe(context, viewer),
  };
  const lists: [name: string, items: AsyncIterable<unknown> | Iterable<unknown>][] = [
    ['customExercises', (await allCustomExercises(db, viewer.id, unsent)).values()],
    ['bodyweights', (await weighInsOf(db, viewer.id)).filter(({ weightKg }) => weightKg !== null)],
    ['workouts', allWorkouts(db, viewer.id, unsent)],
    ['records', everyItem((query) => listRecords(db, viewer.id, query))],
  ];
  for (const [name, section] of Object.entries(sectionsOf(viewer.id)))
    lists.push([name, itemsOf(context, viewer, section)]);

  yield JSON.stringify(head).slice(0, -1);
  for (const [name, items] of lists) {
    yield `,\n"${name}":[`;
    let separator = '';
    for await (const item of items) {
      yield `${separator}\n${JSON.stringify(item)}`;
      separator = ',';
    }
    yield ']';
  }
  yield '}\n';
}
