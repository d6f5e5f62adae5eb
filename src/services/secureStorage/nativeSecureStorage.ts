import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecureStorageService } from './secureStorage.types';

export const nativeSecureStorage: SecureStorageService = {
  readItem: (key) => getItemAsync(key),
  // With the default accessibility, a backup would restore the item to another phone.
  writeItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  deleteItem: (key) => deleteItemAsync(key),
};
