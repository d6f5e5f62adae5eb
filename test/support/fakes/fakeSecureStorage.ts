import type { SecureStorageService } from '@/services/secureStorage/secureStorage.types';

export function createFakeSecureStorage() {
  return {} satisfies SecureStorageService;
}
