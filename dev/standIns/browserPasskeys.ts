import {
  platformAuthenticatorIsAvailable,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';

import { AppError } from '@/core/domain/AppError';
import type { PasskeysService } from '@/services/passkeys/passkeys.types';

function handleRejection(cause: Error): null {
  // A browser reports a cancellation and a missing passkey alike.
  if (cause.name === 'NotAllowedError') return null;
  const code = cause.name === 'InvalidStateError' ? 'passkey-exists' : 'passkey-unavailable';
  throw new AppError(code, { cause });
}

export const browserPasskeys: PasskeysService = {
  isSupported: platformAuthenticatorIsAvailable,
  createCredential: (optionsJSON) => startRegistration({ optionsJSON }).catch(handleRejection),
  getAssertion: (optionsJSON) => startAuthentication({ optionsJSON }).catch(handleRejection),
  // Like a password manager that keeps a removed passkey.
  async removeCredential() {},
};
