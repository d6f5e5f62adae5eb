import { testPorts } from './support/ports';
import { startBackend } from '../dev/launcher/backend';
import { runWithProcesses, waitForExit } from '../dev/launcher/processes';

runWithProcesses(async () => {
  const { emulators, logPath } = await startBackend({ ports: testPorts });
  console.log(`The test backend is ready for \`npx jest <path>\`. Its log is ${logPath}`);
  return waitForExit(emulators);
});
