import type { PasskeysService } from '@/services/passkeys/passkeys.types';

import { createSoftwareAuthenticator } from '../softwareAuthenticator';

/** Unsupported until a test calls `isSupported.mockResolvedValue(true)`. */
export function createFakePasskeys(): jest.Mocked<PasskeysService> {
  const authenticator = createSoftwareAuthenticator();
  return {
    isSupported: jest.fn().mockResolvedValue(false),
    createCredential: jest.fn(async (options) => authenticator.createCredential(options)),
    getAssertion: jest.fn(async (options) => authenticator.getAssertion(options)),
    removeCredential: jest.fn().mockResolvedValue(undefined),
  };
}
