import * as SecureStore from 'expo-secure-store';

export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'credentials';
// Readable while the phone is locked, and left out of backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
