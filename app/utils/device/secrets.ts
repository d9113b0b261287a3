import {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync} from 'expo-secure-store';
import type {SecretStore} from '@/types/Device';

const KEY = 'session';

// Readable while the phone is locked in a pocket, and never carried to another phone by a backup.
const options = {keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

export const secrets: SecretStore = {
  read: () => getItemAsync(KEY, options),
  write: (secret) => setItemAsync(KEY, secret, options),
  clear: () => deleteItemAsync(KEY, options),
};
