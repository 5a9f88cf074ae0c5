import type { ErrorBody } from '@social-gym/domain/api';
import {
  MAX_WATCHED_TOPICS,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  watchEvent,
  type ClientEvent,
  type Frame,
  type ServerEvent,
} from '@social-gym/domain/realtime';
import type { z } from 'zod';

import { serverUrl } from '@/services/server-url';

import { withAccessToken } from './api';
import { ApiFailure, unanswered } from './api-failure';
import { backoffMs } from './backoff';
import { onReconnect } from './connection';

const ANSWER_TIMEOUT_MS = 10_000;
const WATCH_DELAY_MS = 150;
const OPENED = 'opened';

let openSocket: WebSocket | null = null;
let lastRef = 0;
let watchTimer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<{ type: string; listener: (data: never) => void }>();
const questions = new Map<Frame['ref'], (answer: Frame | null) => void>();
const watchers = new Set<{ topic: string; catchUp: () => void; heardOn?: WebSocket }>();

function emit(type: string, data?: unknown): void {
  for (const each of listeners) if (each.type === type) each.listener(data as never);
}

function listen(type: string, listener: (data: never) => void): () => void {
  const entry = { type, listener };
  listeners.add(entry);
  return () => listeners.delete(entry);
}

export function onServerEvent<Data extends z.ZodType>(
  event: ServerEvent<Data>,
  listener: (data: z.output<Data>) => void,
): () => void {
  return listen(event.type, listener);
}

/** Events may have been missed before this, so it is the moment to catch up over REST. */
export function onSocketOpen(listener: () => void): () => void {
  return listen(OPENED, listener);
}

/** Sends an event and waits for its answer. It fails as a call does, with an `ApiFailure`. */
export async function ask<Data extends z.ZodType, Reply extends z.ZodType>(
  event: ClientEvent<Data, Reply>,
  data: z.input<Data>,
): Promise<z.output<Reply>> {
  const socket = openSocket;
  if (!socket) throw unanswered();
  const ref = (lastRef += 1);
  const timer = setTimeout(() => {
    questions.get(ref)?.(null);
    socket.close();
  }, ANSWER_TIMEOUT_MS);
  const answer = await new Promise<Frame | null>((resolve) => {
    questions.set(ref, resolve);
    socket.send(JSON.stringify({ type: event.type, data, ref }));
  });
  clearTimeout(timer);
  questions.delete(ref);

  if (!answer) throw unanswered();
  if (answer.type === 'ack') return answer.data as z.output<Reply>;
  const failure = answer.data as ErrorBody & { status: number };
  throw new ApiFailure(failure.status, failure);
}

function sendWatchList(): void {
  watchTimer = undefined;
  const socket = openSocket;
  if (!socket) return;
  const listed = [...watchers];
  const topics = [...new Set(listed.map(({ topic }) => topic))].slice(-MAX_WATCHED_TOPICS);
  const catchUpNewcomers = (): void => {
    for (const watcher of listed) {
      if (watchers.has(watcher) && watcher.heardOn !== socket) watcher.catchUp();
      watcher.heardOn = socket;
    }
  };
  // The list goes again on the next connection.
  ask(watchEvent, { topics }).then(catchUpNewcomers, () => {});
}

/**
 * Asks for a topic's events until the returned function is called. `catchUp` runs whenever they
 * start to come, since any from before that are missed.
 */
export function watchTopic(topic: string, catchUp: () => void): () => void {
  const watcher = { topic, catchUp };
  const sendSoon = (): void => {
    if (openSocket) watchTimer ??= setTimeout(sendWatchList, WATCH_DELAY_MS);
  };
  watchers.add(watcher);
  sendSoon();
  return () => {
    watchers.delete(watcher);
    sendSoon();
  };
}

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function connectSocket(refreshAccount: () => Promise<void>): () => void {
  let socket: WebSocket | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isStopped = false;

  const retryLater = (): void => {
    if (!isStopped) retry = setTimeout(connect, backoffMs((failures += 1)));
  };

  const open = async (accessToken: string): Promise<void> => {
    if (isStopped) return;
    const url = `${serverUrl.replace(/^http/, 'ws')}/api${SOCKET_PATH}`;
    const own = new WebSocket(url, [SOCKET_PROTOCOL, accessToken]);
    socket = own;
    own.onopen = () => {
      openSocket = own;
      failures = 0;
      sendWatchList();
      emit(OPENED);
    };
    own.onmessage = ({ data }) => {
      const frame = JSON.parse(data as string) as Frame;
      if (frame.ref === undefined) emit(frame.type, frame.data);
      else questions.get(frame.ref)?.(frame);
    };
    own.onclose = () => {
      if (openSocket === own) {
        openSocket = null;
        questions.forEach((settle) => settle(null));
      }
      retryLater();
    };
  };

  function connect(): void {
    clearTimeout(retry);
    retry = undefined;
    // A failed handshake gives no reason, so a call goes first: it renews a token, or finds a ban.
    const renewed = failures > 0 ? refreshAccount() : Promise.resolve();
    renewed.then(() => withAccessToken(open)).catch(retryLater);
  }

  const stopWatching = onReconnect(() => retry !== undefined && connect());
  connect();
  return () => {
    isStopped = true;
    stopWatching();
    clearTimeout(retry);
    if (openSocket === socket) openSocket = null;
    socket?.close();
  };
}
