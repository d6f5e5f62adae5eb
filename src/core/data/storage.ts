import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import { AppError } from '../domain/AppError';

/** Signing out erases every `personal` value and keeps every `device` value. */
export type StorageScope = 'device' | 'personal';

export interface StoredValue<Value> {
  scope: StorageScope;
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function defineStoredValue<Value>(
  scope: StorageScope,
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): StoredValue<Value> {
  return { scope, key: `${scope}/${name}`, schema, defaultValue };
}

/** A missing or corrupt value reads as the default, so that it cannot stop the app from starting. */
export async function readStoredValue<Value>({
  key,
  schema,
  defaultValue,
}: StoredValue<Value>): Promise<Value> {
  try {
    const json = await AsyncStorage.getItem(key);
    return json === null ? defaultValue : schema.parse(JSON.parse(json));
  } catch {
    return defaultValue;
  }
}

export async function writeStoredValue<Value>(
  { key, defaultValue }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  const json = JSON.stringify(value);
  try {
    if (json === JSON.stringify(defaultValue)) await AsyncStorage.removeItem(key);
    else await AsyncStorage.setItem(key, json);
  } catch (error) {
    throw new AppError('storage-failed', { cause: error });
  }
}

export async function eraseStorageScope(scope: StorageScope): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${scope}/`));
  await AsyncStorage.multiRemove(keys);
}
