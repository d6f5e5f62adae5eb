import { DAY_MS } from '@emmaus/contracts/time';
import { Timestamp } from 'firebase-admin/firestore';

import { getSuspendedEmailRef } from '../auth/mailbox';

const RETENTION_MS = 365 * DAY_MS;

/** Bars the mailbox of `email` from registering for a year. The caller must list `hashKey`. */
export async function recordSuspendedEmail(email: string): Promise<void> {
  await getSuspendedEmailRef(email).set({
    expiresAt: Timestamp.fromMillis(Date.now() + RETENTION_MS),
  });
}
