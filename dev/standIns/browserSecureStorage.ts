import type { SecureStorageService } from '@/services/secureStorage/secureStorage.types';

const KEY_PREFIX = 'standIn/secureStorage/';

/** A browser has no keychain, so items are stored unencrypted. */
export const browserSecureStorage: SecureStorageService = {
  readItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  writeItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
