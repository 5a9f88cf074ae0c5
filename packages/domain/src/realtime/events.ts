import { z } from 'zod';

import { textSchema } from '../api';

export const SOCKET_PATH = '/socket';

/** Browsers cannot set headers on a handshake, so the token follows this word as a subprotocol. */
export const SOCKET_PROTOCOL = 'bearer';

/** Something that the server tells a device. */
export interface ServerEvent<Data extends z.ZodType = z.ZodType> {
  type: string;
  data: Data;
}

/** Something that a device asks of the server, answered by an `ack` or an `error` frame. */
export interface ClientEvent<
  Data extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
> {
  type: string;
  data: Data;
  reply: Reply;
}

/** Every frame in either direction. An answer repeats the `ref` of its question. */
export const frameSchema = z.object({
  type: z.string('A frame needs a type.').max(40),
  data: z.unknown().optional(),
  ref: z.union([z.string().max(40), z.number()]).optional(),
});
export type Frame = z.output<typeof frameSchema>;

export const MAX_WATCHED_TOPICS = 200;

/** Names everything that a device has on screen, in place of its earlier list. */
export const watchEvent = {
  type: 'watch',
  data: z.object({
    topics: z
      .array(textSchema('A topic', 60))
      .max(MAX_WATCHED_TOPICS, `Watch at most ${MAX_WATCHED_TOPICS} topics.`),
  }),
  reply: z.void(),
} satisfies ClientEvent;

/** Another lifter did something that deserves a notification. */
export const activityEvent = {
  type: 'activity:new',
  data: z.object({
    kind: z.enum(['cheer', 'comment', 'follow', 'follow-request', 'follow-accepted']),
    actor: z.object({ id: z.string(), handle: z.string() }),
    target: z.object({ type: z.enum(['workout', 'post']), id: z.string() }).nullable(),
  }),
} satisfies ServerEvent;
export type Activity = z.output<typeof activityEvent.data>;
