import AsyncStorage from '@react-native-async-storage/async-storage';

import { flagIfSlow, isOffline, useConnection } from './connection';
import { migrateStorage } from './storage-format';

beforeEach(() => AsyncStorage.clear());

test('storage moves forward one format at a time, and a newer one is refused untouched', async () => {
  const ran = [];
  const steps = [async () => void ran.push('1 to 2'), async () => void ran.push('2 to 3')];
  await migrateStorage([]);
  await migrateStorage(steps);
  await migrateStorage(steps);
  expect(ran).toEqual(['1 to 2', '2 to 3']);

  await expect(migrateStorage([])).rejects.toThrow('Update the app');
  expect(await AsyncStorage.getItem('format')).toBe('3');
});

test('a call counts as offline from its third second until it ends', async () => {
  jest.useFakeTimers();
  const slowCall = flagIfSlow(new Promise((resolve) => setTimeout(resolve, 5000)));
  const offlineAfter = async (ms) => {
    await jest.advanceTimersByTimeAsync(ms);
    return isOffline(useConnection.getState());
  };
  expect([await offlineAfter(2900), await offlineAfter(200), await offlineAfter(2000)]).toEqual([
    false,
    true,
    false,
  ]);
  await slowCall;
  jest.useRealTimers();
});
