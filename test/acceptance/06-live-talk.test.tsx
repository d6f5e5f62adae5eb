import { MINUTE_MS } from '@emmaus/contracts/time';
import { screen, waitFor } from '@testing-library/react-native';

import { seedDiscussion } from '../../dev/demo/seedRoom';
import { admin, createMember, listDocuments } from '../support/admin';
import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { submitTalkForm } from '../support/scheduleTalk';

it('shows a talk that is scheduled 11 minutes ahead in its room and on the wall, and as live at its start', async () => {
  const member = await createMember({ displayName: 'Ana' });
  await seedDiscussion(admin, {
    id: 'gospel',
    title: 'Sunday homily',
    topic: 'Luke',
    memberIds: [member.id],
  });
  const app = await renderApp('/rooms/gospel', { member });
  await press('Schedule live talk');
  // The picker offers whole minutes only.
  const startsAt = (Math.ceil(Date.now() / MINUTE_MS) + 11) * MINUTE_MS;

  await submitTalkForm(app.device, { topic: 'The road to Emmaus', date: startsAt, time: startsAt });

  await waitFor(() => expect(app.getPathname()).toBe('/rooms/gospel'));
  expect(await screen.findByText(/^Hosted by Ana/)).toBeVisible();

  await press('Back');
  await press('Write', 'tab');
  await press(/ · 60 min$/);

  await waitFor(() => expect(app.getPathname()).toBe('/rooms/gospel'));
  await screen.findByText(/^Hosted by Ana/);
  expect(screen.queryByText('Live')).toBeNull();

  app.device.clock.setTime(startsAt);

  expect(await screen.findByText('Live')).toBeVisible();
  expect(await listDocuments('liveTalks')).toMatchObject([{ state: 'scheduled' }]);
});
