import { screen, waitFor } from '@testing-library/react-native';

import { admin, createMember } from '../support/admin';
import { interceptRequests } from '../support/connection';
import { createFakeDevice } from '../support/fakes/fakeDevice';
import { openFriendsNear, startSharing } from '../support/friendsNear';
import { press, waitForTextRemoval } from '../support/interactions';
import { createSharingMember, LENOX_HILL, MIDTOWN } from '../support/locationShares';
import { renderApp } from '../support/renderApp';

describe('Friends Near', () => {
  it('invites a visitor to sign in', async () => {
    await renderApp('/near');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('offers no sharing to a member under 18', async () => {
    await renderApp('/near', { member: await createMember({ ageGroup: 'teen' }) });

    await screen.findByText('Friends Near is for adults');

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('opens the profile of a listed member', async () => {
    await createSharingMember(MIDTOWN, { id: 'ben', displayName: 'Ben' });
    const app = await startSharing();

    await press(/Ben/);

    await waitFor(() => expect(app.getPathname()).toBe('/members/ben'));
  });

  it('hides a member who is blocked after the search', async () => {
    await createSharingMember(LENOX_HILL, { id: 'ben', displayName: 'Ben' });
    await startSharing();
    await screen.findByText('Ben');

    await admin.firestore.doc('privateProfiles/ana').update({ hiddenUserIds: ['ben'] });

    await waitForTextRemoval('Ben');
  });

  it('lists more than the nearest 50 on request', async () => {
    await Promise.all(Array.from({ length: 51 }, () => createSharingMember(LENOX_HILL)));
    await startSharing();
    await screen.findByText('Nearest 50 members within 25 km');

    await press('Show more members');

    expect(await screen.findByText('51 members within 25 km')).toBeVisible();
  });

  it('offers a wider radius when nobody is near', async () => {
    await createSharingMember({ lat: 41.2, lng: -73.99 });
    await startSharing();

    await press('Look within 100 km');

    expect(await screen.findByText('51 km')).toBeVisible();
  });

  it('offers the nearest group when nobody is near', async () => {
    const device = createFakeDevice();
    device.location.setPosition({ lat: 53.35, lng: -6.26 });
    const app = await startSharing(device);

    await press(/Amach le Dia/);

    await waitFor(() => expect(app.getPathname()).toBe('/meet/amach-le-dia'));
  });

  it('offers a retry when no position arrives in time', async () => {
    const { device } = await openFriendsNear();
    device.location.setPosition(null);
    await press('Start sharing');
    await screen.findByText('We couldn’t find your area');

    device.location.setPosition(MIDTOWN);
    await press('Try again');

    expect(await screen.findByText('Nobody within 25 km yet')).toBeVisible();
  });

  it('offers a retry when the search fails', async () => {
    await startSharing();
    interceptRequests((url, sendRequest) =>
      url.endsWith('/findNearbyMembers')
        ? Promise.reject(new TypeError('connection reset'))
        : sendRequest(),
    );
    await press('100 km', 'radio');
    await screen.findByText('We couldn’t reach the server. Please try again.');

    interceptRequests(null);
    await press('Try again');

    expect(await screen.findByText('Nobody within 100 km yet')).toBeVisible();
  });

  it('says so when the phone goes offline', async () => {
    const { device } = await startSharing();

    device.network.setOnline(false);

    expect(await screen.findByText('You are offline')).toBeVisible();
  });
});
