import { z } from 'zod';

import { endpoint, idParams, idSchema, pageOf, pageQuery, textSchema, userIdParams } from '../api';
import { lifterCardSchema } from '../lifter';
import type { ClientEvent, ServerEvent } from '../realtime';
import { templateSchema, templateSnapshotSchema } from '../template';

const MAX_MESSAGE_LENGTH = 2000;
export const messageTextSchema = textSchema('A message', MAX_MESSAGE_LENGTH, 1);

const messageInputSchema = z
  .object({
    recipientId: idSchema,
    text: messageTextSchema.optional(),
    /** One of the sender's own. */
    templateId: idSchema.optional(),
  })
  .refine(({ text, templateId }) => text ?? templateId, {
    path: ['text'],
    error: 'A message needs text or a template.',
  });
export type MessageInput = z.output<typeof messageInputSchema>;

const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  recipientId: z.string(),
  text: z.string().nullable(),
  templateId: z.string().nullable(),
  /** The template as it was when sent. Null while a moderator keeps it hidden. */
  template: templateSnapshotSchema.nullable(),
  /** Counts up within a conversation. */
  position: z.number(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
});
export type Message = z.output<typeof messageSchema>;

const conversationSchema = z.object({
  id: z.string(),
  memberIds: z.array(z.string()),
  /** The other lifter. */
  lifter: lifterCardSchema,
  lastMessage: messageSchema,
  lastMessageAt: z.string(),
  unread: z.number(),
});
export type Conversation = z.output<typeof conversationSchema>;

export const messageApi = {
  conversations: endpoint({
    method: 'GET',
    path: '/conversations',
    summary: 'Own conversations, the latest first',
    access: 'subscriber',
    query: pageQuery,
    response: pageOf(conversationSchema),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/me/unread',
    summary: 'How many messages are unread',
    access: 'subscriber',
    response: z.object({ count: z.number() }),
  }),
  thread: endpoint({
    method: 'GET',
    path: '/conversations/:userId',
    summary: 'The messages with one lifter, newest first',
    access: 'subscriber',
    params: userIdParams,
    query: pageQuery,
    response: pageOf(messageSchema).extend({ lifter: lifterCardSchema, isMutual: z.boolean() }),
  }),
  send: endpoint({
    method: 'PUT',
    path: '/messages/:id',
    summary: 'Send a message, as message:send does. A repeat changes nothing',
    access: 'subscriber',
    params: idParams,
    body: messageInputSchema,
    response: messageSchema,
  }),
  saveTemplate: endpoint({
    method: 'POST',
    path: '/messages/:id/save',
    summary: "The caller's one private copy of a message's template, made if need be",
    access: 'subscriber',
    params: idParams,
    response: templateSchema,
  }),
};

export const sendMessageEvent = {
  type: 'message:send',
  data: messageInputSchema.safeExtend({ id: idSchema }),
  reply: messageSchema,
} satisfies ClientEvent;

/** Reaches the devices of both lifters. */
export const newMessageEvent = {
  type: 'message:new',
  data: messageSchema.extend({ senderHandle: z.string() }),
} satisfies ServerEvent;

/** The caller has read a lifter's messages up to a position. */
export const markReadEvent = {
  type: 'message:read',
  data: z.object({ userId: idSchema, position: z.int().min(0) }),
  reply: z.void(),
} satisfies ClientEvent;

/** Reaches the devices of both lifters. */
export const wasReadEvent = {
  type: 'message:read',
  data: z.object({
    readerId: z.string(),
    senderId: z.string(),
    position: z.number(),
    readAt: z.string(),
  }),
} satisfies ServerEvent;
