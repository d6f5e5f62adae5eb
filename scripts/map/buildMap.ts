import { writeFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs, { type Database } from 'sql.js';

import { writeCountryTables } from './countryTables';
import { buildRegionNames } from './regionNames';
import { writeRegionTable } from './regionTable';
import { readSourceTowns } from './sources';
import { writeTileTables } from './tileTables';
import { writeTownTable } from './townTable';
import { CommandError, runCommand } from '../runCommand';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/map');

async function buildDatabase(writeTables: (database: Database) => void | Promise<void>) {
  const database = new (await initSqlJs()).Database();
  // With the default of 4 KB, rows of 1 to 3 KB would leave a quarter of each page empty.
  database.run('PRAGMA page_size = 32768; BEGIN');
  await writeTables(database);
  database.run('COMMIT; VACUUM');
  return database.export();
}

const ASSET_BUILDERS: Record<string, () => Promise<Uint8Array | string>> = {
  'region-names.json': async () => `${JSON.stringify(buildRegionNames(), null, 2)}\n`,
  'places.db': () =>
    buildDatabase((database) => {
      const towns = readSourceTowns();
      writeTownTable(database, towns);
      writeRegionTable(database);
      writeCountryTables(database, towns);
    }),
  'tiles.db': () => buildDatabase((database) => writeTileTables(database, readSourceTowns())),
};

runCommand(async () => {
  const allFileNames = Object.keys(ASSET_BUILDERS);
  const requestedFileNames = process.argv.slice(2);
  for (const fileName of requestedFileNames.length > 0 ? requestedFileNames : allFileNames) {
    const buildAsset = ASSET_BUILDERS[fileName];
    if (!buildAsset) {
      throw new CommandError(
        `fileName must be one of ${allFileNames.join(', ')}; received ${fileName}`,
      );
    }
    const content = await buildAsset();
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
    console.log(`Wrote ${fileName}: ${Buffer.byteLength(content)} bytes`);
  }
});
