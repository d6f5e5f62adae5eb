import { createHash } from 'node:crypto';

import { parseDocument, timestampSchema } from '@emmaus/contracts/document';
import { MAX_PASSKEY_COUNT, passkeySchema, type Passkey } from '@emmaus/contracts/passkeys';
import { z } from 'zod';

import { firestore } from '../core/admin';

const listedPasskeySchema = passkeySchema.extend({
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});

export const storedPasskeySchema = listedPasskeySchema.extend({
  userId: z.string(),
  /** A COSE key in base64url. */
  publicKey: z.string(),
  counter: z.number(),
});

const passkeys = firestore.collection('passkeys');

/** A value from a client can be too long for a document id, or have the reserved form `__x__`. */
export function computeDocumentId(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

export function getPasskeyRef(credentialId: string) {
  return passkeys.doc(computeDocumentId(credentialId));
}

export function queryPasskeys(userId: string) {
  return passkeys.where('userId', '==', userId).limit(MAX_PASSKEY_COUNT);
}

/** Oldest first. */
export async function getPasskeys(userId: string): Promise<Passkey[]> {
  const { docs } = await queryPasskeys(userId).get();
  return docs
    .map((document) => parseDocument(listedPasskeySchema, document))
    .sort((first, second) => first.createdAt - second.createdAt);
}
