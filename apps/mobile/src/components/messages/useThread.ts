import type { ResponseOf } from '@social-gym/domain/api';
import { markReadEvent, messageApi, wasReadEvent, type Message } from '@social-gym/domain/message';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { itemsOf, useApiList, type PagedQuery } from '@/data/queries';
import { ask, onServerEvent, onSocketOpen } from '@/data/socket';
import { messageWrite, useRecentMessages, type UnsentMessage } from '@/sync/messages';
import { isItemOf, useOutbox, type OutboxItem } from '@/sync/outbox';

const PAGE_SIZE = 40;

export type Line =
  | { id: string; message: Message; isRead: boolean }
  | { id: string; unsent: OutboxItem<UnsentMessage> };

interface Thread {
  query: PagedQuery<ResponseOf<typeof messageApi.thread>>;
  /** Newest first. */
  lines: Line[];
}

/** Tells the server how far the lifter has read, whenever the thread is really in view. */
function useMarkRead(userId: string, position: number | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || position === undefined) return;
    const mark = (): void => {
      if (AppState.currentState === 'background') return;
      // The next connection tries again.
      ask(markReadEvent, { userId, position }).catch(() => {});
    };
    mark();
    const [stop, appState] = [onSocketOpen(mark), AppState.addEventListener('change', mark)];
    return () => {
      stop();
      appState.remove();
    };
  }, [isFocused, userId, position]);
}

/** How far the other lifter has read since the thread was opened. */
function useReadPosition(userId: string): number {
  const [positions, setPositions] = useState<Record<string, number>>({});
  useEffect(
    () =>
      onServerEvent(wasReadEvent, ({ readerId, position }) =>
        setPositions((before) => ({ ...before, [readerId]: position })),
      ),
    [],
  );
  return positions[userId] ?? 0;
}

/** The fetched pages, then what arrived after them, then what has not been sent yet. */
export function useThread(userId: string): Thread {
  const request = { params: { userId }, query: { limit: PAGE_SIZE } };
  const query = useApiList(messageApi.thread, request, { staleTime: 0 });
  const recent = useRecentMessages(({ messages }) => messages);
  const outbox = useOutbox(({ items }) => items);
  const readPosition = useReadPosition(userId);

  const fetched = itemsOf(query);
  const top = fetched[0]?.position ?? 0;
  const later = (query.data ? recent : [])
    .filter((each) => [each.senderId, each.recipientId].includes(userId) && each.position > top)
    .sort((a, b) => b.position - a.position);
  const messages = [...later, ...fetched];

  // Positions count up by one, so a gap shows that something was missed.
  const newest = messages[0]?.position ?? 0;
  const hasGap = newest - top > later.length;
  const { refetch } = query;
  useEffect(() => {
    if (hasGap) void refetch();
  }, [hasGap, newest, refetch]);

  const lastReceived = messages.find(({ senderId }) => senderId === userId);
  useMarkRead(userId, lastReceived?.readAt === null && !hasGap ? lastReceived.position : undefined);

  const unsent = outbox
    .filter((item) => isItemOf(messageWrite, item))
    .filter(({ payload }) => payload.recipientId === userId)
    .filter(({ payload }) => !messages.some(({ id }) => id === payload.id));
  return {
    query,
    lines: [
      ...unsent.map((item) => ({ id: item.payload.id, unsent: item })).reverse(),
      ...messages.map((message) => ({
        id: message.id,
        message,
        isRead: message.readAt !== null || message.position <= readPosition,
      })),
    ],
  };
}
