import { MINUTE_MS } from '@emmaus/contracts/time';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export const PIN_LENGTH = 6;

// No count protects six digits from whoever can read the keychain, and Hermes has no JIT. The
// keychain and the retry delays are the defense.
const HASH_ITERATION_COUNT = 1000;

/** Indexed by the number of consecutive failures. The last entry applies from there on. */
const RETRY_DELAY_MINUTES = [0, 0, 0, 0, 0, 1, 5, 15, 60];

export interface PinFailures {
  failureCount: number;
  lastFailureAt: number;
}

export const NO_FAILURES: PinFailures = { failureCount: 0, lastFailureAt: 0 };

export function hashPin(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: HASH_ITERATION_COUNT }));
}

/** How long from `now` until the next attempt is admitted. */
export function getRetryDelayMs({ failureCount, lastFailureAt }: PinFailures, now: number): number {
  const delayMinutes = RETRY_DELAY_MINUTES[failureCount] ?? Math.max(...RETRY_DELAY_MINUTES);
  // Without the absolute value, correcting a clock that ran a year ahead would add a year.
  return Math.max(0, delayMinutes * MINUTE_MS - Math.abs(now - lastFailureAt));
}
