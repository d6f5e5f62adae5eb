import { Asset } from 'expo-asset';
// For a phone, `sql.js` resolves to its Node build, which breaks the dev bundle.
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import { createDatabaseService } from '@/services/database/createDatabaseService';

import { openSqlJsDatabase } from './sqlJsDatabase';

export const browserDatabase = createDatabaseService(async (asset) => {
  const [sqlJs, response] = await Promise.all([
    initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri }),
    fetch(Asset.fromModule(asset).uri),
  ]);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return openSqlJsDatabase(sqlJs, new Uint8Array(await response.arrayBuffer()));
});
