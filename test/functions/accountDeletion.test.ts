import { deleteAccountContract } from '@emmaus/contracts/account';
import { DAY_MS, HOUR_MS } from '@emmaus/contracts/time';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { beginDeletion } from '../../functions/src/account/deletionRequests';
import { finishAccountDeletions } from '../../functions/src/account/scheduled';
import {
  createPost,
  deleteAccount,
  requestSignInCode,
  verifySignInCode,
} from '../../functions/src/callables';
import * as chatData from '../../functions/src/chat/memberData';
import { admin, createMember, listDocuments, readDocument, Timestamp } from '../support/admin';
import { createMemberClient } from '../support/client';
import { takeSignInCode } from '../support/inbox';
import { ANA_ID, arrangeMemberActivity, DIRECT_CHAT_ID, JOY_ID } from '../support/memberActivity';
import { runCallable } from '../support/runCallable';

jest.mock('firebase-functions/logger');

/** What docs/privacy.md lists: the id of a direct chat joins the ids of its two members. */
const DIRECT_CHAT_OCCURRENCES = [
  `roomMemberships/${DIRECT_CHAT_ID}_${JOY_ID}`,
  `roomMemberships/${DIRECT_CHAT_ID}_${JOY_ID}.roomId`,
  `rooms/${DIRECT_CHAT_ID}`,
  `rooms/${DIRECT_CHAT_ID}/messages/by-ana.roomId`,
  `rooms/${DIRECT_CHAT_ID}/messages/by-joy.roomId`,
];

/** Every document id and field under `parent` that contains `text`, subcollections included. */
async function findOccurrences(
  text: string,
  parent: Firestore | DocumentReference = admin.firestore,
): Promise<string[]> {
  const occurrences: string[] = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      if (reference.id.includes(text)) occurrences.push(reference.path);
      for (const [name, value] of Object.entries((await reference.get()).data() ?? {})) {
        if (JSON.stringify([name, value]).includes(text))
          occurrences.push(`${reference.path}.${name}`);
      }
      occurrences.push(...(await findOccurrences(text, reference)));
    }
  }
  return occurrences.sort();
}

function callDeleteAccount(userId: string, shouldEraseMessageText = false) {
  return runCallable(deleteAccount, userId, { shouldEraseMessageText });
}

function interruptDeletion(userId: string, shouldEraseMessageText = false) {
  jest.spyOn(chatData, 'eraseChatData').mockRejectedValueOnce(new Error('instance terminated'));
  return callDeleteAccount(userId, shouldEraseMessageText);
}

async function runScheduledFunction() {
  await finishAccountDeletions.run({ scheduleTime: new Date().toISOString() });
}

async function finishDeletion(userId: string) {
  const requestedAt = Timestamp.fromMillis(Date.now() - HOUR_MS);
  await admin.firestore.doc(`accountDeletions/${userId}`).update({ requestedAt });
  await runScheduledFunction();
}

async function signInByCode(email: string) {
  await runCallable(requestSignInCode, null, { email });
  const code = await takeSignInCode(email.toLowerCase());
  return runCallable(verifySignInCode, null, { email, code });
}

describe('deleting an account that has used every feature', () => {
  beforeEach(arrangeMemberActivity);

  it('leaves the id only in direct chat ids and in the deletion request', async () => {
    await callDeleteAccount(ANA_ID);

    expect(await findOccurrences(ANA_ID)).toEqual([
      `accountDeletions/${ANA_ID}`,
      ...DIRECT_CHAT_OCCURRENCES,
    ]);
  });

  it('leaves the display name nowhere', async () => {
    await callDeleteAccount(ANA_ID);

    expect(await findOccurrences('Ana Lima')).toEqual([]);
  });

  it('leaves the id nowhere once the other member of the direct chat has left too', async () => {
    await callDeleteAccount(ANA_ID);
    await finishDeletion(ANA_ID);

    await callDeleteAccount(JOY_ID);

    expect(await findOccurrences(ANA_ID)).toEqual([]);
  });

  it('corrects every count once, however often the erasure runs', async () => {
    await callDeleteAccount(ANA_ID);
    await callDeleteAccount(ANA_ID);
    await finishDeletion(ANA_ID);

    expect({
      post: await readDocument('posts/by-joy'),
      discussion: await readDocument('rooms/homily'),
      group: await readDocument('meetupGroups/coffee'),
    }).toMatchObject({
      post: { replyCount: 0, reactionCount: 0 },
      discussion: { memberCount: 1 },
      group: { memberCount: 1 },
    });
  });

  it('keeps the text of messages, without their sender', async () => {
    await callDeleteAccount(ANA_ID);

    expect(await readDocument('rooms/homily/messages/by-ana')).toMatchObject({
      senderId: null,
      text: 'Ana’s message',
    });
  });

  it('erases the text of messages on request, except for a reported copy', async () => {
    await callDeleteAccount(ANA_ID, true);

    expect(await findOccurrences('Ana’s message')).toEqual([
      expect.stringMatching(/^reports\/\w+\.content$/),
    ]);
  });

  it('finishes an interrupted deletion on schedule', async () => {
    await interruptDeletion(ANA_ID);

    await finishDeletion(ANA_ID);

    expect(await findOccurrences(ANA_ID)).toEqual(DIRECT_CHAT_OCCURRENCES);
  });

  it('keeps the choice to erase messages through an interruption', async () => {
    await interruptDeletion(ANA_ID, true);

    await finishDeletion(ANA_ID);

    expect((await readDocument('rooms/homily/messages/by-ana'))?.text).toBe('');
  });
});

describe('deleteAccount', () => {
  it('deletes the Auth user', async () => {
    const member = await createMemberClient();

    await member.call(deleteAccountContract, { shouldEraseMessageText: false });

    expect((await admin.auth.listUsers()).users).toEqual([]);
  });

  it('refuses a visitor', async () => {
    await expect(
      runCallable(deleteAccount, null, { shouldEraseMessageText: false }),
    ).rejects.toMatchObject({
      details: { code: 'sign-in-required' },
    });
  });

  it('marks the status before it erases anything', async () => {
    const { id } = await createMember();

    await interruptDeletion(id);

    expect((await readDocument(`users/${id}`))?.status).toBe('deleted');
  });

  it('refuses a post with a token from before the deletion', async () => {
    const { id } = await createMember();
    await callDeleteAccount(id);

    const post = { postId: 'late', addressee: 'all', text: 'Amen', isQuestion: false };
    await expect(runCallable(createPost, id, post)).rejects.toMatchObject({
      details: { code: 'profile-required' },
    });
  });

  it('gives the address a new id even if the deletion stopped at its first step', async () => {
    const { id, email } = await createMember();
    await beginDeletion(id, { shouldEraseMessageText: false });

    await signInByCode(email);

    expect((await admin.auth.getUserByEmail(email)).uid).not.toBe(id);
  });

  it('keeps no hash of the address of a member in good standing', async () => {
    await callDeleteAccount((await createMember()).id);

    expect(await listDocuments('suspendedEmails')).toEqual([]);
  });

  it('keeps the address hash of a suspended member for a year from the deletion', async () => {
    await callDeleteAccount((await createMember({ status: 'suspended' })).id);

    const [record] = await listDocuments('suspendedEmails');
    expect(Math.round((record?.expiresAt.toMillis() - Date.now()) / DAY_MS)).toBe(365);
  });

  it('does not bar an unverified address that a suspended member holds', async () => {
    const { id } = await createMember({ status: 'suspended' });
    await admin.auth.updateUser(id, { email: 'joy@example.org', emailVerified: false });

    await callDeleteAccount(id);

    expect(await listDocuments('suspendedEmails')).toEqual([]);
  });

  it('keeps a suspended member suspended under a tagged address', async () => {
    const { id } = await createMember({ email: 'sam@example.org', status: 'suspended' });
    await callDeleteAccount(id);

    await expect(signInByCode('Sam+2@example.org')).rejects.toMatchObject({
      details: { code: 'suspended' },
    });
  });
});

describe('finishAccountDeletions', () => {
  it('leaves a deletion alone while its call may still be running', async () => {
    const { id } = await createMember();
    await beginDeletion(id, { shouldEraseMessageText: false });

    await runScheduledFunction();

    expect(await listDocuments('accountDeletions')).toMatchObject([{ id }]);
  });

  it('erases writes that landed after the first pass, across several batches', async () => {
    const { id } = await createMember();
    await callDeleteAccount(id);
    const batch = admin.firestore.batch();
    for (let index = 0; index < 450; index += 1) {
      batch.set(admin.firestore.doc(`rooms/homily/messages/${index}`), { senderId: id });
    }
    await batch.commit();

    await finishDeletion(id);

    const messages = await listDocuments('rooms/homily/messages');
    expect(messages.map(({ senderId }) => senderId)).toEqual(Array(450).fill(null));
  });
});
