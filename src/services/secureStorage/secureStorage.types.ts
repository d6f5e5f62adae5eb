/** The iOS keychain or the Android keystore. The iOS keychain outlives a reinstall of the app. */
export interface SecureStorageService {
  /** `key` may hold only letters, digits, `.`, `-` and `_`. */
  readItem(key: string): Promise<string | null>;
  writeItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
