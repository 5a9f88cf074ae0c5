import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts the caller as a layer while it is mounted, and says whether a later one covers it. */
export function useCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ ids }) => ids.slice(0, -1).includes(id));
}

export function useAnyLayerOpen(): boolean {
  return useLayers(({ ids }) => ids.length > 0);
}
