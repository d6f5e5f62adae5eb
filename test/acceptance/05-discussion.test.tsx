import { createDiscussionContract, joinRoomContract } from '@emmaus/contracts/chat';
import { screen } from '@testing-library/react-native';

import { createMember } from '../support/admin';
import { listMessageTexts, sendText } from '../support/chatFixtures';
import { createMemberClient } from '../support/client';
import { press, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('acceptance check 5: a discussion between two members', () => {
  it('shows its creator the message of a member who joins', async () => {
    const joy = await createMemberClient({ displayName: 'Joy' });
    const app = await renderApp('/talk', { member: await createMember() });
    await press('New discussion');
    await typeText('Title', 'Sunday homily');
    await typeText('Topic', 'What stayed with you?');
    await press('Start discussion');
    await screen.findByLabelText('Message');
    const roomId = app.getPathname().replace('/rooms/', '');

    await joy.call(joinRoomContract, { roomId });
    await sendText(joy, roomId, 'Peace be with you');

    expect(await screen.findByLabelText('Joy: Peace be with you')).toBeVisible();
    expect(await screen.findByText('2 members')).toBeVisible();
  });

  it('appears in the Talk list of another member, who joins it and sends a message', async () => {
    const ana = await createMemberClient();
    await renderApp('/talk', { member: await createMember({ displayName: 'Joy' }) });
    await screen.findByText('No discussions yet');

    await ana.call(createDiscussionContract, {
      roomId: 'homily',
      title: 'Sunday homily',
      topic: 'What stayed with you?',
    });
    await press('Sunday homily');
    await press('Join discussion');
    await typeText('Message', 'Peace be with you');
    await press('Send');

    expect(await screen.findByText('Sent')).toBeVisible();
    expect(await listMessageTexts('homily')).toEqual(['Peace be with you']);
  });
});
