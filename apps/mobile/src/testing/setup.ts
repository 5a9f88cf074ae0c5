import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('expo-crypto', () => {
  const { randomBytes, randomFillSync, randomUUID } = require('node:crypto');
  return {
    getRandomBytes: (count: number) => new Uint8Array(randomBytes(count)),
    getRandomValues: randomFillSync,
    randomUUID,
  };
});

jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItem: (key: string) => secrets.get(key) ?? null,
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

// It cannot even be imported without its native half.
jest.mock('expo-video', () => ({}));

// As on a phone that denies notifications. The library cannot load under the Android preset.
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: false }),
  cancelScheduledNotificationAsync: async () => {},
  dismissNotificationAsync: async () => {},
  AndroidImportance: {},
}));
