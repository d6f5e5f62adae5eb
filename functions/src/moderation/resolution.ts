import type { ReportTarget } from '@emmaus/contracts/reports';
import { FieldValue, type Query } from 'firebase-admin/firestore';

import { removeDiscussion, removeMessage } from '../chat/removal';
import { getProfile, users } from '../core/profiles';
import { updateMatchingDocuments } from '../core/updateMatchingDocuments';
import { removePost, removeReply } from '../wall/removal';

/** Call it after any removal, so that an interrupted action leaves its reports in the queue. */
export function closeReports(openQuery: Query, state: 'dismissed' | 'actioned'): Promise<void> {
  return updateMatchingDocuments(openQuery, () => ({
    state,
    resolvedAt: FieldValue.serverTimestamp(),
  }));
}

export async function removeBioAndPhoto(userId: string): Promise<void> {
  if (await getProfile(userId)) await users.doc(userId).update({ bio: null, photoUrl: null });
}

/** Succeeds if the target is already gone. */
export async function removeTarget(target: ReportTarget): Promise<void> {
  const { targetType, targetId, parentId } = target;
  if (targetType === 'post') await removePost(targetId);
  if (targetType === 'reply' && parentId) await removeReply(parentId, targetId);
  if (targetType === 'message' && parentId) await removeMessage(parentId, targetId);
  if (targetType === 'discussion') await removeDiscussion(targetId);
  if (targetType === 'user') await removeBioAndPhoto(targetId);
}
