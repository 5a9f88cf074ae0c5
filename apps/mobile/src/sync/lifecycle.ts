import { meApi } from '@social-gym/domain/account';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { call } from '@/data/api';
import { backoffMs } from '@/data/backoff';
import { onReconnect, useConnection } from '@/data/connection';
import { offlineCache, queryClient } from '@/data/query-client';
import { connectSocket } from '@/data/socket';
import { watchNetwork } from '@/services/network';
import { currentRefusal, refreshMe, useAccount } from '@/store/me';

import { startCheers } from './cheers';
// Defines the write for workouts, which the outbox may need before any screen has loaded.
import './history';
import { startMessages } from './messages';
import { startNotifications } from './notifications';
import { drainOutbox, retryParked } from './outbox';
import { pullHistory } from './pull';
import { putBackLosses } from './put-back';
import { startTemplates } from './templates';
import { pushTimeZone } from './time-zone';
import { startUploads } from './uploads';

type Stop = () => void;

/** Housekeeping waits, so that it does not slow the first screen. */
const CACHE_SWEEP_DELAY_MS = 60_000;

/** Sends what is waiting, then brings what other devices did. With no network it does nothing. */
export async function syncNow(): Promise<void> {
  await drainOutbox();
  await Promise.allSettled([
    refreshMe().then(pushTimeZone),
    currentRefusal('member') ?? pullHistory(),
  ]);
  if (!currentRefusal('subscriber')) await putBackLosses().catch(() => {});
}

/** A network can be up while our server is not, and only asking again shows when it is back. */
function askWhileUnanswered(): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const askLater = (attempt: number): void => {
    timer = setTimeout(() => {
      askLater(attempt + 1);
      call(meApi.get).catch(() => {});
    }, backoffMs(attempt));
  };
  const follow = (isUnanswered: boolean): void => {
    clearTimeout(timer);
    if (isUnanswered) askLater(1);
  };
  follow(useConnection.getState().isUnanswered);
  const stop = useConnection.subscribe(({ isUnanswered }, before) => {
    if (isUnanswered !== before.isUnanswered) follow(isUnanswered);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}

/** Runs what needs a subscription for as long as the lifter has one. */
function whileSubscribed(starts: (() => Stop)[]): Stop {
  let stops: Stop[] | null = null;
  const follow = (isWanted: boolean): void => {
    if (isWanted === (stops !== null)) return;
    stops?.forEach((stop) => stop());
    stops = isWanted ? starts.map((start) => start()) : null;
    if (isWanted)
      retryParked(({ refusal }) => refusal?.code === 'subscription_expired').catch(() => {});
  };
  const check = (): void => follow(currentRefusal('subscriber') === null);
  check();
  const stop = useAccount.subscribe(check);
  return () => {
    stop();
    follow(false);
  };
}

/** All that goes on in the background while a lifter is signed in. */
export function startSyncing(): Stop {
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void syncNow();
  });
  const cacheSweep = setTimeout(
    () => offlineCache.persisterGc().catch(() => {}),
    CACHE_SWEEP_DELAY_MS,
  );
  const stops = [
    () => appState.remove(),
    () => clearTimeout(cacheSweep),
    watchNetwork((hasNetwork) => useConnection.setState({ hasNetwork })),
    onReconnect(() => {
      void syncNow();
      void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => !!state.error });
    }),
    askWhileUnanswered(),
    whileSubscribed([
      () => connectSocket(refreshMe),
      startCheers,
      startUploads,
      startTemplates,
      startMessages,
      startNotifications,
    ]),
  ];
  void syncNow();
  return () => stops.forEach((stop) => stop());
}
