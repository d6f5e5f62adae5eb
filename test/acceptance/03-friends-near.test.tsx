import { screen } from '@testing-library/react-native';

import {
  deleteLocationShare,
  uploadLocationShare,
} from '@/features/nearby/data/locationShare.repository';

import { createMemberClient } from '../support/client';
import { startSharing } from '../support/friendsNear';
import { press, pullToRefresh } from '../support/interactions';
import { LENOX_HILL } from '../support/locationShares';

it('lists a member 3 km away until that member turns sharing off', async () => {
  const ben = await createMemberClient({ displayName: 'Ben' });
  await uploadLocationShare(ben, ben.id, LENOX_HILL, new AbortController().signal);
  await startSharing();

  await press('5 km', 'radio');

  await screen.findByText('1 member within 5 km');
  expect(await screen.findByRole('button', { name: /Ben/ })).toHaveTextContent(/Ben3 km$/);

  await deleteLocationShare(ben, ben.id);
  pullToRefresh();

  await screen.findByText('Nobody within 5 km yet');
  expect(screen.queryByText('Ben')).toBeNull();
});
