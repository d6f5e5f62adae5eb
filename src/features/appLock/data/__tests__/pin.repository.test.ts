import { createFakeSecureStorage } from '../../../../../test/support/fakes/fakeSecureStorage';
import { readPinFailures, savePin, verifyPin } from '../pin.repository';

jest.mock('expo-crypto', () => ({
  getRandomBytes: (byteCount: number) =>
    new Uint8Array(require('node:crypto').randomBytes(byteCount)),
}));

const PIN = '042917';
const NOW = Date.UTC(2027, 0, 8);

async function createStorage(failureCount = 0) {
  const storage = createFakeSecureStorage();
  await savePin(storage, PIN);
  for (let index = 0; index < failureCount; index++) await verifyPin(storage, '000000', NOW);
  return storage;
}

it('stores a different hash each time that one PIN is saved', async () => {
  const storages = [await createStorage(), await createStorage()];

  const hashes = storages.map(({ items }) => JSON.parse(items.get('pin')!).hash);

  expect(new Set(hashes).size).toBe(2);
});

it('refuses the correct PIN during a retry delay', async () => {
  expect(await verifyPin(await createStorage(5), PIN, NOW)).toBe(false);
});

it('resets the failure count after the correct PIN', async () => {
  const storage = await createStorage(4);

  await verifyPin(storage, PIN, NOW);

  expect((await readPinFailures(storage)).failureCount).toBe(0);
});
