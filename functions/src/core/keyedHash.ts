import { createHmac } from 'node:crypto';

import { defineSecret } from 'firebase-functions/params';

/** A function that calls `computeKeyedHash` must list this in its `secrets`. */
export const hashKey = defineSecret('HASH_KEY');

/** Addresses and six-digit codes are guessable, so an unkeyed hash would not hide them. */
export function computeKeyedHash(...parts: string[]): string {
  return createHmac('sha256', hashKey.value()).update(JSON.stringify(parts)).digest('hex');
}
