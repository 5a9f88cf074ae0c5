import { MAX_PAGE_SIZE } from '@social-gym/domain/api';
import { musicApi, type Track } from '@social-gym/domain/music';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from './api';
import { keyOf } from './queries';
import { offlineCache } from './query-client';

async function fetchTracks(cursor?: string): Promise<Track[]> {
  const { items, nextCursor } = await call(musicApi.list, {
    query: { limit: MAX_PAGE_SIZE, cursor },
  });
  return nextCursor ? [...items, ...(await fetchTracks(nextCursor))] : items;
}

/** The whole library as one answer, since a queue needs all of it, offline too. */
export function useTracks(): UseQueryResult<Track[]> {
  return useQuery({
    queryKey: keyOf(musicApi.list),
    queryFn: () => fetchTracks(),
    persister: offlineCache.persisterFn,
  });
}

/** A link to the track's sound that works now. If there is none, the error says why. */
export async function freshAudioUrl({ id }: Track): Promise<string> {
  const track = (await fetchTracks()).find((each) => each.id === id);
  if (!track) throw new Error('It is no longer in the library.');
  return track.audioUrl;
}
