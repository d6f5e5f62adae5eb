import { configure } from '@testing-library/react-native';

import { fetchLoopback } from '../connection';
import { FetchXmlHttpRequest } from '../FetchXmlHttpRequest';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    getRandomBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
  };
});

Object.assign(globalThis, { fetch: fetchLoopback, XMLHttpRequest: FetchXmlHttpRequest });
configure({ asyncUtilTimeout: 20_000 });
