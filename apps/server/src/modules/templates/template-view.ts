import { catalogueExercise } from '@social-gym/domain/catalogue';
import type { Template, TemplateSnapshot } from '@social-gym/domain/template';

import type { Context } from '../../context';
import { toLifterCard } from '../lifters/lifter-card';
import type { LinkHolder } from '../media/media.links';
import type { TemplateRow } from './templates.queries';

export function toSnapshot(row: TemplateRow): TemplateSnapshot {
  const items = row.items.map((item) => {
    const { name, muscleGroup, equipment } =
      catalogueExercise(item.exerciseId) ??
      row.customExercises!.find(({ id }) => id === item.exerciseId)!;
    return { ...item, name, muscleGroup, equipment };
  });
  return { id: row.id, name: row.name, description: row.description, items };
}

export function toTemplate(context: Context, viewer: LinkHolder, row: TemplateRow): Template {
  return {
    ...row,
    ...toSnapshot(row),
    owner: row.owner && toLifterCard(context, viewer, row.owner),
    // The source may be a private template that came in a message.
    sourceId: row.ownerId === viewer.id ? row.sourceId : null,
  };
}
