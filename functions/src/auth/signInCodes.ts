import { timestampSchema } from '@emmaus/contracts/document';
import { z } from 'zod';

import { firestore } from '../core/admin';
import { computeKeyedHash } from '../core/keyedHash';

export const storedCodeSchema = z.object({
  codeHash: z.string(),
  wrongAttemptCount: z.number(),
  expiresAt: timestampSchema,
});

/** An address has one code at a time, so a new code replaces the previous one. */
export function getSignInCodeRef(email: string) {
  return firestore.collection('signInCodes').doc(computeKeyedHash('email', email));
}

export function computeCodeHash(email: string, code: string): string {
  return computeKeyedHash('code', email, code);
}
