import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../support/fakes/fakeDevice';
import { openFriendsNear } from '../support/friendsNear';
import { press } from '../support/interactions';
import { createSharingMember, LENOX_HILL } from '../support/locationShares';

it('shows a member who denied location a banner with a settings link, and no list', async () => {
  await createSharingMember(LENOX_HILL, { displayName: 'Ben' });
  const device = createFakeDevice();
  device.location.setAccess('denied');
  await openFriendsNear(device);

  await press('Open settings');

  expect(screen.getByText('Location is turned off')).toBeVisible();
  expect(device.location.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/Ben|\d km/)).toBeNull();
});
