import { wrapApi, type Wrap } from '@social-gym/domain/wrap';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/data/queries';

/** Fetches a wrap, which is then kept on the device. */
export function useWrap(id = ''): UseQueryResult<Wrap> {
  return useApiQuery(
    wrapApi.get,
    { params: { id } },
    { enabled: id !== '', meta: { followsHistory: true } },
  );
}
