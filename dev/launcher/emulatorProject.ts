import { copyFileSync, mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import firebaseConfig from '../../firebase.json';
import type { Ports } from '../ports';
import { getFunctionParameters, getFunctionSecrets } from './functionsEnvironment';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';

function writeDotenv(filePath: string, values: Record<string, string>): void {
  const lines = Object.entries(values).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(filePath, lines.join(''));
}

/**
 * Writes a Firebase project directory for one set of ports, which keeps emulator settings and
 * secrets out of the deployable `firebase.json` and `functions/`.
 */
export function writeEmulatorProject(ports: Ports, host: string) {
  const projectDirectory = path.join(OUTPUT_DIRECTORY, `backend-${ports.app}`);
  const functionsDirectory = path.join(projectDirectory, 'functions');
  rmSync(projectDirectory, { recursive: true, force: true });
  mkdirSync(functionsDirectory, { recursive: true });

  symlinkSync(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(projectDirectory, 'firestore.rules'),
  );
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(functionsDirectory, 'node_modules'),
  );
  copyFileSync(
    path.join(ROOT_DIRECTORY, 'functions/package.json'),
    path.join(functionsDirectory, 'package.json'),
  );
  writeDotenv(path.join(functionsDirectory, '.env.local'), getFunctionParameters(ports));
  writeDotenv(path.join(functionsDirectory, '.secret.local'), getFunctionSecrets(ports));

  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: firebaseConfig.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: '127.0.0.1', port: ports.hub },
      logging: { host: '127.0.0.1', port: ports.logging },
      eventarc: { host: '127.0.0.1', port: ports.eventarc },
      tasks: { host: '127.0.0.1', port: ports.tasks },
      ui: { enabled: false },
    },
  };
  writeFileSync(path.join(projectDirectory, 'firebase.json'), JSON.stringify(config, null, 2));
  return { projectDirectory, functionsDirectory };
}
