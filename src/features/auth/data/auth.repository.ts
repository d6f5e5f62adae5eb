import { requestSignInCodeContract, verifySignInCodeContract } from '@emmaus/contracts/signIn';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { z } from 'zod';

import { callFunction, runRequest } from '@/core/data/request';
import { defineStoredValue } from '@/core/data/storage';
import type { Backend } from '@/services/backend';

/** Whose data the `personal` storage scope holds. `null` is a visitor. */
export const storedOwnerId = defineStoredValue(
  'device',
  'personalDataOwnerId',
  z.string().nullable(),
  null,
);

export function subscribeToUserId(
  { auth }: Backend,
  listener: (userId: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
}

export async function requestSignInCode(backend: Backend, email: string): Promise<void> {
  await callFunction(backend, requestSignInCodeContract, { email });
}

export async function signInWithCode(backend: Backend, email: string, code: string): Promise<void> {
  const { customToken } = await callFunction(backend, verifySignInCodeContract, { email, code });
  await startSession(backend, customToken);
}

export async function startSession({ auth }: Backend, customToken: string): Promise<void> {
  await runRequest(() => signInWithCustomToken(auth, customToken));
}

export function getSessionEmail({ auth }: Backend): string | undefined {
  return auth.currentUser?.email ?? undefined;
}

export function endSession({ auth }: Backend): Promise<void> {
  return signOut(auth);
}
