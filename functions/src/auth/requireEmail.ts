import { auth } from '../core/admin';
import { RefusalError } from '../core/RefusalError';

/** Refuses a deleted account, whose ID token stays valid for up to an hour. */
export async function requireEmail(userId: string): Promise<string> {
  const [authUser] = (await auth.getUsers([{ uid: userId }])).users;
  if (!authUser?.email) {
    throw new RefusalError('sign-in-required', 'the Auth user of the caller no longer exists');
  }
  return authUser.email;
}
