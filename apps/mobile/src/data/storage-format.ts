import { keyValue, type KeyValueStore } from '@/services/key-value';

const KEY = 'format';

/** Step n turns format n + 1 into format n + 2. A released step never changes. */
const STEPS: ((store: KeyValueStore) => Promise<void>)[] = [];

/** Brings the device's storage up to this release's format, and leaves newer data untouched. */
export async function migrateStorage(steps = STEPS): Promise<void> {
  const current = steps.length + 1;
  const [stored] = await keyValue.getMany([KEY]);
  if (stored === undefined) return keyValue.setMany([[KEY, String(current)]]);
  if (Number(stored) > current) {
    throw new Error('A newer Social Gym saved the data on this device. Update the app to open it.');
  }
  for (let format = Number(stored); format < current; format += 1) {
    await steps[format - 1]?.(keyValue);
    await keyValue.setMany([[KEY, String(format + 1)]]);
  }
}
