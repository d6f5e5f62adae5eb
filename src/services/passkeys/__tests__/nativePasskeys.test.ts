import { NativeModules } from 'react-native';

import { nativePasskeys } from '../nativePasskeys';

// The library's JavaScript runs; only its native module is replaced.
jest.mock('react-native', () => ({
  NativeModules: { Passkey: { get: jest.fn() } },
  Platform: { OS: 'ios', Version: '18.0', select: () => '' },
}));

const OPTIONS = {
  challenge: 'AAAA',
  rpId: 'example.org',
  userVerification: 'required',
  timeout: 1000,
} as const;

const nativeModule = NativeModules.Passkey;

afterEach(() => {
  NativeModules.Passkey = nativeModule;
});

it('is supported where the native module exists', async () => {
  expect(await nativePasskeys.isSupported()).toBe(true);
});

it('is unsupported without the native module, as in Expo Go', async () => {
  NativeModules.Passkey = undefined;

  expect(await nativePasskeys.isSupported()).toBe(false);
});

it('resolves to null after a cancellation', async () => {
  nativeModule.get.mockRejectedValue({ code: 'UserCancelled' });

  expect(await nativePasskeys.getAssertion(OPTIONS)).toBeNull();
});

it.each([
  ['NoCredentials', 'passkey-missing'],
  ['CredentialAlreadyExists', 'passkey-exists'],
  ['BadConfiguration', 'passkey-unavailable'],
])('maps the native error %s to %s', async (nativeCode, expectedCode) => {
  nativeModule.get.mockRejectedValue({ code: nativeCode });

  await expect(nativePasskeys.getAssertion(OPTIONS)).rejects.toMatchObject({ code: expectedCode });
});
