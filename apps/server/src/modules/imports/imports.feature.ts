import { importApi } from '@social-gym/domain/transfer';

import type { Feature } from '../../feature';
import { readCursor, timeAndId, toPage } from '../../http/cursor';
import { findImports } from './imports.queries';
import { importTraining, undoImport } from './imports.service';
import { readTrainingFile } from './reading';
import { receiveUpload } from './upload';

export const imports: Feature = {
  routes(router, context) {
    router.on(
      importApi.post,
      async ({ viewer, query, request }) => {
        const { bytes, ...upload } = await receiveUpload(request);
        const timeZone = query.timeZone ?? viewer.timeZone;
        const file = await readTrainingFile(bytes, { ...query, timeZone, now: context.now() });
        return importTraining(context, viewer.id, { ...upload, file, dryRun: query.dryRun });
      },
      { perMinute: 30 },
    );
    router.on(importApi.list, async ({ viewer, query: { cursor, limit } }) => {
      const rows = await findImports(
        context.db,
        viewer.id,
        readCursor(cursor, timeAndId),
        limit + 1,
      );
      return toPage(
        rows,
        limit,
        ({ createdAt, id }) => [createdAt, id],
        (row) => row,
      );
    });
    router.on(importApi.undo, ({ viewer, params }) => undoImport(context, viewer.id, params.id));
  },
};
