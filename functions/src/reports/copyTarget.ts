import { messageSchema, roomSchema } from '@emmaus/contracts/chat';
import { parseDocument } from '@emmaus/contracts/document';
import type { Report, ReportedContent, ReportTarget } from '@emmaus/contracts/reports';
import { postSchema, replySchema } from '@emmaus/contracts/wall';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { getMessagesRef, rooms } from '../chat/rooms';
import { getPrivateProfile, getProfile } from '../core/profiles';
import { getRepliesRef, posts } from '../wall/posts';

type TargetCopy = Pick<Report, 'authorId' | 'content'>;

function buildCopy(authorId: string | null, content: Partial<ReportedContent>): TargetCopy {
  return { authorId, content: { title: null, text: null, photoUrl: null, ...content } };
}

async function getDocument<Row>(schema: z.ZodType<Row>, reference: DocumentReference) {
  const snapshot = await reference.get();
  return snapshot.exists ? parseDocument(schema, snapshot) : null;
}

async function getVisiblePost(postId: string) {
  const post = await getDocument(postSchema, posts.doc(postId));
  return post?.state === 'visible' ? post : null;
}

async function copyPost(postId: string) {
  const post = await getVisiblePost(postId);
  return post && buildCopy(post.authorId, { text: post.text });
}

async function copyReply(postId: string, replyId: string) {
  if (!(await getVisiblePost(postId))) return null;
  const reply = await getDocument(replySchema, getRepliesRef(postId).doc(replyId));
  return reply && buildCopy(reply.authorId, { text: reply.text });
}

async function copyMessage(roomId: string, messageId: string, reporterId: string) {
  const room = await getDocument(roomSchema, rooms.doc(roomId));
  if (!room || (room.kind === 'direct' && !room.memberIds.includes(reporterId))) return null;
  const message = await getDocument(messageSchema, getMessagesRef(roomId).doc(messageId));
  return message && !message.isErased ? buildCopy(message.senderId, { text: message.text }) : null;
}

async function copyDiscussion(roomId: string) {
  const room = await getDocument(roomSchema, rooms.doc(roomId));
  if (room?.kind !== 'discussion') return null;
  return buildCopy(room.creatorId, { title: room.title, text: room.topic });
}

async function copyProfile(userId: string, reporterId: string) {
  const [profile, reporter] = await Promise.all([
    getProfile(userId),
    getPrivateProfile(reporterId),
  ]);
  if (profile?.status !== 'active' || reporter?.hiddenUserIds.includes(userId)) return null;
  const { displayName, bio, photoUrl } = profile;
  return buildCopy(userId, { title: displayName, text: bio, photoUrl });
}

/** Resolves to `null` unless the target exists and firestore.rules lets `reporterId` read it. */
export async function copyTarget(
  { targetType, targetId, parentId }: ReportTarget,
  reporterId: string,
): Promise<TargetCopy | null> {
  switch (targetType) {
    case 'post':
      return copyPost(targetId);
    case 'reply':
      return parentId ? copyReply(parentId, targetId) : null;
    case 'message':
      return parentId ? copyMessage(parentId, targetId, reporterId) : null;
    case 'discussion':
      return copyDiscussion(targetId);
    case 'user':
      return copyProfile(targetId, reporterId);
  }
}
