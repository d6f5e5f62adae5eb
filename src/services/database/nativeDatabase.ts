import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseService, READ_ONLY_PRAGMAS } from './createDatabaseService';

// FTS finalizes its own statements on close; finalizing them beforehand frees them twice.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

/**
 * The copy is named by the asset's content hash and gets that name only once it is complete, so
 * neither an outdated nor a partial copy is ever opened.
 */
async function installAsset(asset: Asset): Promise<File> {
  const directory = new Directory(Paths.cache, 'databases', asset.name);
  const databaseFile = new File(directory, `${asset.hash ?? asset.name}.db`);
  if (databaseFile.exists) return databaseFile;

  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset ${asset.name} has no localUri after downloadAsync`);

  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  const temporaryFile = new File(directory, 'copy.tmp');
  await new File(localUri).copy(temporaryFile);
  await temporaryFile.move(databaseFile);
  return databaseFile;
}

export const nativeDatabase = createDatabaseService(async (asset) => {
  const file = await installAsset(Asset.fromModule(asset));
  const database = await openDatabaseAsync(file.name, OPEN_OPTIONS, file.parentDirectory.uri);
  await database.execAsync(READ_ONLY_PRAGMAS);
  return { selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters) };
});
