import type { DatabaseAsset, DatabaseService, ReadOnlyDatabase } from './database.types';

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
