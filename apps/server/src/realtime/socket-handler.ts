import type { ClientEvent } from '@social-gym/domain/realtime';
import type { z } from 'zod';

import type { Context } from '../context';
import type { Viewer } from '../middlewares/authenticate';

export interface SocketHandler {
  type: string;
  handle(context: Context, viewer: Viewer, data: unknown): Promise<unknown>;
}

/** Answers one kind of event from a device. A thrown `ApiError` becomes its `error` frame. */
export function onSocketEvent<Data extends z.ZodType, Reply extends z.ZodType>(
  event: ClientEvent<Data, Reply>,
  handle: (context: Context, viewer: Viewer, data: z.output<Data>) => Promise<z.output<Reply>>,
): SocketHandler {
  return {
    type: event.type,
    handle: async (context, viewer, data) =>
      event.reply.parse(await handle(context, viewer, event.data.parse(data))),
  };
}
