import { MAX_PAGE_SIZE } from '@social-gym/domain/api';
import { catalogueExercise } from '@social-gym/domain/catalogue';
import { DEFAULT_REST_SEC } from '@social-gym/domain/exercise';
import { templateApi, type Template, type TemplateInput } from '@social-gym/domain/template';

import { call } from '@/data/api';
import { createSavedStore } from '@/data/saved-store';
import { onSocketOpen } from '@/data/socket';
import { userStorage } from '@/data/user-storage';

import { confirmExercises, useCustomExercises } from './exercises';
import { defineWrite, drainOutbox, enqueue } from './outbox';
import { withUnsent } from './with-unsent';

export type OwnTemplate = TemplateInput & { id: string } & Partial<
    Pick<Template, 'saves' | 'hidden' | 'sourceId'>
  >;

export type TemplatesById = Record<string, OwnTemplate>;

const confirmed = createSavedStore<TemplatesById>('templates', {});

function asOwn({
  id,
  name,
  description,
  items,
  saves,
  hidden,
  sourceId,
  ...rest
}: Template): OwnTemplate {
  const plain = items.map(({ exerciseId, sets, reps, restSec }) => ({
    exerciseId,
    sets,
    reps,
    restSec,
  }));
  return { id, name, description, public: rest.public, items: plain, saves, hidden, sourceId };
}

interface TemplateChange {
  template: OwnTemplate;
  isDeletion: boolean;
}

function withChange(
  { ...byId }: TemplatesById,
  { template, isDeletion }: TemplateChange,
): TemplatesById {
  if (isDeletion) delete byId[template.id];
  else byId[template.id] = template;
  return byId;
}

let confirmedWrites = 0;

function confirm(change: TemplateChange): Promise<void> {
  confirmedWrites += 1;
  confirmed.setState((byId) => withChange(byId, change), true);
  return confirmed.saved();
}

const templateWrite = defineWrite<TemplateChange>({
  kind: 'template',
  describe: ({ template, isDeletion }) =>
    `${isDeletion ? 'Deletion of the template' : 'Template:'} ${template.name}`,
  async send({ template, isDeletion }, storage) {
    const params = { id: template.id };
    const saved = await (isDeletion
      ? call(templateApi.delete, { params })
      : call(templateApi.put, { params, body: template }));
    if (storage.isOpen) await confirm({ template: saved ? asOwn(saved) : template, isDeletion });
  },
  isMoot: ({ code }, { isDeletion }) => isDeletion && code === 'not_found',
});

/** The lifter's own templates by id, unsent changes included. */
export const useTemplates = withUnsent(confirmed, templateWrite, (byId, unsent) =>
  unsent.reduce(withChange, byId),
);

export function saveTemplate(template: OwnTemplate): Promise<void> {
  return enqueue(templateWrite, `template/${template.id}`, { template, isDeletion: false });
}

export function deleteTemplate(template: OwnTemplate): Promise<void> {
  return enqueue(templateWrite, `template/${template.id}`, { template, isDeletion: true });
}

/** A template can name custom exercises that the pull of history has not brought yet. */
function keepExercisesOf(templates: Template[]): Promise<void> {
  const known = useCustomExercises.getState();
  const missing = templates.flatMap(({ ownerId, items }) =>
    items.flatMap(({ exerciseId: id, name, muscleGroup, equipment }) =>
      catalogueExercise(id) || known[id]
        ? []
        : {
            id,
            name,
            muscleGroup,
            equipment,
            ownerId,
            defaultRestSec: DEFAULT_REST_SEC,
            archived: false,
          },
    ),
  );
  return confirmExercises(missing);
}

/** The lifter's copy of a template, or the template itself if it is theirs. */
export function copyOf(templates: TemplatesById, sourceId: string): OwnTemplate | undefined {
  return templates[sourceId] ?? Object.values(templates).find((each) => each.sourceId === sourceId);
}

/** Asks the server for a copy, and keeps it on the device. */
export async function keepCopy(askForCopy: () => Promise<Template>): Promise<OwnTemplate> {
  const storage = userStorage();
  // A deletion of the last copy may still be waiting, and would take the new one with it.
  await drainOutbox();
  const copy = await askForCopy();
  const template = asOwn(copy);
  if (storage.isOpen) {
    await Promise.all([keepExercisesOf([copy]), confirm({ template, isDeletion: false })]);
  }
  return template;
}

/** Brings what other devices did. */
export async function pullTemplates(): Promise<void> {
  const [storage, writesBefore] = [userStorage(), confirmedWrites];
  const all: Template[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await call(templateApi.mine, { query: { cursor, limit: MAX_PAGE_SIZE } });
    all.push(...page.items);
    cursor = page.nextCursor;
  }
  if (!storage.isOpen) return;
  // A write that was confirmed meanwhile may be newer than this list.
  if (confirmedWrites !== writesBefore) return pullTemplates();
  const exercisesKept = keepExercisesOf(all);
  confirmed.setState(Object.fromEntries(all.map((each) => [each.id, asOwn(each)])), true);
  await exercisesKept;
}

export function startTemplates(): () => void {
  return onSocketOpen(() => void pullTemplates().catch(() => {}));
}
