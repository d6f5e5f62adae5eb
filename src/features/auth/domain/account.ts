import type { PrivateProfile, Profile } from '@emmaus/contracts/profile';

/** The signed-in person's two profile documents. */
export type Member = Profile & PrivateProfile;

export type Account =
  /** The sign-in or the profile has not been read yet. */
  | { status: 'loading' }
  | { status: 'visitor' }
  | { status: 'needsProfile' }
  | { status: 'suspended'; member: Member }
  | { status: 'active'; member: Member };

/** In both parameters, `undefined` means not known yet, and `null` means known not to exist. */
export function resolveAccount(
  userId: string | null | undefined,
  member: Member | null | undefined,
): Account {
  if (userId === null) return { status: 'visitor' };
  if (userId === undefined || member === undefined) return { status: 'loading' };
  if (member === null) return { status: 'needsProfile' };
  // The session of a deleted account is about to end.
  if (member.status === 'deleted') return { status: 'loading' };
  return { status: member.status, member };
}
