import { parseArgs } from 'node:util';

import { DEMO_MEMBERS } from '../demo/members';
import { seedDemoData } from '../demo/seedDemoData';
import { startNewsFeedServer } from '../newsFeed/newsFeedServer';
import { getPorts, type Ports } from '../ports';
import { startBackend } from './backend';
import { connectAdmin } from './emulatorAdmin';
import { getPackageBinary, ROOT_DIRECTORY } from './paths';
import { runWithProcesses, startProcess, waitForExit } from './processes';
import { startScheduler } from './scheduler';

const DEFAULT_BASE_PORT = 8081;

function printSummary(ports: Ports, logPath: string): void {
  const logins = Object.values(DEMO_MEMBERS).map(
    ({ email, displayName, description }) =>
      `    ${email.padEnd(22)}${displayName}: ${description}`,
  );
  console.log(`
  Browser preview   http://localhost:${ports.app}
  Mail inbox        http://localhost:${ports.inbox}
  Emulators         Auth :${ports.auth}, Firestore :${ports.firestore}, Functions :${ports.functions}
  Emulator log      ${logPath}

  Test logins (the code arrives in the inbox; any other address registers a new member):
${logins.join('\n')}

  Ctrl-C stops everything.
`);
}

runWithProcesses(async () => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const ports = getPorts(Number(process.env.EMMAUS_BASE_PORT ?? DEFAULT_BASE_PORT));

  console.log('Starting the Firebase emulators and the mail server…');
  const { emulators, logPath } = await startBackend({
    ports,
    host: isLan ? '0.0.0.0' : '127.0.0.1',
  });
  await seedDemoData(connectAdmin(ports));
  await startNewsFeedServer(ports.newsFeed);
  await startScheduler();
  printSummary(ports, logPath);

  const expo = startProcess(
    getPackageBinary('expo'),
    ['start', 'dev', '--port', `${ports.app}`, isLan ? '--lan' : '--localhost'],
    { cwd: ROOT_DIRECTORY, stdio: 'inherit' },
  );
  return Promise.race([waitForExit(expo), waitForExit(emulators)]);
});
