import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel, type Firestore } from 'firebase/firestore';

import { PROJECT_ID } from '../../dev/ports';
import { admin, createMember } from '../support/admin';

const CALLERS = ['visitor', 'owner', 'other', 'suspended', 'editor'];

/** Every caller but the visitor and the suspended member. */
export const ACTIVE_MEMBERS = ['owner', 'other', 'editor'];
export const EVERYONE = CALLERS;

type Operation = (firestore: Firestore, userId: string) => Promise<unknown>;

let environment: RulesTestEnvironment;
const firestoresByCaller = new Map<string, Firestore>();

setLogLevel('silent');

beforeAll(async () => {
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
});
afterAll(() => environment.cleanup());

beforeEach(() =>
  Promise.all([
    createMember({ id: 'owner' }),
    createMember({ id: 'other' }),
    createMember({ id: 'suspended', status: 'suspended' }),
    createMember({ id: 'editor', role: 'editor' }),
  ]),
);

function getFirestore(userId: string, provider: 'custom' | 'password'): Firestore {
  const key = `${userId}/${provider}`;
  if (!firestoresByCaller.has(key)) {
    const context =
      userId === 'visitor'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId, { firebase: { sign_in_provider: provider } });
    firestoresByCaller.set(key, context.firestore() as unknown as Firestore);
  }
  return firestoresByCaller.get(key)!;
}

export async function isAllowed(
  userId: string,
  operation: Operation,
  provider: 'custom' | 'password' = 'custom',
) {
  try {
    await operation(getFirestore(userId, provider), userId);
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

/** Tries `operation` as visitor, owner, other member, suspended member and editor. */
export async function listAllowedCallers(operation: Operation): Promise<string[]> {
  const allowedCallers = [];
  for (const caller of CALLERS) {
    if (await isAllowed(caller, operation)) allowedCallers.push(caller);
  }
  return allowedCallers;
}

export function storeDocument(documentPath: string, data: object) {
  return admin.firestore.doc(documentPath).set(data, { merge: true });
}
