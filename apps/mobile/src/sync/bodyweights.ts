import { bodyweightApi, type WeighIn } from '@social-gym/domain/history';

import { call } from '@/data/api';
import { createSavedStore } from '@/data/saved-store';
import { refreshMe } from '@/store/me';

import { announceSynced } from './synced';
import { defineWrite, enqueue } from './outbox';
import { withUnsent } from './with-unsent';

type ByDate = Record<string, number | null>;

/** What the server has confirmed, removed days included. */
export const useConfirmedWeighIns = createSavedStore<ByDate>('bodyweights', {});

const byDate = (weighIns: WeighIn[]): ByDate =>
  Object.fromEntries(weighIns.map(({ date, weightKg }) => [date, weightKg]));

export function confirmWeighIns(weighIns: WeighIn[]): Promise<void> {
  if (weighIns.length > 0) useConfirmedWeighIns.setState(byDate(weighIns));
  return useConfirmedWeighIns.saved();
}

export const bodyweightWrite = defineWrite<WeighIn>({
  kind: 'bodyweight',
  describe: () => 'Bodyweight',
  dateOf: ({ date }) => date,
  async send({ date, weightKg }, storage) {
    const params = { date };
    await (weightKg === null
      ? call(bodyweightApi.delete, { params })
      : call(bodyweightApi.put, { params, body: { weightKg } }));
    if (!storage.isOpen) return;
    await confirmWeighIns([{ date, weightKg }]);
    refreshMe().catch(() => {});
    announceSynced();
  },
});

/** The bodyweight log, oldest first. */
export const useBodyweights = withUnsent(useConfirmedWeighIns, bodyweightWrite, (stored, unsent) =>
  Object.entries({ ...stored, ...byDate(unsent) })
    .flatMap(([date, weightKg]) => (weightKg === null ? [] : [{ date, weightKg }]))
    .sort((a, b) => (a.date < b.date ? -1 : 1)),
);

/** A null weight removes the day. */
export function saveBodyweight(date: string, weightKg: number | null): Promise<void> {
  return enqueue(bodyweightWrite, `bodyweight/${date}`, { date, weightKg });
}
