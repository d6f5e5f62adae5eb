import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore, type FirestoreSettings } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

interface BackendOptions {
  firebaseOptions: FirebaseOptions;
  persistence: Persistence;
  appName?: string;
  firestoreSettings?: FirestoreSettings;
}

export function createBackend({
  firebaseOptions,
  persistence,
  appName,
  firestoreSettings = {},
}: BackendOptions): Backend {
  const app = initializeApp(firebaseOptions, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app),
  };
}
