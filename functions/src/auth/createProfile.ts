import { createProfileContract } from '@emmaus/contracts/profile';
import { FieldValue } from 'firebase-admin/firestore';

import { assertMailboxNotSuspended } from './mailbox';
import { requireEmail } from './requireEmail';
import { firestore } from '../core/admin';
import { requireSignIn } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { hashKey } from '../core/keyedHash';
import { privateProfiles, users } from '../core/profiles';

export const createProfile = defineCallable({
  contract: createProfileContract,
  authorize: requireSignIn,
  options: { secrets: [hashKey] },
  async handle({ displayName, bio, denomination, photoUrl, ageGroup }, caller) {
    await assertMailboxNotSuspended(await requireEmail(caller.id));

    await firestore.runTransaction(async (transaction) => {
      const isRetry = (await transaction.get(users.doc(caller.id))).exists;
      if (isRetry) return;

      transaction.create(users.doc(caller.id), {
        displayName,
        bio,
        denomination,
        photoUrl,
        role: 'member',
        status: 'active',
        createdAt: FieldValue.serverTimestamp(),
      });
      transaction.create(privateProfiles.doc(caller.id), {
        ageGroup,
        consentedAt: FieldValue.serverTimestamp(),
        hiddenUserIds: [],
        acceptsDirectChats: ageGroup === 'adult',
      });
    });
  },
});
