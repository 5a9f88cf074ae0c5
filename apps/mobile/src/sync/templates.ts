import { MAX_PAGE_SIZE } from '@social-gym/domain/api';
import { templateApi, type Template, type TemplateInput } from '@social-gym/domain/template';

import { call } from '@/data/api';
import { createSavedStore } from '@/data/saved-store';
import { onSocketOpen } from '@/data/socket';
import { userStorage } from '@/data/user-storage';

import { defineWrite, enqueue } from './outbox';
import { pullHistory } from './pull';
import { withUnsent } from './with-unsent';

export type OwnTemplate = TemplateInput & { id: string } & Partial<
    Pick<Template, 'saves' | 'hidden' | 'sourceId'>
  >;

type ById = Record<string, OwnTemplate>;

const confirmed = createSavedStore<ById>('templates', {});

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

function withChange({ ...byId }: ById, { template, isDeletion }: TemplateChange): ById {
  if (isDeletion) delete byId[template.id];
  else byId[template.id] = template;
  return byId;
}

function confirm(change: TemplateChange): Promise<void> {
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

/** Keeps a copy that the server just made, once the custom exercises made with it are here too. */
export async function keepCopy(copy: Template): Promise<OwnTemplate> {
  await pullHistory();
  const template = asOwn(copy);
  if (copy.ownerId === userStorage().userId) await confirm({ template, isDeletion: false });
  return template;
}

/** Brings what other devices did. */
export async function pullTemplates(): Promise<void> {
  const [storage, before] = [userStorage(), confirmed.getState()];
  const all: Template[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await call(templateApi.mine, { query: { cursor, limit: MAX_PAGE_SIZE } });
    all.push(...page.items);
    cursor = page.nextCursor;
  }
  // A write that was confirmed meanwhile may be newer than this list.
  if (!storage.isOpen || confirmed.getState() !== before) return;
  confirmed.setState(
    Object.fromEntries(all.map((template) => [template.id, asOwn(template)])),
    true,
  );
}

export function startTemplates(): () => void {
  return onSocketOpen(() => void pullTemplates().catch(() => {}));
}
