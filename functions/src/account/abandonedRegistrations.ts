import { DAY_MS } from '@emmaus/contracts/time';
import type { UserRecord } from 'firebase-admin/auth';

import { auth } from '../core/admin';
import { users } from '../core/profiles';

const MIN_SIGN_IN_AGE_MS = DAY_MS;
/** Earlier runs have checked older sign-ins, so that a run need not read every member's profile. */
const MAX_SIGN_IN_AGE_MS = 14 * DAY_MS;

function isDueForCheck({ metadata }: UserRecord, now: number): boolean {
  const signInAgeMs = now - Date.parse(metadata.lastSignInTime ?? metadata.creationTime);
  return signInAgeMs >= MIN_SIGN_IN_AGE_MS && signInAgeMs <= MAX_SIGN_IN_AGE_MS;
}

/** A person who closes the app during profile setup has not consented to a stored address. */
export async function deleteAbandonedRegistrations(now: number): Promise<void> {
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(undefined, pageToken);
    for (const { uid } of page.users.filter((authUser) => isDueForCheck(authUser, now))) {
      if (!(await users.doc(uid).get()).exists) await auth.deleteUser(uid);
    }
    pageToken = page.pageToken;
  } while (pageToken);
}
