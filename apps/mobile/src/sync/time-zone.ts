import { meApi } from '@social-gym/domain/account';
import { timeZoneSchema } from '@social-gym/domain/time';

import { call } from '@/data/api';
import { currentRefusal, setMe, useAccount } from '@/store/me';

/** Undefined on a device that reports an offset or nothing in place of a zone. */
export function deviceTimeZone(): string | undefined {
  return timeZoneSchema.safeParse(Intl.DateTimeFormat().resolvedOptions().timeZone).data;
}

/** Wraps and birthdays go by the profile's zone, so it follows the device on a trip. */
export async function pushTimeZone(): Promise<void> {
  const timeZone = deviceTimeZone();
  const isInStep = !timeZone || timeZone === useAccount.getState().me?.timeZone;
  if (isInStep || currentRefusal('member')) return;
  setMe(await call(meApi.patch, { body: { timeZone } }));
}
