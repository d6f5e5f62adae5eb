import type { DatabaseAsset, DatabaseService, ReadOnlyDatabase } from './database.types';

/** Holding the read lock saves the file system calls that would precede every query. */
export const READ_ONLY_PRAGMAS = 'PRAGMA query_only = ON; PRAGMA locking_mode = EXCLUSIVE';

/** Caches one connection per asset for the life of the process. */
export function createDatabaseService(
  openConnection: DatabaseService['openAsset'],
): DatabaseService {
  const connections = new Map<DatabaseAsset, Promise<ReadOnlyDatabase>>();

  return {
    openAsset(asset) {
      const cachedConnection = connections.get(asset);
      if (cachedConnection) return cachedConnection;

      const connection = openConnection(asset);
      connections.set(asset, connection);
      connection.catch(() => connections.delete(asset));
      return connection;
    },
  };
}
