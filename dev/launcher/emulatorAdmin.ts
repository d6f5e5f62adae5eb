import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, Timestamp, type Firestore } from 'firebase-admin/firestore';

import { PROJECT_ID, type Ports } from '../ports';
import { getEmulatorEnvironment } from './functionsEnvironment';

export interface Admin {
  auth: Auth;
  firestore: Firestore;
  /** `firestore` accepts only the class from its own copy of the SDK, and tests load a second copy. */
  Timestamp: typeof Timestamp;
}

/** Sets this process's environment too, because the Admin SDK reads emulator addresses from it. */
export function connectAdmin(ports: Ports): Admin {
  Object.assign(process.env, getEmulatorEnvironment(ports));
  const app = initializeApp({ projectId: PROJECT_ID }, 'emulator-admin');
  return { auth: getAuth(app), firestore: getFirestore(app), Timestamp };
}
