import { authApi, meApi, type Tokens } from '@social-gym/domain/account';
import type { Me } from '@social-gym/domain/lifter';
import { create } from 'zustand';

import { callAs } from '@/data/api';
import { messageOf, type ApiFailure } from '@/data/api-failure';
import { Credentials } from '@/data/credentials';
import { queryClient } from '@/data/query-client';
import { openSavedStores } from '@/data/saved-store';
import { migrateStorage } from '@/data/storage-format';
import { send } from '@/data/transport';
import { setUserStorage, UserStorage } from '@/data/user-storage';
import { draftFilesOf } from '@/services/draft-files';
import { clearPictureCache } from '@/services/picture-cache';
import { clearSharedFiles } from '@/services/share-file';
import { claimStorage } from '@/services/single-window';
import { trackFilesOf } from '@/services/track-files';
import { openHistory } from '@/sync/confirmed-workouts';
import { startSyncing } from '@/sync/lifecycle';
import { openOutbox } from '@/sync/outbox';

import { refreshMe, setMe, useAccount } from './me';

export type Session =
  | { phase: 'starting' | 'signedOut' | 'signedIn' | 'replaced' }
  | { phase: 'failed'; problem: string };

export const useSession = create<Session>(() => ({ phase: 'starting' }));

let current: { credentials: Credentials; storage: UserStorage; stopSyncing(): void } | null = null;

async function openStores(storage: UserStorage | null): Promise<void> {
  setUserStorage(storage);
  queryClient.clear();
  await Promise.all([openSavedStores(storage), openOutbox(storage), openHistory(storage)]);
}

function onDenied({ status }: ApiFailure): void {
  // A 403 means that the cached standing is out of date. The gates follow the fresh one.
  (status === 401 ? signOut() : refreshMe()).catch(() => {});
}

async function open(credentials: Credentials, me?: Me): Promise<void> {
  const storage = new UserStorage(credentials.userId);
  await openStores(storage);
  if (me) {
    setMe(me);
    await useAccount.saved();
  }
  // A keychain outlives the app, so after a reinstall there are tokens but no account.
  if (!useAccount.getState().me) return useSession.setState({ phase: 'signedOut' });

  callAs({ credentials, onDenied });
  current = { credentials, storage, stopSyncing: startSyncing() };
  useSession.setState({ phase: 'signedIn' });
}

async function close(phase: 'signedOut' | 'replaced'): Promise<typeof current> {
  const closing = current;
  current = null;
  useSession.setState({ phase });
  closing?.stopSyncing();
  callAs(null);
  await closing?.storage.close();
  return closing;
}

/** Lets go of the device's storage without signing out, as when another tab takes over. */
export async function stopApp(): Promise<void> {
  await close('replaced');
}

/** Opens the app from the device alone: it never waits for the network. */
export async function startApp(): Promise<void> {
  try {
    claimStorage(stopApp);
    const [credentials] = await Promise.all([Credentials.restore(), migrateStorage()]);
    await (credentials ? open(credentials) : useSession.setState({ phase: 'signedOut' }));
  } catch (error) {
    useSession.setState({ phase: 'failed', problem: messageOf(error) });
  }
}

/** Takes the tokens from any way of signing in or up. */
export async function signIn(tokens: Tokens): Promise<void> {
  const me = (await send(meApi.get, {}, tokens.accessToken)) as Me;
  const credentials = new Credentials(me.id, tokens);
  await credentials.store();
  await open(credentials, me);
}

async function eraseData(storage: UserStorage): Promise<void> {
  await storage.erase();
  // The account is gone already, so a file that will not go must not fail the sign-out.
  await Promise.allSettled([
    draftFilesOf(storage.userId).remove(() => true),
    trackFilesOf(storage.userId).erase(),
    clearPictureCache(),
    clearSharedFiles(),
  ]);
}

/** The lifter's data stays on the device, unsent work included, unless `erase` is set. */
export async function signOut({ erase = false } = {}): Promise<void> {
  const closed = await close('signedOut');
  if (!closed) return;
  await closed.credentials.end();
  // Offline the server cannot be told, but the tokens are gone from the device either way.
  closed.credentials.authorize((token) => send(authApi.logout, {}, token)).catch(() => {});
  if (erase) await eraseData(closed.storage);
  await openStores(null);
}
