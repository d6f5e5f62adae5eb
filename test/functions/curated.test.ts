import {
  deleteCuratedItemContract,
  reviewGroupProposalContract,
  saveCuratedItemContract,
} from '@emmaus/contracts/curated/editing';

import { admin, listDocuments, readDocument } from '../support/admin';
import { createMemberClient, createVisitorClient, type MemberClient } from '../support/client';
import { GROUP_FIELDS, storeProposal } from '../support/curatedFixtures';

let editor: MemberClient;

beforeEach(async () => {
  editor = await createMemberClient({ role: 'editor' });
});

function saveGroup(baseRevision: number | null, changes = {}) {
  return editor.call(saveCuratedItemContract, {
    collection: 'meetupGroups',
    id: 'group',
    baseRevision,
    fields: { ...GROUP_FIELDS, ...changes },
  });
}

function deleteGroup(baseRevision: number) {
  return editor.call(deleteCuratedItemContract, {
    collection: 'meetupGroups',
    id: 'group',
    baseRevision,
  });
}

describe.each([saveCuratedItemContract, deleteCuratedItemContract, reviewGroupProposalContract])(
  '$name',
  (contract) => {
    it.each([
      ['a visitor', async () => createVisitorClient(), 'sign-in-required'],
      ['a member', () => createMemberClient(), 'editor-required'],
      [
        'a suspended editor',
        () => createMemberClient({ role: 'editor', status: 'suspended' }),
        'suspended',
      ],
    ])('refuses %s', async (_description, createClient, code) => {
      const client = await createClient();

      await expect(client.call(contract as never, {} as never)).rejects.toMatchObject({ code });
    });
  },
);

describe('saveCuratedItem', () => {
  it('stores input as people type it in its clean form', async () => {
    await saveGroup(null, {
      name: '  Supper group ',
      website: ' example.org/supper ',
      lat: '41,26',
    });

    expect(await readDocument('meetupGroups/group')).toMatchObject({
      name: 'Supper group',
      website: 'https://example.org/supper',
      lat: 41.26,
      revision: 1,
    });
  });

  it('refuses a link that is not http or https', async () => {
    await expect(saveGroup(null, { website: 'javascript:alert(1)' })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  it('refuses to save over a newer revision', async () => {
    await saveGroup(null);
    await saveGroup(1, { name: 'First change' });

    await expect(saveGroup(1, { name: 'Second change' })).rejects.toMatchObject({
      code: 'revision-conflict',
    });
  });

  it('refuses to save over a deletion', async () => {
    await saveGroup(null);
    await deleteGroup(1);

    await expect(saveGroup(1)).rejects.toMatchObject({ code: 'revision-conflict' });
  });

  it('accepts a retry without a new revision', async () => {
    await saveGroup(null);
    await saveGroup(null);

    expect(await readDocument('meetupGroups/group')).toMatchObject({ revision: 1 });
  });

  it('keeps the member count of a group', async () => {
    await saveGroup(null);
    await admin.firestore.doc('meetupGroups/group').update({ memberCount: 7 });

    await saveGroup(1, { name: 'Renamed', memberCount: 99 });

    expect(await readDocument('meetupGroups/group')).toMatchObject({
      name: 'Renamed',
      memberCount: 7,
    });
  });

  it('refuses a status under the id of another region', async () => {
    const fields = {
      initiativeId: 'marriage',
      regionCode: 'US-TX',
      status: 'achieved',
      since: null,
    } as const;

    await expect(
      editor.call(saveCuratedItemContract, {
        collection: 'initiativeStatuses',
        id: 'marriage_US-NY',
        baseRevision: null,
        fields,
      }),
    ).rejects.toMatchObject({ code: 'invalid-input' });
  });
});

describe('deleteCuratedItem', () => {
  it('leaves a tombstone with none of the content', async () => {
    await saveGroup(null);
    await deleteGroup(1);

    expect(await readDocument('meetupGroups/group')).toEqual({
      isDeleted: true,
      revision: 2,
      updatedAt: expect.anything(),
    });
  });

  it('refuses to delete a newer revision', async () => {
    await saveGroup(null);

    await expect(deleteGroup(0)).rejects.toMatchObject({ code: 'revision-conflict' });
  });

  it('deletes the memberships of a group', async () => {
    await admin.firestore
      .doc('groupMemberships/group_ana')
      .set({ groupId: 'group', userId: 'ana' });

    await deleteGroup(0);

    expect(await listDocuments('groupMemberships')).toEqual([]);
  });

  it('deletes the statuses of an initiative', async () => {
    await admin.firestore.doc('initiativeStatuses/marriage_MT').set({ initiativeId: 'marriage' });

    await editor.call(deleteCuratedItemContract, {
      collection: 'initiatives',
      id: 'marriage',
      baseRevision: 0,
    });

    expect(await readDocument('initiativeStatuses/marriage_MT')).toMatchObject({ isDeleted: true });
  });
});

describe('reviewGroupProposal', () => {
  const approval = { proposalId: 'proposal', state: 'approved', fields: GROUP_FIELDS } as const;
  const rejection = {
    proposalId: 'proposal',
    state: 'rejected',
    reason: 'It is already listed.',
  } as const;

  beforeEach(() => storeProposal('proposal', 'proposer'));

  it('publishes an approved group without its proposer', async () => {
    await editor.call(reviewGroupProposalContract, approval);

    expect(await readDocument('meetupGroups/proposal')).toEqual({
      ...GROUP_FIELDS,
      memberCount: 0,
      revision: 1,
      isDeleted: false,
      updatedAt: expect.anything(),
    });
  });

  it('keeps an edited proposal hidden', async () => {
    await editor.call(reviewGroupProposalContract, {
      ...approval,
      state: 'proposed',
      fields: { ...GROUP_FIELDS, name: 'Edited' },
    });

    expect(await readDocument('groupProposals/proposal')).toMatchObject({
      name: 'Edited',
      state: 'proposed',
    });
    expect(await listDocuments('meetupGroups')).toEqual([]);
  });

  it('stores the reason of a rejection for the proposer', async () => {
    await editor.call(reviewGroupProposalContract, rejection);

    expect(await readDocument('groupProposals/proposal')).toMatchObject({
      state: 'rejected',
      rejectionReason: 'It is already listed.',
    });
  });

  it('refuses to reverse a decision', async () => {
    await editor.call(reviewGroupProposalContract, rejection);

    await expect(editor.call(reviewGroupProposalContract, approval)).rejects.toMatchObject({
      code: 'already-reviewed',
    });
  });
});
