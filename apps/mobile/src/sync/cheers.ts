import {
  cheerApi,
  cheerEvent,
  commentCountEvent,
  paramsOfTarget,
  targetOfParams,
  topicOf,
  type Reactions,
  type ReactionTarget,
} from '@social-gym/domain/reactions';
import { MAX_WATCHED_TOPICS } from '@social-gym/domain/realtime';
import { useEffect } from 'react';
import { create } from 'zustand';

import { call } from '@/data/api';
import { createSavedStore } from '@/data/saved-store';
import { onServerEvent, watchTopic } from '@/data/socket';
import { userStorage } from '@/data/user-storage';

import { defineWrite, enqueue } from './outbox';
import { withUnsent } from './with-unsent';

const REMEMBERED_TARGETS = 300;
const LOOK_UP_DELAY_MS = 500;

type Heard = Record<string, Partial<Reactions>>;

/** What the server last said, by topic. It outranks the figures in lists, which may be cached. */
const heard = create<Heard>(() => ({}));
/** Where the lifter's own cheers left each target, for a restart with no network. */
const ownCheers = createSavedStore<Heard>('cheers', {});

function withLatest(all: Heard, topic: string, news: Partial<Reactions>): Heard {
  const others = Object.entries(all).filter(([each]) => each !== topic);
  const latest = { ...all[topic], ...news };
  return Object.fromEntries([...others, [topic, latest]].slice(-REMEMBERED_TARGETS));
}

function hear(target: ReactionTarget, news: Partial<Reactions>): void {
  heard.setState((all) => withLatest(all, topicOf(target), news), true);
}

const cheerWrite = defineWrite<{ target: ReactionTarget; cheered: boolean }>({
  kind: 'cheer',
  describe: ({ target, cheered }) =>
    `${cheered ? 'A cheer' : 'Taking back a cheer'} for a ${target.type}`,
  async send({ target, cheered }, storage) {
    const topic = topicOf(target);
    const before = heard.getState()[topic];
    const params = paramsOfTarget(target);
    const { count } = await call(cheered ? cheerApi.put : cheerApi.delete, { params });
    if (!storage.isOpen) return;
    const since = heard.getState()[topic];
    const news = { cheerCount: count, cheered };
    // An event that overtook the reply, and holds this cheer, has the later total.
    if (since === before || since?.cheered !== cheered) hear(target, news);
    ownCheers.setState((all) => withLatest(all, topic, news), true);
  },
  isMoot: ({ code }) => code === 'not_found',
});

const useCheers = withUnsent(heard, cheerWrite, (confirmed, unsent) => ({
  confirmed,
  wanted: new Map(unsent.map(({ target, cheered }) => [topicOf(target), cheered])),
}));

/** Shows at once on every screen, and is sent when the server can be reached. */
export function setCheer(target: ReactionTarget, cheered: boolean): Promise<void> {
  return enqueue(cheerWrite, `cheer/${topicOf(target)}`, { target, cheered });
}

const doubted = new Map<string, ReactionTarget>();
let lookUpTimer: ReturnType<typeof setTimeout> | undefined;

async function lookUp(): Promise<void> {
  const targets = [...doubted.values()].slice(-MAX_WATCHED_TOPICS);
  doubted.clear();
  lookUpTimer = undefined;
  const storage = userStorage();
  const before = heard.getState();
  const { items } = await call(cheerApi.totals, { body: { targets } });
  for (const { target, ...totals } of storage.isOpen ? items : []) {
    const topic = topicOf(target);
    if (heard.getState()[topic] === before[topic]) hear(target, totals);
  }
}

/** Asks the server for a target's totals, in one call with any others that are in doubt. */
export function refreshReactions(target: ReactionTarget): void {
  doubted.set(topicOf(target), target);
  // After a failure, the next connection asks again.
  lookUpTimer ??= setTimeout(() => lookUp().catch(() => {}), LOOK_UP_DELAY_MS);
}

/** Keeps a target's totals live while the calling component is mounted. */
function useLiveReactions({ type, id }: ReactionTarget): Partial<Reactions> | undefined {
  useEffect(() => {
    const target = { type, id };
    return watchTopic(topicOf(target), () => refreshReactions(target));
  }, [type, id]);
  return useCheers(({ confirmed }) => confirmed[topicOf({ type, id })]);
}

/** The figures that came with a list, brought up to date, with any unsent cheer laid over them. */
export function useReactions({ type, id }: ReactionTarget, listed: Reactions): Reactions {
  const { cheerCount, commentCount, cheered } = listed;
  const known = { cheerCount, commentCount, cheered, ...useLiveReactions({ type, id }) };
  const wanted = useCheers((all) => all.wanted.get(topicOf({ type, id }))) ?? known.cheered;

  // When a list and an event disagree, only the server knows which of them is the later.
  useEffect(() => {
    const fromList: Reactions = { cheerCount, commentCount, cheered };
    const fromServer = Object.entries(heard.getState()[topicOf({ type, id })] ?? {});
    if (fromServer.some(([name, value]) => fromList[name as keyof Reactions] !== value)) {
      refreshReactions({ type, id });
    }
  }, [type, id, cheerCount, commentCount, cheered]);

  const ownChange = Number(wanted) - Number(known.cheered);
  return { ...known, cheered: wanted, cheerCount: known.cheerCount + ownChange };
}

export function startCheers(): () => void {
  heard.setState(ownCheers.getState(), true);
  const stops = [
    onServerEvent(cheerEvent, ({ count, cheered, ...params }) =>
      hear(targetOfParams(params), { cheerCount: count, cheered }),
    ),
    onServerEvent(commentCountEvent, ({ count, ...params }) =>
      hear(targetOfParams(params), { commentCount: count }),
    ),
  ];
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(lookUpTimer);
    lookUpTimer = undefined;
    doubted.clear();
    heard.setState({}, true);
  };
}
