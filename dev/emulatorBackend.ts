import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, type FirestoreSettings } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createBackend, type Backend } from '@/services/backend';

import { PROJECT_ID, type Ports } from './ports';

interface EmulatorBackendOptions {
  host: string;
  ports: Ports;
  persistence: Persistence;
  appName?: string;
  firestoreSettings?: FirestoreSettings;
}

export function createEmulatorBackend({
  host,
  ports,
  ...options
}: EmulatorBackendOptions): Backend {
  const backend = createBackend({
    firebaseOptions: { projectId: PROJECT_ID, apiKey: 'emulator' },
    ...options,
  });
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}
