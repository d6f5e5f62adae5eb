import { joinGroupContract, proposeGroupContract } from '@emmaus/contracts/meetups';

import { joinGroup, leaveGroup, proposeGroup } from '../../functions/src/meetups';
import { eraseMeetupData, exportMeetupData } from '../../functions/src/meetups/memberData';
import { createMember, listDocuments, readDocument } from '../support/admin';
import { createMemberClient, createVisitorClient } from '../support/client';
import { GROUP_FIELDS, storeCuratedDocument, storeProposal } from '../support/curatedFixtures';
import { runCallable } from '../support/runCallable';

const GROUP_PATH = 'meetupGroups/supper';
const REQUEST = { groupId: 'supper' };

const callJoin = (userId: string) => runCallable(joinGroup, userId, REQUEST);
const callLeave = (userId: string) => runCallable(leaveGroup, userId, REQUEST);
const callPropose = (proposalId: string, changes: object = {}) =>
  runCallable(proposeGroup, 'ana', { proposalId, group: { ...GROUP_FIELDS, ...changes } });
const readMemberCount = async () => (await readDocument(GROUP_PATH))?.memberCount;

beforeEach(async () => {
  await createMember({ id: 'ana' });
  await storeCuratedDocument(GROUP_PATH, GROUP_FIELDS);
});

describe('joinGroup', () => {
  it('counts each of eight members who join at once', async () => {
    const members = await Promise.all(Array.from({ length: 8 }, () => createMember()));

    await Promise.all(members.map(({ id }) => callJoin(id)));

    expect(await readMemberCount()).toBe(8);
  });

  it('counts a member once who sends three requests at once', async () => {
    await Promise.allSettled([callJoin('ana'), callJoin('ana'), callJoin('ana')]);

    expect(await readMemberCount()).toBe(1);
  });

  it('leaves the member’s id out of the public group', async () => {
    const { id } = await createMember();

    await callJoin(id);

    expect(JSON.stringify(await readDocument(GROUP_PATH))).not.toContain(id);
  });

  it('refuses a visitor', async () => {
    await expect(createVisitorClient().call(joinGroupContract, REQUEST)).rejects.toMatchObject({
      code: 'sign-in-required',
    });
  });

  it('refuses a deleted group', async () => {
    await storeCuratedDocument(GROUP_PATH, { isDeleted: true });

    await expect(callJoin('ana')).rejects.toMatchObject({ details: { code: 'not-found' } });
  });
});

describe('leaveGroup', () => {
  it('subtracts a member once who sends two requests at once', async () => {
    await callJoin('ana');

    await Promise.allSettled([callLeave('ana'), callLeave('ana')]);

    expect(await readMemberCount()).toBe(0);
  });

  it('keeps the count when the caller never joined', async () => {
    await callJoin((await createMember()).id);

    await callLeave('ana');

    expect(await readMemberCount()).toBe(1);
  });

  it('writes no count into a deleted group', async () => {
    await callJoin('ana');
    await storeCuratedDocument(GROUP_PATH, { isDeleted: true });

    await callLeave('ana');

    expect(await readMemberCount()).toBeUndefined();
  });
});

describe('proposeGroup', () => {
  it('lists no group before the review', async () => {
    const member = await createMemberClient();

    await member.call(proposeGroupContract, { proposalId: 'choir', group: GROUP_FIELDS });

    expect(await listDocuments('meetupGroups')).toMatchObject([{ id: 'supper' }]);
  });

  it('ignores a state and a proposer in the request', async () => {
    await callPropose('choir', { state: 'approved', proposerId: 'ben' });

    expect(await readDocument('groupProposals/choir')).toMatchObject({
      state: 'proposed',
      proposerId: 'ana',
    });
  });

  it('counts a retry once', async () => {
    await callPropose('choir');
    await callPropose('choir');

    expect((await readDocument('rateLimits/groupProposals_ana'))?.timestamps).toHaveLength(1);
  });

  it.each([
    ['another member’s proposal', 'choir'],
    ['a listed group', 'supper'],
  ])('refuses the id of %s', async (_title, proposalId) => {
    await storeProposal('choir', 'ben');

    await expect(callPropose(proposalId)).rejects.toMatchObject({
      details: { code: 'invalid-input' },
    });
  });

  it('refuses the sixth proposal of a day', async () => {
    for (let index = 0; index < 5; index += 1) await callPropose(`proposal-${index}`);

    await expect(callPropose('sixth')).rejects.toMatchObject({ details: { code: 'rate-limited' } });
  });
});

describe('a member’s meetup data', () => {
  beforeEach(async () => {
    await createMember({ id: 'ben' });
    for (const userId of ['ana', 'ben']) {
      await callJoin(userId);
      await storeProposal(`by-${userId}`, userId);
    }
  });

  it('is exported without anyone else’s', async () => {
    expect(await exportMeetupData('ana')).toMatchObject({
      groupMemberships: [{ groupId: 'supper' }],
      groupProposals: [{ name: 'Example supper group', state: 'proposed' }],
    });
  });

  it('is erased without anyone else’s', async () => {
    await eraseMeetupData('ana');

    expect(await listDocuments('groupMemberships')).toMatchObject([{ userId: 'ben' }]);
    expect(await listDocuments('groupProposals')).toMatchObject([{ proposerId: 'ben' }]);
  });

  it('is subtracted from the count once when the erasure is repeated', async () => {
    await eraseMeetupData('ana');
    await eraseMeetupData('ana');

    expect(await readMemberCount()).toBe(1);
  });
});
