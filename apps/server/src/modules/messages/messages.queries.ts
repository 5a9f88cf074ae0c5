import type { Message } from '@social-gym/domain/message';

import { empty, json, query, queryOne, sql, type Db } from '../../db/sql';
import { lifterCardColumn, type LifterCardRow } from '../lifters/lifter-card';
import { carriedTemplate, isFollowing, seesLifter } from '../visibility/visibility';

const columns = sql`m.id, m.conversation_id, m.sender_id, m.recipient_id, m.text, m.template_id,
  m.position, m.sent_at, m.read_at, ${carriedTemplate('m')} as template`;

export interface Correspondent {
  lifter: LifterCardRow;
  isMutual: boolean;
  /** Null before the first message. */
  conversationId: string | null;
}

/** Undefined unless the viewer may see the lifter. */
export function findCorrespondent(
  db: Db,
  viewerId: string,
  userId: string,
): Promise<Correspondent | undefined> {
  return queryOne(
    db,
    sql`select ${lifterCardColumn('u')} as lifter,
          ${isFollowing(viewerId, userId)} and ${isFollowing(userId, viewerId)} as is_mutual,
          (select id from conversations where user_id = ${viewerId} and other_id = u.id)
            as conversation_id
        from users u where u.id = ${userId} and ${seesLifter(viewerId, 'u')}`,
  );
}

/** Undefined unless the viewer sent or received it, and may see the other lifter. */
export function findMessage(
  db: Db,
  viewerId: string,
  id: string,
): Promise<(Message & { senderHandle: string }) | undefined> {
  return queryOne(
    db,
    sql`select ${columns}, sender.handle as sender_handle
        from messages m join users sender on sender.id = m.sender_id
          join users recipient on recipient.id = m.recipient_id
        where m.id = ${id} and ${viewerId} in (m.sender_id, m.recipient_id)
          and ${seesLifter(viewerId, 'sender')} and ${seesLifter(viewerId, 'recipient')}`,
  );
}

export function findThread(
  db: Db,
  conversationId: string,
  before: number | undefined,
  limit: number,
): Promise<Message[]> {
  return query(
    db,
    sql`select ${columns} from messages m where m.conversation_id = ${conversationId}
          ${before === undefined ? empty : sql`and m.position < ${before}`}
        order by m.position desc limit ${limit}`,
  );
}

/** Each row is a conversation's last message. */
export function findConversations(
  db: Db,
  viewerId: string,
  before: [lastMessageAt: string, userId: string] | undefined,
  limit: number,
): Promise<(Message & { lifter: LifterCardRow; unread: number })[]> {
  return query(
    db,
    sql`select ${columns}, ${lifterCardColumn('u')} as lifter, c.unread
        from conversations c join users u on u.id = c.other_id
          join messages m on m.conversation_id = c.id and m.position = c.last_position
        where c.user_id = ${viewerId} and ${seesLifter(viewerId, 'u')}
          ${before ? sql`and (c.last_message_at, c.other_id) < (${before[0]}, ${before[1]})` : empty}
        order by c.last_message_at desc, c.other_id desc limit ${limit}`,
  );
}

export async function countUnread(db: Db, viewerId: string): Promise<number> {
  const row = await queryOne<{ count: number }>(
    db,
    sql`select coalesce(sum(c.unread), 0)::integer as count
        from conversations c join users u on u.id = c.other_id
        where c.user_id = ${viewerId} and c.unread > 0 and ${seesLifter(viewerId, 'u')}`,
  );
  return row!.count;
}

type NewMessage = Pick<Message, 'id' | 'senderId' | 'recipientId' | 'sentAt'> &
  Partial<Pick<Message, 'text' | 'template'>>;

/**
 * Undefined if the id is taken; the caller must then roll back. Both members' rows are locked in
 * key order, so positions have no gaps and two lifters who write at once cannot deadlock.
 */
export function insertMessage(
  trx: Db,
  { id, senderId, recipientId, text, template, sentAt }: NewMessage,
): Promise<Message | undefined> {
  return queryOne(
    trx,
    sql`with members as (
          insert into conversations as c (user_id, other_id, id, last_position, last_message_at, unread)
          select user_id, other_id, md5(${[senderId, recipientId].sort().join(' ')}), 1, ${sentAt}, unread
          from (values (${senderId}, ${recipientId}, 0), (${recipientId}, ${senderId}, 1))
            pair (user_id, other_id, unread)
          order by user_id
          on conflict (user_id, other_id) do update
          set last_position = c.last_position + 1, unread = c.unread + excluded.unread,
              last_message_at = greatest(c.last_message_at, excluded.last_message_at)
          returning *)
        insert into messages as m (id, conversation_id, position, sender_id, recipient_id, text,
          template_id, template, sent_at)
        select ${id}, id, last_position, user_id, other_id, ${text}, ${template?.id},
          ${template ? json(template) : null}, last_message_at
        from members where user_id = ${senderId}
        on conflict (id) do nothing returning ${columns}`,
  );
}

/** The last position that this marked, or undefined if all were read already. */
export async function markMessagesRead(
  db: Db,
  readerId: string,
  senderId: string,
  position: number,
  now: Date,
): Promise<number | undefined> {
  const row = await queryOne<{ position: number }>(
    db,
    sql`with marked as (
          update messages set read_at = ${now}
          where recipient_id = ${readerId} and sender_id = ${senderId} and read_at is null
            and position <= ${position}::bigint
          returning position)
        update conversations set unread = unread - total.count
        from (select count(*), max(position) as position from marked) total
        where user_id = ${readerId} and other_id = ${senderId} and total.count > 0
        returning total.position`,
  );
  return row?.position;
}
