import { computeGeohash, findNearbyMembersContract } from '@emmaus/contracts/nearby';
import { DAY_MS, MINUTE_MS } from '@emmaus/contracts/time';

import { seedLocationShare } from '../../dev/demo/seedLocationShares';
import { getRateLimitRef } from '../../functions/src/core/rateLimit';
import { findNearbyMembers } from '../../functions/src/nearby';
import { deleteExpiredShares } from '../../functions/src/nearby/locationShares';
import { admin, createMember, listDocuments } from '../support/admin';
import { createMemberClient } from '../support/client';
import { createSharingMember, LENOX_HILL, MIDTOWN } from '../support/locationShares';
import { runCallable } from '../support/runCallable';

const getExpiredTime = () => Date.now() - 7 * DAY_MS - MINUTE_MS;

async function findUserIds(request: object = { radiusKm: 25 }) {
  const { members } = await runCallable(findNearbyMembers, 'ana', request);
  return members.map(({ userId }) => userId);
}

describe('findNearbyMembers', () => {
  it('returns only an id, a rounded position and a distance', async () => {
    const ana = await createMemberClient();
    await seedLocationShare(admin, ana.id, MIDTOWN);
    await createSharingMember(LENOX_HILL, { id: 'ben' });

    expect(await ana.call(findNearbyMembersContract, { radiusKm: 5 })).toEqual({
      members: [{ userId: 'ben', lat: 40.77, lng: -73.97, distanceKm: expect.closeTo(2.79) }],
      hasMore: false,
    });
  });

  describe('for a caller who shares', () => {
    beforeEach(() => createSharingMember(MIDTOWN, { id: 'ana', hiddenUserIds: ['blocked'] }));

    it('lists members within the radius, nearest first', async () => {
      await createSharingMember({ ...MIDTOWN, lat: 40.97 }, { id: 'at-24-km' });
      await createSharingMember({ ...MIDTOWN, lat: 40.98 }, { id: 'at-26-km' });
      await createSharingMember(LENOX_HILL, { id: 'at-3-km' });

      expect(await findUserIds()).toEqual(['at-3-km', 'at-24-km']);
    });

    it.each([
      ['a blocked member', { id: 'blocked' }],
      ['a suspended member', { status: 'suspended' }],
      ['a member under 18', { ageGroup: 'teen' }],
    ] as const)('leaves out %s', async (_title, overrides) => {
      await createSharingMember(LENOX_HILL, overrides);

      expect(await findUserIds()).toEqual([]);
    });

    it('leaves out a share whose account no longer exists', async () => {
      await seedLocationShare(admin, 'deleted', LENOX_HILL);

      expect(await findUserIds()).toEqual([]);
    });

    it('leaves out a share that is older than 7 days', async () => {
      await seedLocationShare(admin, (await createMember()).id, LENOX_HILL, getExpiredTime());

      expect(await findUserIds()).toEqual([]);
    });

    it('leaves out a share whose geohash belongs to another position', async () => {
      await createSharingMember(LENOX_HILL, { id: 'ben' });
      await admin.firestore.doc('locationShares/ben').update({ geohash: computeGeohash(MIDTOWN) });

      expect(await findUserIds()).toEqual([]);
    });

    it('ignores a position in the request', async () => {
      const losAngeles = { lat: 34.05, lng: -118.24 };
      await createSharingMember(losAngeles);

      expect(await findUserIds({ radiusKm: 25, origin: losAngeles, ...losAngeles })).toEqual([]);
    });

    it('returns the first 50 of 55 members at one position', async () => {
      const userIds = Array.from({ length: 55 }, (_, index) => `member-${10 + index}`);
      await Promise.all(userIds.map((id) => createSharingMember(LENOX_HILL, { id })));

      expect(await findUserIds()).toEqual(userIds.slice(0, 50));
    });

    it.each([{ radiusKm: 20_000 }, { radiusKm: 5, memberLimit: 401 }])(
      'refuses %j',
      async (request) => {
        await expect(findUserIds(request)).rejects.toMatchObject({
          details: { code: 'invalid-input' },
        });
      },
    );

    it('refuses the 151st search of a day', async () => {
      await getRateLimitRef('nearbySearches', 'ana').set({
        timestamps: Array(149).fill(Date.now()),
      });
      await findUserIds();

      await expect(findUserIds()).rejects.toMatchObject({ details: { code: 'rate-limited' } });
    });

    it.each([
      ['deleted', () => admin.firestore.doc('locationShares/ana').delete()],
      ['expired', () => seedLocationShare(admin, 'ana', MIDTOWN, getExpiredTime())],
      [
        'hidden by a false geohash',
        () => admin.firestore.doc('locationShares/ana').update({ geohash: '000000' }),
      ],
    ])('refuses once their own share is %s', async (_title, changeShare) => {
      await changeShare();

      await expect(findUserIds()).rejects.toMatchObject({ details: { code: 'sharing-required' } });
    });
  });

  it.each([
    ['under 18', { ageGroup: 'teen' }, 'adults-only'],
    ['who is suspended', { status: 'suspended' }, 'suspended'],
  ] as const)('refuses a caller %s', async (_title, overrides, code) => {
    await createSharingMember(MIDTOWN, { id: 'ana', ...overrides });

    await expect(findUserIds()).rejects.toMatchObject({ details: { code } });
  });
});

describe('deleteExpiredShares', () => {
  it('deletes only shares that are older than 7 days', async () => {
    const now = Date.now();
    await seedLocationShare(admin, 'expired', MIDTOWN, now - 7 * DAY_MS - 1);
    await seedLocationShare(admin, 'current', MIDTOWN, now - 7 * DAY_MS);

    await deleteExpiredShares(now);

    expect(await listDocuments('locationShares')).toMatchObject([{ id: 'current' }]);
  });
});
