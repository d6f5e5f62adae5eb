import type { DatabaseService } from '../database.types';

const mockFilePaths = new Set<string>();
const mockFinishCopy = jest.fn();
const mockOpenDatabase = jest.fn(async () => ({ execAsync: jest.fn() }));

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: mockOpenDatabase }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (hash: string) => ({
      name: 'asv',
      hash,
      downloadAsync: async () => ({ localUri: 'bundle/asv.db' }),
    }),
  },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: (string | Entry)[]) {
      this.uri = segments
        .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
        .join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get parentDirectory() {
      return new Entry(...this.uri.split('/').slice(0, -1));
    }
    get exists() {
      return [...mockFilePaths].some((filePath) => filePath.startsWith(this.uri));
    }
    create() {}
    delete() {
      for (const filePath of mockFilePaths) {
        if (filePath.startsWith(this.uri)) mockFilePaths.delete(filePath);
      }
    }
    async copy(destination: Entry) {
      mockFilePaths.add(destination.uri);
      await mockFinishCopy();
    }
    async move(destination: Entry) {
      this.delete();
      mockFilePaths.add(destination.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

/** Returns the adapter of a new process, with no open connection. */
function startProcess(): DatabaseService {
  jest.resetModules();
  return require('../nativeDatabase').nativeDatabase;
}

beforeEach(() => {
  mockFilePaths.clear();
  jest.clearAllMocks();
});

it('opens one connection for concurrent calls', async () => {
  const database = startProcess();

  await Promise.all([database.openAsset('hash1'), database.openAsset('hash1')]);

  expect(mockOpenDatabase.mock.calls).toEqual([
    ['hash1.db', expect.anything(), 'cache/databases/asv'],
  ]);
});

it('copies the asset on the first launch only', async () => {
  await startProcess().openAsset('hash1');
  await startProcess().openAsset('hash1');

  expect(mockFinishCopy).toHaveBeenCalledTimes(1);
});

it('replaces the copy when the content hash changes', async () => {
  await startProcess().openAsset('hash1');
  await startProcess().openAsset('hash2');

  expect([...mockFilePaths]).toEqual(['cache/databases/asv/hash2.db']);
});

it('copies again after an interrupted copy', async () => {
  const database = startProcess();
  mockFinishCopy.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(database.openAsset('hash1')).rejects.toThrow('ENOSPC');

  await database.openAsset('hash1');

  expect(mockFinishCopy).toHaveBeenCalledTimes(2);
});
