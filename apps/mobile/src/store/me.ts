import { refusalFor, type Access, type Refusal } from '@social-gym/domain/access';
import { meApi } from '@social-gym/domain/account';
import type { Me } from '@social-gym/domain/lifter';
import type { Unit } from '@social-gym/domain/weight';

import { call } from '@/data/api';
import { createSavedStore } from '@/data/saved-store';
import { userStorage } from '@/data/user-storage';

/** The account as the server last gave it, so that the app opens with no network. */
export const useAccount = createSavedStore<{ me: Me | null }>('account', { me: null });

export function setMe(me: Me): void {
  if (me.id === userStorage().userId) useAccount.setState({ me });
}

export async function refreshMe(): Promise<void> {
  setMe(await call(meApi.get));
}

/** For screens behind sign-in, which are unmounted before the account is cleared. */
export function useMe(): Me {
  return useAccount(({ me }) => me)!;
}

export function useUnit(): Unit {
  return useAccount(({ me }) => me?.unit ?? 'kg');
}

export function currentRefusal(access: Access): Refusal | null {
  return refusalFor(access, useAccount.getState().me, new Date());
}

/** Why the signed-in lifter lacks this level of access, or null if they have it. */
export function useRefusal(access: Access): Refusal | null {
  return useAccount(() => currentRefusal(access));
}
