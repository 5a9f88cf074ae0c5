import { Readable } from 'node:stream';

import { localDateOf } from '@social-gym/domain/time';
import {
  EXPORT_TYPES,
  exportApi,
  exportFileName,
  type UnsentTraining,
} from '@social-gym/domain/transfer';
import type { FastifyReply } from 'fastify';

import type { Context } from '../../context';
import type { Feature } from '../../feature';
import type { Call } from '../../http/router';
import { csvExport } from './csv-export';
import { jsonExport } from './json-export';

function sendExport(
  context: Context,
  { viewer, query: { format }, reply }: Call<typeof exportApi.get>,
  unsent: UnsentTraining,
): FastifyReply {
  const pieces =
    format === 'csv'
      ? csvExport(context.db, viewer.id, unsent)
      : jsonExport(context, viewer, unsent);
  const name = exportFileName(format, localDateOf(context.now(), viewer.timeZone));
  return reply
    .type(`${EXPORT_TYPES[format]}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(Readable.from(pieces));
}

export const dataExport: Feature = {
  routes(router, context) {
    const limit = { perMinute: 10 };
    router.on(
      exportApi.get,
      async (call) => sendExport(context, call, { workouts: [], customExercises: [] }),
      limit,
    );
    router.on(exportApi.withUnsent, async (call) => sendExport(context, call, call.body), limit);
  },
};
