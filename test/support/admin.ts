import { randomUUID } from 'node:crypto';

import { clearBackend } from './emulators';
import { testPorts } from './ports';
import { seedMember, type MemberSeed } from '../../dev/demo/seedMember';
import { getEmulatorEnvironment } from '../../dev/launcher/functionsEnvironment';
import { PROJECT_ID } from '../../dev/ports';

// The phone presets cannot load the Admin SDK, so there it is loaded outside Jest's module registry.
const requireInNode = globalThis.nodeHost?.require ?? require;
Object.assign(globalThis.nodeHost?.environment ?? {}, getEmulatorEnvironment(testPorts));

const appModule: typeof import('firebase-admin/app') = requireInNode('firebase-admin/app');
const authModule: typeof import('firebase-admin/auth') = requireInNode('firebase-admin/auth');
const firestoreModule: typeof import('firebase-admin/firestore') = requireInNode(
  'firebase-admin/firestore',
);

const APP_NAME = 'test-admin';
const app =
  appModule.getApps().find(({ name }) => name === APP_NAME) ??
  appModule.initializeApp({ projectId: PROJECT_ID }, APP_NAME);

/** Use `Timestamp` rather than `Date`, which the Admin SDK does not recognize under the phone presets. */
export const { FieldValue, Timestamp } = firestoreModule;

/** Bypasses the rules, to arrange and inspect data. */
export const admin = {
  auth: authModule.getAuth(app),
  firestore: firestoreModule.getFirestore(app),
  Timestamp,
};

/** An adult member with a 30-day-old account, unless `overrides` says otherwise. */
export async function createMember(overrides: Partial<MemberSeed> = {}): Promise<MemberSeed> {
  const id = overrides.id ?? randomUUID();
  const seed = { id, email: `${id}@example.org`, displayName: 'Ana', ...overrides };
  await seedMember(admin, seed);
  return seed;
}

export async function readDocument(documentPath: string) {
  return (await admin.firestore.doc(documentPath).get()).data();
}

export async function listDocuments(collectionPath: string) {
  const { docs } = await admin.firestore.collection(collectionPath).get();
  return docs.map((document): FirebaseFirestore.DocumentData => ({
    id: document.id,
    ...document.data(),
  }));
}

// Every test of a file that imports this module starts with an empty backend.
beforeEach(() => clearBackend());
