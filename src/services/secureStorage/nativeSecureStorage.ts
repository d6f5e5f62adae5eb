import type { SecureStorageService } from './secureStorage.types';

export const nativeSecureStorage: SecureStorageService = {};
