import type { SecureStorageService } from '@/services/secureStorage/secureStorage.types';

export const browserSecureStorage: SecureStorageService = {};
