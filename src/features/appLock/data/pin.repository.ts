import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomBytes } from 'expo-crypto';
import { z } from 'zod';

import type { SecureStorageService } from '@/services/secureStorage/secureStorage.types';

import { getRetryDelayMs, hashPin, NO_FAILURES, type PinFailures } from '../domain/pin';

const PIN_KEY = 'pin';
const SALT_BYTE_COUNT = 16;

const pinRecordSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  failures: z.object({ failureCount: z.number(), lastFailureAt: z.number() }),
});

type PinRecord = z.infer<typeof pinRecordSchema>;

/** Rejects if the record is missing or corrupt, so that the app stays locked. */
async function readPinRecord(storage: SecureStorageService): Promise<PinRecord> {
  const json = await storage.readItem(PIN_KEY);
  return pinRecordSchema.parse(json && JSON.parse(json));
}

function writePinRecord(storage: SecureStorageService, record: PinRecord): Promise<void> {
  return storage.writeItem(PIN_KEY, JSON.stringify(record));
}

export function savePin(storage: SecureStorageService, pin: string): Promise<void> {
  const salt = bytesToHex(getRandomBytes(SALT_BYTE_COUNT));
  return writePinRecord(storage, { salt, hash: hashPin(pin, salt), failures: NO_FAILURES });
}

export function deletePin(storage: SecureStorageService): Promise<void> {
  return storage.deleteItem(PIN_KEY);
}

export async function readPinFailures(storage: SecureStorageService): Promise<PinFailures> {
  return (await readPinRecord(storage)).failures;
}

/** During a retry delay, every `pin` is refused and no failure is counted. */
export async function verifyPin(
  storage: SecureStorageService,
  pin: string,
  now: number,
): Promise<boolean> {
  const record = await readPinRecord(storage);
  if (getRetryDelayMs(record.failures, now) > 0) return false;

  const isCorrect = hashPin(pin, record.salt) === record.hash;
  const failures = isCorrect
    ? NO_FAILURES
    : { failureCount: record.failures.failureCount + 1, lastFailureAt: now };
  // Stored before the result is shown, so that killing the app cannot discard a failure.
  await writePinRecord(storage, { ...record, failures });
  return isCorrect;
}
