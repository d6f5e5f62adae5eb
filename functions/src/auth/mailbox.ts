import type { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../core/admin';
import { computeKeyedHash } from '../core/keyedHash';
import { RefusalError } from '../core/RefusalError';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Equal for addresses that reach one inbox: `+tag` suffixes, and dots in a Gmail address. */
export function computeMailboxHash(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const untaggedPart = localPart.replace(/\+.*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? computeKeyedHash('mailbox', untaggedPart.replaceAll('.', ''), 'gmail.com')
    : computeKeyedHash('mailbox', untaggedPart, domain);
}

/** The document holds only `expiresAt`. */
export function getSuspendedEmailRef(email: string) {
  return firestore.collection('suspendedEmails').doc(computeMailboxHash(email));
}

export async function assertMailboxNotSuspended(email: string): Promise<void> {
  const snapshot = await getSuspendedEmailRef(email).get();
  const expiresAt: Timestamp | undefined = snapshot.get('expiresAt');
  if (expiresAt && expiresAt.toMillis() > Date.now()) {
    throw new RefusalError('suspended', 'email belongs to a suspended member');
  }
}
