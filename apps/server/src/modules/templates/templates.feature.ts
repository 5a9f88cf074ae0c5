import { templateApi } from '@social-gym/domain/template';

import type { Feature } from '../../feature';
import type { Reportable } from '../../reportable';
import { STARTERS } from './starters';
import { toSnapshot, toTemplate } from './template-view';
import {
  findPublic,
  findTemplates,
  setHidden,
  uncountSaves,
  upsertTemplate,
} from './templates.queries';
import {
  deleteTemplate,
  library,
  ownTemplates,
  putTemplate,
  saveFromLibrary,
} from './templates.service';

const reportable: Reportable = {
  type: 'template',
  findVisible: findPublic,
  async preview({ db }, _moderator, ids) {
    return (await findTemplates(db, ids))
      .map(toSnapshot)
      .map(({ id, name, description, items }) => {
        const lines = items.map((item) => `${item.name} ${item.sets} × ${item.reps}`);
        return { id, text: [name, description, ...lines].filter(Boolean).join('\n') };
      });
  },
  setVerdict: (_context, trx, { id }, verdict) => setHidden(trx, id, verdict === 'hidden'),
};

export const templates: Feature = {
  routes(router, context) {
    const { db } = context;
    // At each start, so that a release can reword them. Their save counts stay.
    router.app.addHook('onReady', async () => {
      for (const starter of STARTERS) await upsertTemplate(db, null, starter);
    });

    router.on(templateApi.mine, ({ viewer, query }) => ownTemplates(context, viewer, query));
    router.on(templateApi.put, async ({ viewer, params, body }) =>
      toTemplate(context, viewer, await putTemplate(db, viewer.id, params.id, body)),
    );
    router.on(templateApi.delete, ({ viewer, params }) => deleteTemplate(db, viewer.id, params.id));
    router.on(templateApi.library, ({ viewer, query }) => library(context, viewer, query));
    router.on(templateApi.save, ({ viewer, params }) =>
      saveFromLibrary(context, viewer, params.id),
    );
  },
  reportables: [reportable],
  reactions: { purge: (_context, trx, { userId }) => uncountSaves(trx, userId) },
};
