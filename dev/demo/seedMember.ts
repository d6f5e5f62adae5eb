import type { PrivateProfile, Profile } from '@emmaus/contracts/profile';
import { DAY_MS } from '@emmaus/contracts/time';

import type { Admin } from '../launcher/emulatorAdmin';

export type MemberSeed = Pick<Profile, 'id' | 'displayName'> &
  Partial<Profile & PrivateProfile> & { email: string };

/** Writes what sign-in and profile setup would have written. The default account is 30 days old. */
export async function seedMember(
  { auth, firestore, Timestamp }: Admin,
  seed: MemberSeed,
): Promise<void> {
  const createdAt = Timestamp.fromMillis(seed.createdAt ?? Date.now() - 30 * DAY_MS);
  const ageGroup = seed.ageGroup ?? 'adult';
  await auth.createUser({ uid: seed.id, email: seed.email, emailVerified: true });
  await firestore
    .batch()
    .set(firestore.doc(`users/${seed.id}`), {
      displayName: seed.displayName,
      bio: seed.bio ?? null,
      denomination: seed.denomination ?? 'undisclosed',
      photoUrl: seed.photoUrl ?? null,
      role: seed.role ?? 'member',
      status: seed.status ?? 'active',
      createdAt,
    })
    .set(firestore.doc(`privateProfiles/${seed.id}`), {
      ageGroup,
      consentedAt: createdAt,
      hiddenUserIds: seed.hiddenUserIds ?? [],
      acceptsDirectChats: seed.acceptsDirectChats ?? ageGroup === 'adult',
    })
    .commit();
}
