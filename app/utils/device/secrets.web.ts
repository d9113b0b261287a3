import type {SecretStore} from '@/types/Device';

const KEY = 'session';

export const secrets: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
