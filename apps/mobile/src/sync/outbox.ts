import type { ErrorBody } from '@social-gym/domain/api';
import { create } from 'zustand';

import { isRefusal } from '@/data/api-failure';
import { backoffMs } from '@/data/backoff';
import type { UserStorage } from '@/data/user-storage';

const FOLDER = 'outbox/';

/** A change that the server has not confirmed yet. */
export interface OutboxItem<Payload = unknown> {
  position: number;
  kind: string;
  /** What it changes, such as `workout/<id>`. One subject's items never overtake each other. */
  subject: string;
  payload: Payload;
  /** Why the server refused it. Such an item is parked until the lifter deals with it. */
  refusal?: ErrorBody;
}

export interface Write<Payload> {
  /** Stored with each item, so it never changes. */
  kind: string;
  /** Names the item in the list of unsent changes. */
  describe(payload: Payload): string;
  /** The day that the item is about, where its name alone would not tell it from another. */
  dateOf?(payload: Payload): string;
  /** Sends the item and keeps what the server answered. It must be safe to run twice. */
  send(payload: Payload, storage: UserStorage): Promise<void>;
  /** True for a refusal that nobody need act on, such as a cheer for a deleted post. */
  isMoot?(refusal: ErrorBody, payload: Payload): boolean;
}

export const useOutbox = create<{ items: OutboxItem[] }>(() => ({ items: [] }));

const writes = new Map<string, Write<never>>();

/** Its module must be imported by `sync/lifecycle.ts`, so that it is known from launch. */
export function defineWrite<Payload>(write: Write<Payload>): Write<Payload> {
  writes.set(write.kind, write);
  return write;
}

export function isItemOf<Payload>(
  write: Write<Payload>,
  item: OutboxItem,
): item is OutboxItem<Payload> {
  return item.kind === write.kind;
}

export function describeItem({ kind, payload }: OutboxItem): { name: string; date?: string } {
  const write = writes.get(kind);
  return {
    name: write?.describe(payload as never) ?? kind,
    date: write?.dateOf?.(payload as never),
  };
}

/** The queue of the lifter who is signed in. Work that outlives it finds its storage closed. */
interface Queue {
  storage: UserStorage;
  lastPosition: number;
  failures: number;
  draining?: Promise<void>;
  retry?: ReturnType<typeof setTimeout>;
}

let queue: Queue | null = null;

const keyOf = ({ position }: OutboxItem): string => FOLDER + position;
const inOrder = (items: OutboxItem[]): OutboxItem[] =>
  items.sort((a, b) => a.position - b.position);

export async function openOutbox(storage: UserStorage | null): Promise<void> {
  clearTimeout(queue?.retry);
  queue = null;
  const stored = storage ? await storage.getMany<OutboxItem>(await storage.keys(FOLDER)) : [];
  const items = inOrder(stored as OutboxItem[]);
  useOutbox.setState({ items });
  queue = storage && { storage, lastPosition: items.at(-1)?.position ?? 0, failures: 0 };
}

function currentQueue(): Queue {
  if (!queue) throw new Error('Nobody is signed in.');
  return queue;
}

/** Storage first, memory second: what a screen shows as queued survives a kill. */
async function change(own: Queue, put: OutboxItem[], drop: OutboxItem[]): Promise<void> {
  if (put.length > 0) await own.storage.setMany(put.map((item) => [keyOf(item), item]));
  if (drop.length > 0) await own.storage.remove(drop.map(keyOf));
  if (own !== queue) return;
  const replaced = new Set([...put, ...drop].map(({ position }) => position));
  useOutbox.setState(({ items }) => ({
    items: inOrder([...items.filter(({ position }) => !replaced.has(position)), ...put]),
  }));
}

export function itemsAbout(subject: string): OutboxItem[] {
  return useOutbox.getState().items.filter((item) => item.subject === subject);
}

/**
 * Stores a change and starts sending it. It rejects if the device could not store it. A change to
 * a parked subject is the lifter's fix, so it takes the place of that subject's items.
 */
export async function enqueue<Payload>(
  write: Write<Payload>,
  subject: string,
  payload: Payload,
): Promise<void> {
  const own = currentQueue();
  const earlier = itemsAbout(subject);
  const item = { position: (own.lastPosition += 1), kind: write.kind, subject, payload };
  await change(own, [item], earlier.some(({ refusal }) => refusal) ? earlier : []);
  void drainOutbox();
}

/** Gives up a subject's changes. Only the lifter decides this. */
export function discardItems(subject: string): Promise<void> {
  return change(currentQueue(), [], itemsAbout(subject));
}

export async function retryParked(isChosen: (item: OutboxItem) => boolean): Promise<void> {
  const parked = useOutbox.getState().items.filter((item) => item.refusal && isChosen(item));
  const released = parked.map(({ refusal: _refusal, ...item }) => item);
  await change(currentQueue(), released, []);
  await drainOutbox();
}

function nextToSend(): OutboxItem | undefined {
  const parked = new Set<string>();
  return useOutbox.getState().items.find(({ subject, refusal }) => {
    if (refusal) parked.add(subject);
    return !parked.has(subject);
  });
}

async function sendItem(own: Queue, item: OutboxItem): Promise<void> {
  const write = writes.get(item.kind)!;
  try {
    await write.send(item.payload as never, own.storage);
  } catch (error) {
    // After a 401 the item waits, unchanged, for its lifter to sign in again.
    if (!isRefusal(error) || error.status === 401) throw error;
    const refusal = { code: error.code, message: error.message };
    if (!write.isMoot?.(refusal, item.payload as never))
      return change(own, [{ ...item, refusal }], []);
  }
  await change(own, [], [item]);
}

async function drain(own: Queue): Promise<void> {
  clearTimeout(own.retry);
  try {
    for (let item = nextToSend(); item && own === queue; item = nextToSend()) {
      await sendItem(own, item);
      own.failures = 0;
    }
  } catch {
    if (own === queue) own.retry = setTimeout(drainOutbox, backoffMs((own.failures += 1)));
  } finally {
    own.draining = undefined;
  }
}

/** Sends what is waiting, in order. It resolves when nothing more can be sent for now. */
export async function drainOutbox(): Promise<void> {
  const own = queue;
  if (!own) return;
  own.draining ??= Promise.resolve(own).then(drain);
  await own.draining;
}
