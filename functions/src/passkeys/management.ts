import { deletePasskeyContract, listPasskeysContract } from '@emmaus/contracts/passkeys';

import { getPasskeyRef, getPasskeys } from './passkeyStore';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';

export const listPasskeys = defineCallable({
  contract: listPasskeysContract,
  authorize: requireMember,
  handle: (_input, caller) => getPasskeys(caller.id),
});

/** A missing passkey and another member's get the same answer as a deleted one. */
export const deletePasskey = defineCallable({
  contract: deletePasskeyContract,
  authorize: requireMember,
  async handle({ credentialId }, caller) {
    const snapshot = await getPasskeyRef(credentialId).get();
    if (snapshot.get('userId') === caller.id) await snapshot.ref.delete();
  },
});
