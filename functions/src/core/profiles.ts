import { parseDocument } from '@emmaus/contracts/document';
import {
  privateProfileSchema,
  profileSchema,
  type PrivateProfile,
  type Profile,
} from '@emmaus/contracts/profile';

import { firestore } from './admin';

export const users = firestore.collection('users');
export const privateProfiles = firestore.collection('privateProfiles');

export async function getProfile(userId: string): Promise<Profile | null> {
  const snapshot = await users.doc(userId).get();
  return snapshot.exists ? parseDocument(profileSchema, snapshot) : null;
}

export async function getPrivateProfile(userId: string): Promise<PrivateProfile | null> {
  const snapshot = await privateProfiles.doc(userId).get();
  return snapshot.exists ? parseDocument(privateProfileSchema, snapshot) : null;
}
