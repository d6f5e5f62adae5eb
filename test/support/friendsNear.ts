import { screen } from '@testing-library/react-native';

import { createMember } from './admin';
import type { FakeDevice } from './fakes/fakeDevice';
import { press } from './interactions';
import { renderApp } from './renderApp';

/** Opens Friends Near as a new member whose id is `ana`. */
export async function openFriendsNear(device?: FakeDevice) {
  return renderApp('/near', { member: await createMember({ id: 'ana' }), device });
}

/** Also turns sharing on, and waits for the first search. */
export async function startSharing(device?: FakeDevice) {
  const app = await openFriendsNear(device);
  await press('Start sharing');
  await screen.findByText(/within 25 km/);
  return app;
}
