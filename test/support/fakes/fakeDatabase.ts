import { readFileSync } from 'node:fs';

import { createDatabaseService } from '@/services/database/createDatabaseService';
import type { DatabaseService } from '@/services/database/database.types';

import { openSqlJsDatabase } from '../../../dev/standIns/sqlJsDatabase';

// The databases are read-only, so the tests of one file share their connections.
const sqlJsService = createDatabaseService(async (filePath) => {
  const initSqlJs: typeof import('sql.js') = (globalThis.nodeHost?.require ?? require)('sql.js');
  return openSqlJsDatabase(await initSqlJs(), readFileSync(filePath));
});

export function createFakeDatabase() {
  let isAvailable = true;

  const service: DatabaseService = {
    async openAsset(asset) {
      if (!isAvailable) throw new Error(`Cannot open database ${asset}: simulated failure`);
      return sqlJsService.openAsset(asset);
    },
  };

  return {
    ...service,
    /** While false, `openAsset` rejects, as it does on a phone whose storage is full. */
    setAvailable(nextIsAvailable: boolean) {
      isAvailable = nextIsAvailable;
    },
  };
}
