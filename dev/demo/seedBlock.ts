import { joinIds } from '@emmaus/contracts/document';

import type { MemberSeed } from './seedMember';
import type { Admin } from '../launcher/emulatorAdmin';

/** Writes what `blockMember` would have written. */
export async function seedBlock(
  { firestore, Timestamp }: Admin,
  blocker: MemberSeed,
  blocked: MemberSeed,
): Promise<void> {
  async function hideMember(viewerId: string, hiddenId: string) {
    const profile = await firestore.doc(`privateProfiles/${viewerId}`).get();
    await profile.ref.update({ hiddenUserIds: [...profile.get('hiddenUserIds'), hiddenId] });
  }

  await firestore.doc(`blocks/${joinIds(blocker.id, blocked.id)}`).set({
    blockerId: blocker.id,
    blockedId: blocked.id,
    blockedDisplayName: blocked.displayName,
    createdAt: Timestamp.now(),
  });
  await hideMember(blocker.id, blocked.id);
  await hideMember(blocked.id, blocker.id);
}
