import { recordSuspendedEmail } from './suspendedEmails';
import { getSuspendedEmailRef } from '../auth/mailbox';
import { auth, firestore } from '../core/admin';
import { users } from '../core/profiles';
import { RefusalError } from '../core/RefusalError';

/** Keeps `suspendedEmails` consistent with the status. The caller must list `hashKey`. */
export async function setMemberStatus(
  userId: string,
  status: 'active' | 'suspended',
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(users.doc(userId));
    // Overwriting `deleted` would abandon an account deletion that is in progress.
    if (!profile.exists || profile.get('status') === 'deleted') {
      throw new RefusalError('member-unavailable', 'userId has no profile');
    }
    transaction.update(profile.ref, { status });
  });

  // A client can delete its Auth user, or give it someone else's address, which stays unverified.
  const [authUser] = (await auth.getUsers([{ uid: userId }])).users;
  if (!authUser?.email || !authUser.emailVerified) return;

  if (status === 'suspended') await recordSuspendedEmail(authUser.email);
  else await getSuspendedEmailRef(authUser.email).delete();
}
