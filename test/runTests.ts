import { availableParallelism } from 'node:os';

import { startBackend } from '../dev/launcher/backend';
import { getPackageBinary, ROOT_DIRECTORY } from '../dev/launcher/paths';
import { runWithProcesses, startProcess, waitForExit } from '../dev/launcher/processes';
import type { Ports } from '../dev/ports';
import { CommandError } from '../scripts/runCommand';
import { fetchUsedIndexes, findMissingIndexes } from './support/indexUsage';
import { getWorkerPorts } from './support/ports';

const MAX_WORKER_COUNT = 3;

async function assertIndexesDeclared(workerPorts: Ports[], isFullRun: boolean): Promise<void> {
  const usedIndexes = (await Promise.all(workerPorts.map(fetchUsedIndexes))).flat();
  if (isFullRun && usedIndexes.length === 0) {
    throw new CommandError(
      'The Firestore emulator reported no index usage, so the indexes are unchecked.',
    );
  }
  const missingIndexes = findMissingIndexes(usedIndexes);
  if (missingIndexes.length > 0) {
    throw new CommandError(`firestore.indexes.json lacks:\n${missingIndexes.join('\n')}`);
  }
}

runWithProcesses(async () => {
  const jestArguments = process.argv.slice(2);
  const isFullRun = jestArguments.length === 0;
  const workerCount = isFullRun
    ? Math.max(1, Math.min(MAX_WORKER_COUNT, availableParallelism() - 1))
    : 1;
  const workerPorts = Array.from({ length: workerCount }, (_, index) => getWorkerPorts(index));

  console.log('Starting the Firebase emulators and the mail server…');
  await Promise.all(workerPorts.map((ports) => startBackend({ ports })));

  const jest = startProcess(
    getPackageBinary('jest'),
    [`--maxWorkers=${workerCount}`, ...jestArguments],
    {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
    },
  );
  const exitCode = await waitForExit(jest);
  await assertIndexesDeclared(workerPorts, isFullRun);
  return exitCode;
});
