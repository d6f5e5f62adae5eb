import { NativeModules } from 'react-native';
import { Passkey, type PasskeyError } from 'react-native-passkey';

import { AppError, type AppErrorCode } from '@/core/domain/AppError';

import type { PasskeysService } from './passkeys.types';

const ERROR_CODES: Record<string, AppErrorCode> = {
  NoCredentials: 'passkey-missing',
  CredentialAlreadyExists: 'passkey-exists',
};

function handleRejection(cause: PasskeyError): null {
  if (cause.error === 'UserCancelled') return null;
  throw new AppError(ERROR_CODES[cause.error] ?? 'passkey-unavailable', { cause });
}

export const nativePasskeys: PasskeysService = {
  // The library checks only the system version, so it reports support in Expo Go too.
  isSupported: async () => Boolean(NativeModules.Passkey) && Passkey.isSupported(),
  createCredential: (options) => Passkey.createPlatformKey(options).catch(handleRejection),
  getAssertion: (options) => Passkey.getPlatformKey(options).catch(handleRejection),
  removeCredential: (passkey) => Passkey.signalUnknownCredential(passkey).catch(() => undefined),
};
