import { DAY_MS } from '@emmaus/contracts/time';
import { screen } from '@testing-library/react-native';

import { admin, createMember, listDocuments } from '../support/admin';
import { GROUP_FIELDS, storeCuratedDocument, storeProposal } from '../support/curatedFixtures';
import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press, typeText } from '../support/interactions';
import { LENOX_HILL } from '../support/locationShares';
import { renderApp } from '../support/renderApp';

const storeGroup = (changes: object = {}) =>
  storeCuratedDocument('meetupGroups/supper', { ...GROUP_FIELDS, ...changes });

async function renderAsMember(url: string) {
  return renderApp(url, { member: await createMember({ id: 'ana' }) });
}

describe('the list of groups', () => {
  it('can be searched on a first launch offline', async () => {
    const device = createFakeDevice();
    device.network.setOnline(false);
    await renderApp('/meet', { device });

    await typeText('Search groups', 'rio de janeiro');

    await screen.findByText('1 group');
    expect(await screen.findByText('Diversidade Católica')).toBeVisible();
  });

  it('filters by country', async () => {
    await renderApp('/meet');
    await screen.findByText('Acceptance Perth');

    await press('Country');
    await press('Canada', 'radio');

    expect(await screen.findByText('2 groups')).toBeVisible();
  });

  it('filters by membership', async () => {
    await admin.firestore
      .doc('groupMemberships/quest-uk_ana')
      .set({ groupId: 'quest-uk', userId: 'ana' });
    await renderAsMember('/meet');

    await press('My groups', 'checkbox');

    await screen.findByText('1 group');
    expect(await screen.findByText('Quest')).toBeVisible();
  });
});

describe('a group', () => {
  it('shows its next meeting in its own time zone', async () => {
    await storeGroup({ nextMeetingAt: Date.parse('2090-01-02T01:00Z') });

    await renderApp('/meet/supper');

    expect(await screen.findByText('Sun, Jan 1, 7:00 PM CST')).toBeVisible();
  });

  it('asks a visitor to sign in before joining', async () => {
    await renderApp('/meet/quest-uk');

    await press('Sign in to join');

    expect(await screen.findByText('Welcome to Emmaus')).toBeVisible();
  });

  it('counts a member from joining until leaving', async () => {
    await storeGroup({ memberCount: 4 });
    await renderAsMember('/meet/supper');

    await press('Join');
    await screen.findByText('5 members on Emmaus');
    await press('Leave');

    expect(await screen.findByText('4 members on Emmaus')).toBeVisible();
  });
});

describe('proposing a group', () => {
  it('sends the details with a rounded pin, and shows the status', async () => {
    const { device } = await renderAsMember('/meet/propose');
    device.location.setPosition(LENOX_HILL);
    await typeText('Group name', 'Example choir');
    await typeText('About the group', 'We sing.');
    await typeText('City', 'Example City');
    await press('Country: Choose');
    await press('Albania', 'radio');
    await press('Pin my rough area');
    await screen.findByText(/^Pin placed/);

    await press('Send for review');

    await screen.findByText('Waiting for review');
    expect(await listDocuments('groupProposals')).toMatchObject([
      { name: 'Example choir', countryCode: 'AL', lat: 40.77, lng: -73.97, nextMeetingAt: null },
    ]);
  });

  it('requires a pin', async () => {
    await renderAsMember('/meet/propose');

    await press('Send for review');

    expect(await screen.findByText('Place the pin on the map.')).toBeVisible();
  });

  it('refuses a next meeting in the past', async () => {
    const { device } = await renderAsMember('/meet/propose');
    await press('Add the next meeting');
    await press(/^Next meeting:/);
    await device.dateTimePicker.chooseValue(Date.now() - 2 * DAY_MS);

    await press('Send for review');

    expect(await screen.findByText('Choose a time in the future.')).toBeVisible();
  });

  it('does not pin the phone’s position in a restricted country', async () => {
    const { device } = await renderAsMember('/meet/propose');
    device.location.setPosition({ lat: 31.2, lng: 29.92 });

    await press('Pin my rough area');

    await screen.findByText('For your safety, your position stays on your phone here.');
    expect(screen.queryByText(/^Pin placed/)).toBeNull();
  });
});

describe('a proposer', () => {
  async function reviewProposal(review: object) {
    await storeProposal('supper', 'ana');
    await admin.firestore.doc('groupProposals/supper').update(review);
  }

  it('reads the reason for a rejection', async () => {
    await reviewProposal({ state: 'rejected', rejectionReason: 'It is already listed.' });

    await renderAsMember('/meet/proposals');

    expect(await screen.findByText('It is already listed.')).toBeVisible();
  });

  it('opens the listing of an approved group', async () => {
    await reviewProposal({ state: 'approved' });
    await storeGroup();
    await renderAsMember('/meet/proposals');

    await press('See the listing');

    expect(await screen.findByText('A monthly meal.')).toBeVisible();
  });
});
