import {
  deletePasskeyContract,
  finishPasskeyRegistrationContract,
  finishPasskeySignInContract,
  listPasskeysContract,
  startPasskeyRegistrationContract,
  startPasskeySignInContract,
  type Passkey,
} from '@emmaus/contracts/passkeys';

import { callFunction } from '@/core/data/request';
import { startSession } from '@/features/auth/data/auth.repository';
import type { Backend } from '@/services/backend';
import type { Services } from '@/services/services.types';

type PasskeyServices = Pick<Services, 'backend' | 'passkeys'>;

export const passkeyKeys = {
  support: ['device', 'passkeySupport'],
  list: ['passkeys'],
};

export function fetchPasskeys(backend: Backend): Promise<Passkey[]> {
  return callFunction(backend, listPasskeysContract, null);
}

/** Resolves to false when the person cancels. */
export async function registerPasskey({ backend, passkeys }: PasskeyServices): Promise<boolean> {
  const options = await callFunction(backend, startPasskeyRegistrationContract, null);
  const registration = await passkeys.createCredential(options);
  if (!registration) return false;

  await callFunction(backend, finishPasskeyRegistrationContract, registration);
  return true;
}

/** Resolves to false when the person cancels. */
export async function signInWithPasskey({ backend, passkeys }: PasskeyServices): Promise<boolean> {
  const options = await callFunction(backend, startPasskeySignInContract, null);
  const assertion = await passkeys.getAssertion(options);
  if (!assertion) return false;

  const { customToken } = await callFunction(backend, finishPasskeySignInContract, assertion);
  await startSession(backend, customToken);
  return true;
}

export async function deletePasskey(
  { backend, passkeys }: PasskeyServices,
  passkey: Passkey,
): Promise<void> {
  await callFunction(backend, deletePasskeyContract, { credentialId: passkey.credentialId });
  await passkeys.removeCredential(passkey);
}
