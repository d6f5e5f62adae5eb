import type { Profile } from '@emmaus/contracts/profile';
import type { CallableRequest } from 'firebase-functions/https';

import { getProfile } from './profiles';
import { RefusalError } from './RefusalError';

export function allowAnyone(request: CallableRequest<unknown>): { ipAddress: string } {
  // A client can prepend entries to this header; Google's front end appends the last one.
  const forwardedFor = request.rawRequest.get('x-forwarded-for') ?? '';
  return { ipAddress: forwardedFor.split(',').at(-1)?.trim() ?? '' };
}

/** Admits a caller with any profile status, or none. */
export function requireSignIn(request: CallableRequest<unknown>): { id: string } {
  if (request.auth?.token.firebase.sign_in_provider !== 'custom') {
    throw new RefusalError('sign-in-required', 'request.auth must come from a custom token');
  }
  return { id: request.auth.uid };
}

/** Reads the status on every call, because an ID token outlives a suspension by up to an hour. */
export async function requireMember(request: CallableRequest<unknown>): Promise<Profile> {
  const profile = await getProfile(requireSignIn(request).id);
  if (profile?.status === 'suspended') {
    throw new RefusalError('suspended', 'status must be active; received suspended');
  }
  if (profile?.status !== 'active') {
    throw new RefusalError('profile-required', 'caller has no active profile');
  }
  return profile;
}

export async function requireEditor(request: CallableRequest<unknown>): Promise<Profile> {
  const profile = await requireMember(request);
  if (profile.role !== 'editor') {
    throw new RefusalError('editor-required', `role must be editor; received ${profile.role}`);
  }
  return profile;
}
