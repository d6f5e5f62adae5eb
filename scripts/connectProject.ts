import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { CommandError } from './runCommand';

/** Uses Application Default Credentials, or the emulators named by the SDK's `*_EMULATOR_HOST` variables. */
export function connectProject() {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new CommandError('Set GCLOUD_PROJECT to the id of the Firebase project.');
  const app = initializeApp({ projectId });
  return { projectId, auth: getAuth(app), firestore: getFirestore(app) };
}
