import type { Vault } from './vault';

const KEY = 'social-gym.credentials';

// A browser has no keychain. The server's content policy keeps foreign scripts out of the page.
export const vault: Vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
