import { blockMemberContract, unblockMemberContract } from '@emmaus/contracts/blocks';

import { unblockMember } from '../../functions/src/members';
import { eraseBlockData, exportBlockData } from '../../functions/src/members/memberData';
import { admin, listDocuments, readDocument } from '../support/admin';
import { createMemberClient, createVisitorClient, type MemberClient } from '../support/client';
import { runCallable } from '../support/runCallable';

let ana: MemberClient;
let ben: MemberClient;

beforeEach(async () => {
  ana = await createMemberClient({ id: 'ana', displayName: 'Ana' });
  ben = await createMemberClient({ id: 'ben', displayName: 'Ben' });
});

async function readHiddenUserIds() {
  const profiles = await listDocuments('privateProfiles');
  return Object.fromEntries(profiles.map(({ id, hiddenUserIds }) => [id, hiddenUserIds]));
}

async function blockEachOther() {
  await ana.call(blockMemberContract, { userId: 'ben' });
  await ben.call(blockMemberContract, { userId: 'ana' });
}

describe('blockMember', () => {
  it('hides both members from each other', async () => {
    await ana.call(blockMemberContract, { userId: 'ben' });

    expect(await readHiddenUserIds()).toEqual({ ana: ['ben'], ben: ['ana'] });
  });

  it('counts a retry once against the rate limit', async () => {
    await ana.call(blockMemberContract, { userId: 'ben' });
    await ana.call(blockMemberContract, { userId: 'ben' });

    expect((await readDocument('rateLimits/interactions_ana'))?.timestamps).toHaveLength(1);
  });

  it('copies a display name only if the blocker could read it', async () => {
    await blockEachOther();

    expect(await listDocuments('blocks')).toMatchObject([
      { id: 'ana_ben', blockedDisplayName: 'Ben' },
      { id: 'ben_ana', blockedDisplayName: null },
    ]);
  });

  it.each([
    ['ana', 'cannot-target-self'],
    ['unknown', 'member-unavailable'],
    ['ben/replies/1', 'invalid-input'],
  ])('refuses the userId %s with %s', async (userId, code) => {
    await expect(ana.call(blockMemberContract, { userId })).rejects.toMatchObject({ code });
  });

  it('refuses a visitor', async () => {
    await expect(
      createVisitorClient().call(blockMemberContract, { userId: 'ben' }),
    ).rejects.toMatchObject({ code: 'sign-in-required' });
  });
});

describe('unblockMember', () => {
  it('shows both members to each other again', async () => {
    await ana.call(blockMemberContract, { userId: 'ben' });

    await ana.call(unblockMemberContract, { userId: 'ben' });

    expect(await readHiddenUserIds()).toEqual({ ana: [], ben: [] });
  });

  it('has no effect when the blocked member calls it', async () => {
    await ana.call(blockMemberContract, { userId: 'ben' });

    await ben.call(unblockMemberContract, { userId: 'ana' });

    expect(await readHiddenUserIds()).toEqual({ ana: ['ben'], ben: ['ana'] });
  });

  it('keeps a mutual block in effect after one member unblocks', async () => {
    await blockEachOther();

    await ana.call(unblockMemberContract, { userId: 'ben' });

    expect(await readHiddenUserIds()).toEqual({ ana: ['ben'], ben: ['ana'] });
  });

  it('ends a mutual block when both members unblock concurrently', async () => {
    await blockEachOther();

    await Promise.all([
      runCallable(unblockMember, 'ana', { userId: 'ben' }),
      runCallable(unblockMember, 'ben', { userId: 'ana' }),
    ]);

    expect(await readHiddenUserIds()).toEqual({ ana: [], ben: [] });
  });

  it('unblocks a member whose private profile is already deleted', async () => {
    await ana.call(blockMemberContract, { userId: 'ben' });
    await admin.firestore.doc('privateProfiles/ben').delete();

    await ana.call(unblockMemberContract, { userId: 'ben' });

    expect(await readHiddenUserIds()).toEqual({ ana: [] });
  });
});

describe('block data', () => {
  it('exports only the blocks that the member made', async () => {
    await blockEachOther();

    expect(await exportBlockData('ana')).toEqual({
      blocks: [{ blockedDisplayName: 'Ben', createdAt: expect.any(String) }],
    });
  });

  it('erases the member from blocks in both directions', async () => {
    await blockEachOther();

    await eraseBlockData('ana');

    expect(await listDocuments('blocks')).toEqual([]);
    expect((await readHiddenUserIds()).ben).toEqual([]);
  });
});
