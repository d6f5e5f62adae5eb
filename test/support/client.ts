import { randomUUID } from 'node:crypto';

import type { CallableContract } from '@emmaus/contracts/callable';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken, type Persistence } from 'firebase/auth';
import { setLogLevel, type FirestoreSettings } from 'firebase/firestore';
import type { z } from 'zod';

import { callFunction } from '@/core/data/request';
import type { Backend } from '@/services/backend';

import { admin, createMember } from './admin';
import { testPorts } from './ports';
import type { MemberSeed } from '../../dev/demo/seedMember';
import { createEmulatorBackend } from '../../dev/emulatorBackend';

const CALL_TIMEOUT_MS = 60_000;

// Tests cut the connection on purpose, and the SDK logs each failed attempt.
setLogLevel('silent');

export function createTestBackend(appName: string, persistence: Persistence): Backend {
  return createEmulatorBackend({
    host: '127.0.0.1',
    ports: testPorts,
    persistence,
    appName,
    // Jest has no XMLHttpRequest, which the SDK uses on a phone.
    firestoreSettings: { useFetchStreams: true } as FirestoreSettings,
  });
}

/** A client SDK with no screens. `call` goes through the Functions emulator and throws `AppError`. */
export function createVisitorClient() {
  const backend = createTestBackend(randomUUID(), inMemoryPersistence);
  return {
    ...backend,
    call: <Request extends z.ZodType, Response extends z.ZodType>(
      contract: CallableContract<Request, Response>,
      input: z.input<Request>,
    ) => callFunction(backend, contract, input, CALL_TIMEOUT_MS),
  };
}

export async function signInAs({ auth }: Backend, userId: string): Promise<void> {
  await signInWithCustomToken(auth, await admin.auth.createCustomToken(userId));
}

/** Creates a member and a client that is signed in as that member. */
export async function createMemberClient(overrides: Partial<MemberSeed> = {}) {
  const member = await createMember(overrides);
  const client = createVisitorClient();
  await signInAs(client, member.id);
  return { ...member, ...client };
}

export type MemberClient = Awaited<ReturnType<typeof createMemberClient>>;

// Before a test rather than after it, so that the previous test's screens are already unmounted.
beforeEach(() => Promise.all(getApps().map(deleteApp)));
afterAll(() => Promise.all(getApps().map(deleteApp)));
