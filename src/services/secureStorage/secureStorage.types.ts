export type SecureStorageService = object;
