import { MINUTE_MS } from '@emmaus/contracts/time';
import { screen } from '@testing-library/react-native';

import { seedDiscussion } from '../../dev/demo/seedRoom';
import { admin, createMember, listDocuments } from '../support/admin';
import { renderApp } from '../support/renderApp';
import { submitTalkForm } from '../support/scheduleTalk';

it('shows a validation error for a talk 5 minutes ahead', async () => {
  const member = await createMember();
  await seedDiscussion(admin, {
    id: 'gospel',
    title: 'Luke',
    topic: 'Luke',
    memberIds: [member.id],
  });
  const { device } = await renderApp('/schedule-talk?roomId=gospel', { member });
  const startsAt = Date.now() + 5 * MINUTE_MS;

  await submitTalkForm(device, { topic: 'The road to Emmaus', date: startsAt, time: startsAt });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Choose a start at least 10 minutes from now.',
  );
  expect(await listDocuments('liveTalks')).toEqual([]);
});
