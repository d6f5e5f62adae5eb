import { createShareFields } from '@emmaus/contracts/nearby';
import { HOUR_MS } from '@emmaus/contracts/time';

import { admin, createMember, Timestamp } from './admin';
import { runCallable } from './runCallable';
import { createSoftwareAuthenticator } from './softwareAuthenticator';
import * as callables from '../../functions/src/callables';

// Long enough not to occur by chance inside another value.
export const ANA_ID = 'member-ana';
export const JOY_ID = 'member-joy';
export const BLOCKER_ID = 'member-blocker';
export const DIRECT_CHAT_ID = `${ANA_ID}_${JOY_ID}`;

const GROUP = {
  name: 'Sunday coffee',
  description: 'After the late Mass.',
  city: 'New York',
  countryCode: 'US',
  lat: 40.75,
  lng: -73.99,
  timeZone: 'America/New_York',
  schedule: null,
  nextMeetingAt: null,
  website: null,
  sourceYear: null,
};

export async function registerPasskey(userId: string) {
  const authenticator = createSoftwareAuthenticator();
  const options = await runCallable(callables.startPasskeyRegistration, userId, null);
  await runCallable(
    callables.finishPasskeyRegistration,
    userId,
    authenticator.createCredential(options),
  );
  return authenticator;
}

async function arrangeChats(): Promise<void> {
  await runCallable(callables.createDiscussion, ANA_ID, {
    roomId: 'homily',
    title: 'Sunday homily',
    topic: 'The readings',
  });
  await runCallable(callables.joinRoom, JOY_ID, { roomId: 'homily' });
  await runCallable(callables.getOrCreateDirectChat, ANA_ID, { userId: JOY_ID });
  for (const roomId of ['homily', DIRECT_CHAT_ID]) {
    await runCallable(callables.sendMessage, JOY_ID, {
      roomId,
      messageId: 'by-joy',
      text: 'Joy’s message',
    });
    await runCallable(callables.sendMessage, ANA_ID, {
      roomId,
      messageId: 'by-ana',
      text: 'Ana’s message',
    });
  }
  await runCallable(callables.scheduleLiveTalk, ANA_ID, {
    liveTalkId: 'talk',
    roomId: 'homily',
    topic: 'Ana’s talk',
    startsAt: Date.now() + HOUR_MS,
    durationMin: 30,
  });
}

async function arrangeWall(): Promise<void> {
  const post = { addressee: 'god', isQuestion: false };
  await runCallable(callables.createPost, ANA_ID, {
    ...post,
    postId: 'by-ana',
    text: 'Ana’s post',
  });
  await runCallable(callables.createPost, JOY_ID, {
    ...post,
    postId: 'by-joy',
    text: 'Joy’s post',
  });
  await runCallable(callables.createReply, JOY_ID, {
    postId: 'by-ana',
    replyId: 'by-joy',
    text: 'Joy’s reply',
  });
  await runCallable(callables.createReply, ANA_ID, {
    postId: 'by-joy',
    replyId: 'by-ana',
    text: 'Ana’s reply',
  });
  await runCallable(callables.setPostReaction, JOY_ID, { postId: 'by-ana', isPraying: true });
  await runCallable(callables.setPostReaction, ANA_ID, { postId: 'by-joy', isPraying: true });
}

async function arrangeMeetups(): Promise<void> {
  const editor = await createMember({ role: 'editor' });
  await runCallable(callables.proposeGroup, ANA_ID, { proposalId: 'pending', group: GROUP });
  await runCallable(callables.proposeGroup, ANA_ID, { proposalId: 'coffee', group: GROUP });
  await runCallable(callables.reviewGroupProposal, editor.id, {
    proposalId: 'coffee',
    state: 'approved',
    fields: GROUP,
  });
  await runCallable(callables.joinGroup, ANA_ID, { groupId: 'coffee' });
  await runCallable(callables.joinGroup, JOY_ID, { groupId: 'coffee' });
}

async function arrangeReportsAndBlocks(): Promise<void> {
  const reports = [
    { reporterId: JOY_ID, targetType: 'user', targetId: ANA_ID, parentId: null },
    { reporterId: JOY_ID, targetType: 'post', targetId: 'by-ana', parentId: null },
    { reporterId: JOY_ID, targetType: 'message', targetId: 'by-ana', parentId: DIRECT_CHAT_ID },
    { reporterId: ANA_ID, targetType: 'message', targetId: 'by-joy', parentId: DIRECT_CHAT_ID },
  ];
  for (const { reporterId, ...target } of reports) {
    await runCallable(callables.createReport, reporterId, { target, reason: 'spam' });
  }

  const blockedMember = await createMember({ displayName: 'Sam' });
  await createMember({ id: BLOCKER_ID });
  await runCallable(callables.blockMember, ANA_ID, { userId: blockedMember.id });
  await runCallable(callables.blockMember, BLOCKER_ID, { userId: ANA_ID });
}

/** Has Ana use every feature that stores something, through the callables, with Joy's help. */
export async function arrangeMemberActivity(): Promise<void> {
  await createMember({ id: ANA_ID, email: 'ana@example.org', displayName: 'Ana Lima' });
  await createMember({ id: JOY_ID, displayName: 'Joy' });
  await arrangeChats();
  await arrangeWall();
  await arrangeMeetups();
  await arrangeReportsAndBlocks();

  await registerPasskey(ANA_ID);
  await runCallable(callables.startPasskeyRegistration, ANA_ID, null);

  await admin.firestore
    .doc(`locationShares/${ANA_ID}`)
    .set({ ...createShareFields(ANA_ID, GROUP), updatedAt: Timestamp.now() });
  await runCallable(callables.findNearbyMembers, ANA_ID, { radiusKm: 5 });
}
