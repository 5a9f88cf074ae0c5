import { create } from 'zustand';

interface Connection {
  hasNetwork: boolean;
  /** Whether the latest call went without an answer from our server. */
  isUnanswered: boolean;
  slowCalls: number;
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  isUnanswered: false,
  slowCalls: 0,
}));

export function isOffline({ hasNetwork, isUnanswered, slowCalls }: Connection): boolean {
  return !hasNetwork || isUnanswered || slowCalls > 0;
}

export function useIsOffline(): boolean {
  return useConnection(isOffline);
}

/** Calls back each time that the server comes within reach again. */
export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe((now, before) => {
    const gainedNetwork = now.hasNetwork && !before.hasNetwork;
    if (gainedNetwork || (before.isUnanswered && !now.isUnanswered)) listener();
  });
}

const SLOW_CALL_MS = 3000;

/** A slow call counts as offline for as long as it goes on. */
export async function flagIfSlow<Result>(work: Promise<Result>): Promise<Result> {
  const count = (by: number): void =>
    useConnection.setState(({ slowCalls }) => ({ slowCalls: slowCalls + by }));
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    count(1);
  }, SLOW_CALL_MS);
  try {
    return await work;
  } finally {
    clearTimeout(timer);
    if (isSlow) count(-1);
  }
}
