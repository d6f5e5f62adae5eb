import type { SecureStorageService } from '@/services/secureStorage/secureStorage.types';

export function createFakeSecureStorage() {
  const items = new Map<string, string>();
  const secureStorage: SecureStorageService = {
    readItem: async (key) => items.get(key) ?? null,
    writeItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
  return { ...secureStorage, items };
}
