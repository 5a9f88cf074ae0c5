import { aboutApi, type About } from '@social-gym/domain/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { passkeysWork } from '@/services/passkeys';

import { useApiQuery } from './queries';

/** Read before sign-in too, when there is no lifter's storage to keep it in. */
export function useAbout(): UseQueryResult<About> {
  return useApiQuery(aboutApi.get, {}, { keep: false });
}

export function usePasskeysWork(): boolean {
  const about = useAbout().data;
  const { data } = useQuery({
    queryKey: ['passkeys work', about],
    queryFn: () => (about ? passkeysWork(about) : false),
  });
  return data === true;
}
