import { MINUTE_MS } from '@emmaus/contracts/time';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { computeDocumentId } from './passkeyStore';
import { getExpectedOrigins, passkeyDomain } from './relyingParty';
import { firestore } from '../core/admin';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** A challenge's `userId` is the member who is adding a passkey, or `null` for a sign-in. */
export const challenges = firestore.collection('passkeyChallenges');

export function storeChallenge(
  transaction: Transaction,
  challenge: string,
  userId: string | null,
): void {
  transaction.create(challenges.doc(computeDocumentId(challenge)), {
    userId,
    expiresAt: Timestamp.fromMillis(Date.now() + CHALLENGE_LIFETIME_MS),
  });
}

/** Deletes `challenge`, and returns whether it was current and issued for `userId`. */
function consumeChallenge(challenge: string, userId: string | null): Promise<boolean> {
  const challengeRef = challenges.doc(computeDocumentId(challenge));
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(challengeRef);
    if (!snapshot.exists) return false;

    transaction.delete(challengeRef);
    const expiresAt: Timestamp = snapshot.get('expiresAt');
    return snapshot.get('userId') === userId && expiresAt.toMillis() > Date.now();
  });
}

/** The options that verifying a registration and verifying an assertion have in common. */
export function buildVerificationOptions<Response>(
  { id, response }: { id: string; response: Response },
  userId: string | null,
) {
  return {
    response: { id, rawId: id, type: 'public-key' as const, response, clientExtensionResults: {} },
    expectedChallenge: (challenge: string) => consumeChallenge(challenge, userId),
    expectedOrigin: getExpectedOrigins(),
    expectedRPID: passkeyDomain.value(),
  };
}
