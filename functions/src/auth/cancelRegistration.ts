import { cancelRegistrationContract } from '@emmaus/contracts/profile';

import { auth } from '../core/admin';
import { requireSignIn } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { getProfile } from '../core/profiles';
import { RefusalError } from '../core/RefusalError';

export const cancelRegistration = defineCallable({
  contract: cancelRegistrationContract,
  authorize: requireSignIn,
  async handle(_input, caller) {
    if (await getProfile(caller.id)) {
      throw new RefusalError('profile-exists', 'caller has a profile; call deleteAccount instead');
    }
    const [authUser] = (await auth.getUsers([{ uid: caller.id }])).users;
    if (authUser) await auth.deleteUser(authUser.uid);
  },
});
