import { exportAccountDataContract } from '@emmaus/contracts/account';

import { exportAccountData } from '../../functions/src/account';
import { createMember } from '../support/admin';
import { createMemberClient } from '../support/client';
import { ANA_ID, arrangeMemberActivity, BLOCKER_ID } from '../support/memberActivity';
import { runCallable } from '../support/runCallable';

const callExport = (userId: string | null) => runCallable(exportAccountData, userId, null);

describe('exporting an account that has used every feature', () => {
  beforeEach(arrangeMemberActivity);

  it('holds what the member stored in each feature', async () => {
    expect(await callExport(ANA_ID)).toMatchObject({
      id: ANA_ID,
      email: 'ana@example.org',
      profile: { displayName: 'Ana Lima', ageGroup: 'adult' },
      location: { lat: 40.75, lng: -73.99 },
      posts: [{ text: 'Ana’s post' }, { text: 'Ana’s talk' }],
      replies: [{ text: 'Ana’s reply' }],
      reactions: [{ postId: 'by-joy' }],
      liveTalks: [{ topic: 'Ana’s talk' }],
      discussions: [{ title: 'Sunday homily' }],
      messages: [{ text: 'Ana’s message' }, { text: 'Ana’s message' }],
      groupMemberships: [{ groupId: 'coffee' }],
      groupProposals: [{ state: 'approved' }, { state: 'proposed' }],
      blocks: [{ blockedDisplayName: 'Sam' }],
      reports: [{ targetType: 'message', reason: 'spam' }],
      passkeys: [{ lastUsedAt: null }],
    });
  });

  it('holds no text of another member', async () => {
    expect(JSON.stringify(await callExport(ANA_ID))).not.toContain('Joy’s');
  });

  it('does not reveal who has blocked the member', async () => {
    expect(JSON.stringify(await callExport(ANA_ID))).not.toContain(BLOCKER_ID);
  });
});

describe('exportAccountData', () => {
  it('writes times as ISO 8601 text', async () => {
    const { id } = await createMember({ createdAt: Date.UTC(2026, 5, 1) });

    expect((await callExport(id)).profile).toMatchObject({ createdAt: '2026-06-01T00:00:00.000Z' });
  });

  it('serves a suspended member', async () => {
    const member = await createMemberClient({ status: 'suspended' });

    const { profile } = await member.call(exportAccountDataContract, null);

    expect(profile).toMatchObject({ status: 'suspended' });
  });

  it('refuses a visitor', async () => {
    await expect(callExport(null)).rejects.toMatchObject({ details: { code: 'sign-in-required' } });
  });

  it('refuses the eleventh export in a day', async () => {
    const { id } = await createMember();
    for (let count = 0; count < 10; count += 1) await callExport(id);

    await expect(callExport(id)).rejects.toMatchObject({ details: { code: 'rate-limited' } });
  });
});
