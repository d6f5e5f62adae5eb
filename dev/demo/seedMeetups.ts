import { joinIds } from '@emmaus/contracts/document';
import type { ProposedGroup } from '@emmaus/contracts/meetups';
import { HOUR_MS } from '@emmaus/contracts/time';

import { DEMO_MEMBERS, type DemoMemberName } from './members';
import type { Admin } from '../launcher/emulatorAdmin';

const MEMBER_NAMES_BY_GROUP_ID: Record<string, DemoMemberName[]> = {
  'out-at-st-paul': ['ana', 'mateo', 'joy'],
  'dignity-new-york': ['mateo', 'max'],
  'catholic-lesbians-xavier': ['joy'],
};

export const DEMO_GROUP: ProposedGroup = {
  name: 'Demo Supper Circle',
  description: 'A made-up group for trying the review. It shares soup and a psalm once a month.',
  city: 'New York',
  countryCode: 'US',
  lat: 40.67,
  lng: -73.97,
  timeZone: 'America/New_York',
  schedule: 'First Thursday of the month, 7 pm',
  nextMeetingAt: null,
  website: 'https://example.org/supper',
};

export async function seedMeetups({ firestore, Timestamp }: Admin): Promise<void> {
  const batch = firestore.batch();
  const now = Timestamp.now();
  for (const [groupId, memberNames] of Object.entries(MEMBER_NAMES_BY_GROUP_ID)) {
    batch.update(firestore.doc(`meetupGroups/${groupId}`), {
      memberCount: memberNames.length,
      updatedAt: now,
    });
    for (const memberName of memberNames) {
      const userId = DEMO_MEMBERS[memberName].id;
      batch.set(firestore.doc(`groupMemberships/${joinIds(groupId, userId)}`), {
        groupId,
        userId,
        joinedAt: now,
      });
    }
  }
  batch.set(firestore.doc('groupProposals/demo-supper-circle'), {
    ...DEMO_GROUP,
    sourceYear: null,
    proposerId: DEMO_MEMBERS.ana.id,
    state: 'proposed',
    rejectionReason: null,
    createdAt: Timestamp.fromMillis(now.toMillis() - 3 * HOUR_MS),
  });
  await batch.commit();
}
