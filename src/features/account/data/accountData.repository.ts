import {
  deleteAccountContract,
  exportAccountDataContract,
  type DeletionOptions,
} from '@emmaus/contracts/account';
import type { Passkey } from '@emmaus/contracts/passkeys';
import { MINUTE_MS } from '@emmaus/contracts/time';

import { callFunction } from '@/core/data/request';
import { endSession } from '@/features/auth/data/auth.repository';
import type { Backend } from '@/services/backend';

/** Both functions visit every document of the member. */
const TIMEOUT_MS = MINUTE_MS;

export async function fetchAccountJson(backend: Backend): Promise<string> {
  const data = await callFunction(backend, exportAccountDataContract, null, TIMEOUT_MS);
  return JSON.stringify(data, null, 2);
}

/**
 * Resolves to the deleted passkeys. `AccountProvider` usually ends the session first, when the
 * status changes; the server then finishes on its own, and someone else can already be signed in.
 */
export async function deleteAccount(
  backend: Backend,
  options: DeletionOptions,
): Promise<Passkey[]> {
  const userId = backend.auth.currentUser?.uid;
  const isSameSession = () => backend.auth.currentUser?.uid === userId;
  try {
    const { deletedPasskeys } = await callFunction(
      backend,
      deleteAccountContract,
      options,
      TIMEOUT_MS,
    );
    if (isSameSession()) await endSession(backend);
    return deletedPasskeys;
  } catch (error) {
    if (isSameSession()) throw error;
    return [];
  }
}
