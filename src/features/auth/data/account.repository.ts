import {
  cancelRegistrationContract,
  createProfileContract,
  privateProfileSchema,
  profileSchema,
} from '@emmaus/contracts/profile';
import { doc } from 'firebase/firestore';
import { z } from 'zod';

import { createDocumentSource } from '@/core/data/liveSource';
import { callFunction } from '@/core/data/request';
import { defineStoredValue } from '@/core/data/storage';
import type { Backend } from '@/services/backend';

import { endSession } from './auth.repository';
import type { ProfileSetup } from '../domain/profileSetupForm';

const accountKeys = {
  profile: (userId: string) => ['account', userId, 'profile'],
  privateProfile: (userId: string) => ['account', userId, 'privateProfile'],
};

/** The last profile that the server sent, for a start without a connection. */
export const storedMember = defineStoredValue(
  'personal',
  'member',
  z
    .object({
      ...profileSchema.shape,
      ...privateProfileSchema.shape,
      createdAt: z.number(),
      consentedAt: z.number(),
    })
    .nullable(),
  null,
);

export function createOwnProfileSource({ firestore }: Backend, userId: string) {
  return createDocumentSource(
    accountKeys.profile(userId),
    doc(firestore, 'users', userId),
    profileSchema,
  );
}

export function createPrivateProfileSource({ firestore }: Backend, userId: string) {
  return createDocumentSource(
    accountKeys.privateProfile(userId),
    doc(firestore, 'privateProfiles', userId),
    privateProfileSchema,
  );
}

export async function createProfile(backend: Backend, setup: ProfileSetup): Promise<void> {
  await callFunction(backend, createProfileContract, setup);
}

export async function cancelRegistration(backend: Backend): Promise<void> {
  await callFunction(backend, cancelRegistrationContract, null);
  await endSession(backend);
}
