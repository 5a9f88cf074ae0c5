import { aboutApi, type About } from '@social-gym/domain/account';
import { QueryClient, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { passkeysWork } from '@/services/passkeys';

import { call } from './api';

// A cache of its own: the lifter's is emptied at sign-out, just as Welcome is asking.
const serverFacts = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
});

export function useAbout(): UseQueryResult<About> {
  return useQuery({ queryKey: ['about'], queryFn: () => call(aboutApi.get) }, serverFacts);
}

/** Undefined until the server has answered. */
export function usePasskeysWork(): boolean | undefined {
  const about = useAbout().data;
  const queryFn = about ? (): Promise<boolean> => passkeysWork(about) : skipToken;
  return useQuery({ queryKey: ['passkeys work', about], queryFn }, serverFacts).data;
}
