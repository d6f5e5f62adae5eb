import { deleteAccountContract } from '@emmaus/contracts/account';
import * as logger from 'firebase-functions/logger';

import { beginDeletion, DELETION_TIMEOUT_SECONDS } from './deletionRequests';
import { eraseAccount } from './eraseAccount';
import { requireSignIn } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { hashKey } from '../core/keyedHash';
import { getPasskeys } from '../passkeys/passkeyStore';

export const deleteAccount = defineCallable({
  contract: deleteAccountContract,
  authorize: requireSignIn,
  options: { secrets: [hashKey], timeoutSeconds: DELETION_TIMEOUT_SECONDS },
  async handle(options, caller) {
    const deletedPasskeys = await getPasskeys(caller.id);
    const request = await beginDeletion(caller.id, options);
    try {
      await eraseAccount(request);
    } catch (error) {
      logger.error('eraseAccount failed; finishAccountDeletions will resume it', error);
    }
    return { deletedPasskeys };
  },
});
