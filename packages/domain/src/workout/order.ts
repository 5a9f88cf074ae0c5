/** A workout's place in history. `finishedAt` is as `toISOString` writes it. */
export interface Finished {
  id: string;
  finishedAt: string;
}

/** Oldest first. Ids compare by code unit, as under PostgreSQL's "C" collation. */
export function byFinish(a: Finished, b: Finished): number {
  if (a.finishedAt !== b.finishedAt) return a.finishedAt < b.finishedAt ? -1 : 1;
  if (a.id === b.id) return 0;
  return a.id < b.id ? -1 : 1;
}
