import { create } from 'zustand';

import { backoffMs } from './backoff';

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

/** After this long without a return, the next one is news again. */
const CALM_MS = 60_000;

/**
 * Calls back each time that the server comes within reach again. Returns in quick succession are
 * spaced out, or a call that always fails among others that succeed would be retried without pause.
 */
export function onReconnect(listener: () => void): () => void {
  let recentReturns = 0;
  let lastReturnAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const notify = (): void => {
    clearTimeout(timer);
    timer = undefined;
    lastReturnAt = Date.now();
    listener();
  };
  const stop = useConnection.subscribe((now, before) => {
    if (now.hasNetwork && !before.hasNetwork) return notify();
    if (!before.isUnanswered || now.isUnanswered || timer !== undefined) return;
    recentReturns = Date.now() - lastReturnAt > CALM_MS ? 0 : recentReturns + 1;
    if (recentReturns === 0) notify();
    else timer = setTimeout(notify, backoffMs(recentReturns));
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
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
