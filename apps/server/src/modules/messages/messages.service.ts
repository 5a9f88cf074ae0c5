import type { Page, PageQuery, ResponseOf } from '@social-gym/domain/api';
import type { Conversation, Message, messageApi, MessageInput } from '@social-gym/domain/message';
import type { Template } from '@social-gym/domain/template';
import { z } from 'zod';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { readCursor, timeAndId, toPage } from '../../http/cursor';
import { ApiError, notFound } from '../../http/errors';
import type { Viewer } from '../../middlewares/authenticate';
import { announce } from '../../realtime/broadcast';
import { toLifterCard } from '../lifters/lifter-card';
import { copyTemplate, snapshotOfOwn } from '../templates/templates.service';
import { lockHistory } from '../workouts/history.service';
import { messageBroadcast, readBroadcast } from './messages.broadcasts';
import {
  findConversations,
  findCorrespondent,
  findMessage,
  findThread,
  insertMessage,
  markMessagesRead,
  type Correspondent,
} from './messages.queries';

const positionKey = z.int32();

async function requireCorrespondent(
  db: Db,
  viewerId: string,
  userId: string,
): Promise<Correspondent> {
  const correspondent = await findCorrespondent(db, viewerId, userId);
  if (!correspondent) throw notFound('lifter');
  return correspondent;
}

export async function conversationsOf(
  context: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  return toPage(
    await findConversations(context.db, viewer.id, readCursor(cursor, timeAndId), limit + 1),
    limit,
    ({ sentAt, lifter }) => [sentAt, lifter.id],
    ({ lifter, unread, ...last }) => ({
      id: last.conversationId,
      memberIds: [viewer.id, lifter.id],
      lifter: toLifterCard(context, viewer, lifter),
      lastMessage: last,
      lastMessageAt: last.sentAt,
      unread,
    }),
  );
}

export async function threadWith(
  context: Context,
  viewer: Viewer,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<ResponseOf<typeof messageApi.thread>> {
  const { db } = context;
  const before = readCursor(cursor, positionKey);
  const { lifter, isMutual, conversationId } = await requireCorrespondent(db, viewer.id, userId);
  const rows = conversationId ? await findThread(db, conversationId, before, limit + 1) : [];
  return {
    ...toPage(
      rows,
      limit,
      ({ position }) => position,
      (message) => message,
    ),
    lifter: toLifterCard(context, viewer, lifter),
    isMutual,
  };
}

export function sendMessage(
  context: Context,
  senderId: string,
  { id, recipientId, text, templateId }: MessageInput & { id: string },
): Promise<Message> {
  return context.db.transaction(async (trx) => {
    // A retry over REST can meet its first try over the socket.
    await lockHistory(trx, senderId);
    const earlier = await findMessage(trx, senderId, id);
    if (earlier?.senderId === senderId) return earlier;

    if (!(await requireCorrespondent(trx, senderId, recipientId)).isMutual) {
      const rule = 'You can message a lifter only while you follow each other.';
      throw new ApiError(403, 'not_mutual', rule);
    }
    const template = templateId ? await snapshotOfOwn(trx, senderId, templateId) : null;
    const sentAt = context.now().toISOString();
    const row = await insertMessage(trx, { id, senderId, recipientId, text, template, sentAt });
    if (!row) throw notFound('message');
    await announce(trx, messageBroadcast, { id, memberIds: [senderId, recipientId] });
    return row;
  });
}

export async function markRead(
  { db, now }: Context,
  readerId: string,
  senderId: string,
  upTo: number,
): Promise<void> {
  await requireCorrespondent(db, readerId, senderId);
  const at = now();
  const position = await markMessagesRead(db, readerId, senderId, upTo, at);
  if (position === undefined) return;
  await announce(db, readBroadcast, { readerId, senderId, position, readAt: at.toISOString() });
}

export async function saveFromMessage(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<Template> {
  const template = (await findMessage(context.db, viewer.id, id))?.template;
  if (!template) throw notFound('template');
  return copyTemplate(context, viewer, template);
}
