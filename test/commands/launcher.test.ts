import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { findMissingIndexes } from '../support/indexUsage';
import { testPorts } from '../support/ports';

function startDev(environment: Record<string, string>) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/launcher/startDev.ts'], {
    env: { ...process.env, EMMAUS_BASE_PORT: `${testPorts.app}`, ...environment },
  });
}

describe('npm run dev', () => {
  it('names a busy port in one line', async () => {
    await expect(startDev({})).rejects.toMatchObject({
      stderr: `Port ${testPorts.inbox} (inbox) is in use. Stop the program that holds it, or set EMMAUS_BASE_PORT.\n`,
    });
  });

  it('names a missing Java in one line', async () => {
    await expect(startDev({ PATH: '/nonexistent' })).rejects.toMatchObject({
      stderr: 'Java was not found. The Firestore emulator needs Java 17 or later.\n',
    });
  });
});

describe('the index check', () => {
  const fields = [
    { fieldPath: 'state', order: 'ASCENDING' },
    { fieldPath: 'createdAt', order: 'DESCENDING' },
  ];
  const declaredIndex = { collectionGroup: 'posts', queryScope: 'COLLECTION', fields };
  const usedIndex = {
    ...declaredIndex,
    fields: [...fields, { fieldPath: '__name__', order: 'DESCENDING' }],
  };

  it('reports an index that is used but not declared', () => {
    expect(findMissingIndexes([usedIndex], { indexes: [], fieldOverrides: [] })).toEqual([
      'posts (COLLECTION): state ASCENDING, createdAt DESCENDING',
    ]);
  });

  it('accepts a declared index', () => {
    expect(
      findMissingIndexes([usedIndex], { indexes: [declaredIndex], fieldOverrides: [] }),
    ).toEqual([]);
  });
});
