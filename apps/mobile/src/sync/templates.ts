import { everyItem } from '@social-gym/domain/api';
import { catalogueExercise } from '@social-gym/domain/catalogue';
import { DEFAULT_REST_SEC } from '@social-gym/domain/exercise';
import { templateApi, type Template, type TemplateInput } from '@social-gym/domain/template';

import { call } from '@/data/api';
import { isRefusal, unlessNotFound } from '@/data/api-failure';
import { createSavedStore } from '@/data/saved-store';
import { onSocketOpen } from '@/data/socket';
import { userStorage, type UserStorage } from '@/data/user-storage';

import { confirmExercises, useCustomExercises } from './exercises';
import { defineWrite, drainOutbox, enqueue, itemsAbout } from './outbox';
import { withUnsent } from './with-unsent';

export type OwnTemplate = TemplateInput & { id: string } & Partial<
    Pick<Template, 'saves' | 'hidden' | 'sourceId' | 'revision'>
  >;

export type TemplatesById = Record<string, OwnTemplate>;

const confirmed = createSavedStore<TemplatesById>('templates', {});
/** So that a server's older backup does not bring them back. */
const deletedIds = createSavedStore<Record<string, true>>('deleted-templates', {});

const subjectOf = (id: string): string => `template/${id}`;

function asOwn({
  id,
  name,
  description,
  items,
  saves,
  hidden,
  sourceId,
  revision,
  ...rest
}: Template): OwnTemplate {
  const plain = items.map(({ exerciseId, sets, reps, restSec }) => ({
    exerciseId,
    sets,
    reps,
    restSec,
  }));
  return {
    id,
    name,
    description,
    public: rest.public,
    items: plain,
    saves,
    hidden,
    sourceId,
    revision,
  };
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
  if (change.isDeletion) deletedIds.setState({ [change.template.id]: true });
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
      ? call(templateApi.delete, { params }).catch(unlessNotFound)
      : call(templateApi.put, { params, body: template }));
    if (storage.isOpen) await confirm({ template: saved ? asOwn(saved) : template, isDeletion });
  },
});

/** The lifter's own templates by id, unsent changes included. */
export const useTemplates = withUnsent(confirmed, templateWrite, (byId, unsent) =>
  unsent.reduce(withChange, byId),
);

export function saveTemplate(template: OwnTemplate): Promise<void> {
  return enqueue(templateWrite, subjectOf(template.id), { template, isDeletion: false });
}

export function deleteTemplate(template: OwnTemplate): Promise<void> {
  return enqueue(templateWrite, subjectOf(template.id), { template, isDeletion: true });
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

/** A template that the server no longer lists was either deleted or lost, and a write tells which. */
async function offerAgain(id: string, storage: UserStorage): Promise<void> {
  const mine = confirmed.getState()[id];
  if (!mine?.revision || !storage.isOpen || itemsAbout(subjectOf(id)).length > 0) return;
  const template = { ...mine, revision: mine.revision - 1 };
  try {
    await templateWrite.send({ template, isDeletion: false }, storage);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const isDeleted = error.code === 'template_deleted';
    if (isDeleted && storage.isOpen) await confirm({ template, isDeletion: true });
  }
}

/** Brings what other devices did, and puts back what the server lost to a restored backup. */
export async function pullTemplates(): Promise<void> {
  const [storage, writesBefore] = [userStorage(), confirmedWrites];
  const listed: Template[] = [];
  for await (const each of everyItem((query) => call(templateApi.mine, { query })))
    listed.push(each);
  if (!storage.isOpen) return;
  // A write that was confirmed meanwhile may be newer than this list.
  if (confirmedWrites !== writesBefore) return pullTemplates();

  const revived = listed.filter(({ id }) => deletedIds.getState()[id] === true);
  const live = listed.filter((each) => !revived.includes(each));
  const theirs: TemplatesById = Object.fromEntries(live.map((each) => [each.id, asOwn(each)]));
  const ahead = Object.values(confirmed.getState()).filter(
    ({ id, revision = 0 }) => revision > (theirs[id]?.revision ?? 0),
  );
  const exercisesKept = keepExercisesOf(live);
  confirmed.setState(
    { ...theirs, ...Object.fromEntries(ahead.map((each) => [each.id, each])) },
    true,
  );
  await exercisesKept;

  for (const { id } of ahead) await offerAgain(id, storage);
  for (const template of revived) {
    if (storage.isOpen) await templateWrite.send({ template, isDeletion: true }, storage);
  }
}

export function startTemplates(): () => void {
  return onSocketOpen(() => void pullTemplates().catch(() => {}));
}
