import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { seedDirectChat, type MessageSeed } from '../../dev/demo/seedRoom';
import { admin, createMember, listDocuments } from '../support/admin';
import {
  createMessageSeeds,
  listMessageTexts,
  seedHomily,
  sendText,
} from '../support/chatFixtures';
import { openRoom, submitText } from '../support/chatInteractions';
import { createMemberClient, type MemberClient } from '../support/client';
import { press, typeText, waitForTextRemoval } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const ana = { id: 'ana' };
const JOYS_GREETING = { senderId: 'joy', text: 'Welcome' };

let joy: MemberClient;

beforeEach(async () => {
  await createMember(ana);
  joy = await createMemberClient({ id: 'joy', displayName: 'Joy' });
});

function seedChatWithJoy(messages: MessageSeed[]) {
  return seedDirectChat(admin, {
    memberIds: [ana.id, joy.id],
    unreadMemberIds: [ana.id],
    messages,
  });
}

function hideJoy() {
  return admin.firestore.doc(`privateProfiles/${ana.id}`).update({ hiddenUserIds: [joy.id] });
}

describe('the Talk list', () => {
  it('invites a visitor to sign in', async () => {
    await renderApp('/talk');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('keeps its rows and says so when the phone goes offline', async () => {
    await seedHomily([joy]);
    const { device } = await renderApp('/talk', { member: ana });
    await screen.findByText('Sunday homily');

    device.network.setOnline(false);

    expect(await screen.findByText('You are offline')).toBeVisible();
    expect(screen.getByText('Sunday homily')).toBeVisible();
  });

  it('lists only joined discussions under Joined', async () => {
    await seedHomily([joy, ana]);
    await seedHomily([joy], { id: 'prayer', title: 'Night prayer' });
    await renderApp('/talk', { member: ana });
    await screen.findByText('Night prayer');

    await press('Joined', 'radio');

    await screen.findByRole('radio', { name: 'Joined', checked: true });
    expect(await screen.findByText('Sunday homily')).toBeVisible();
    expect(screen.queryByText('Night prayer')).toBeNull();
  });

  it('lists no direct chat that has no message', async () => {
    const mateo = await createMember({ displayName: 'Mateo' });
    await seedDirectChat(admin, { memberIds: [mateo.id, ana.id] });
    await seedChatWithJoy([JOYS_GREETING]);
    await renderApp('/talk', { member: ana });

    await screen.findByLabelText('Unread');

    expect(screen.getAllByText(/^(New message|Wrote to you) ·/)).toHaveLength(1);
  });
});

describe('unread marks', () => {
  it('marks a joined discussion when a message arrives', async () => {
    const roomId = await seedHomily([joy, ana]);
    await renderApp('/talk', { member: ana });
    await screen.findByText('2 members · No messages · Joined');

    await sendText(joy, roomId, 'Welcome');

    expect(await screen.findByLabelText('Unread')).toBeVisible();
  });

  it('marks the Talk tab for a direct message until its chat is opened', async () => {
    const roomId = await seedChatWithJoy([]);
    await renderApp('/talk', { member: ana });
    await sendText(joy, roomId, 'Hello');
    await screen.findByLabelText('Talk, unread messages');

    await press('Joy');
    await screen.findByLabelText('Joy: Hello');
    await press('Back');

    expect(await screen.findByLabelText('Talk')).toBeVisible();
  });

  it('drops every mark that a blocked member caused', async () => {
    await seedHomily([ana, joy], { messages: [JOYS_GREETING], unreadMemberIds: [ana.id] });
    await seedChatWithJoy([JOYS_GREETING]);
    await renderApp('/talk', { member: ana });
    await screen.findByText('Joy');
    await waitFor(() => expect(screen.queryAllByLabelText('Unread').length).toBe(2));

    await hideJoy();

    await waitForTextRemoval('Joy');
    expect(screen.queryAllByLabelText(/unread/i).length).toBe(0);
  });
});

describe('a new discussion', () => {
  it('explains a title that is too short, and keeps it', async () => {
    await renderApp('/new-discussion', { member: ana });

    await typeText('Title', 'Hi');
    await press('Start discussion');

    expect(await screen.findByText('Use at least 3 characters.')).toBeVisible();
    expect(screen.getByDisplayValue('Hi')).toBeVisible();
  });
});

describe('a discussion', () => {
  it('loads older messages when the member scrolls to the oldest one', async () => {
    const messages = createMessageSeeds(joy.id, 45);
    await openRoom(await seedHomily([ana, joy], { messages }), ana);
    const list = screen.UNSAFE_getByType(FlatList);
    await screen.findByLabelText('Loading more');

    fireEvent(list, 'endReached');

    await screen.findByText('What stayed with you?');
    expect(list.props.data).toHaveLength(45);
  });

  it('finds older messages behind a full page by a blocked member', async () => {
    await hideJoy();
    const messages = [{ senderId: ana.id, text: 'Amen' }, ...createMessageSeeds(joy.id, 40)];

    await openRoom(await seedHomily([ana, joy], { messages }), ana);

    expect(await screen.findByText('Amen')).toBeVisible();
    expect(screen.queryByText('Message 40')).toBeNull();
  });

  it('offers to join again after the member leaves', async () => {
    await openRoom(await seedHomily([joy, ana]), ana);

    await press('Discussion options');
    await press('Leave discussion');

    expect(await screen.findByText('Join discussion')).toBeVisible();
    expect(await listDocuments('roomMemberships')).toMatchObject([{ userId: joy.id }]);
  });

  it('offers to report a message on a long press', async () => {
    await openRoom(await seedHomily([joy, ana], { messages: [JOYS_GREETING] }), ana);

    fireEvent(await screen.findByLabelText('Joy: Welcome'), 'longPress');

    expect(await screen.findByText('Report message')).toBeOnTheScreen();
  });

  it('offers to report a message through the visible menu', async () => {
    await openRoom(await seedHomily([joy, ana], { messages: [JOYS_GREETING] }), ana);

    await press('Discussion options');
    await press('Choose a message');
    await press('Message options');

    expect(await screen.findByText('Report message')).toBeOnTheScreen();
  });

  it('becomes unavailable when it is removed', async () => {
    const roomId = await seedHomily([joy, ana]);
    await openRoom(roomId, ana);

    await admin.firestore.doc(`rooms/${roomId}`).delete();

    expect(await screen.findByText('This conversation is unavailable')).toBeVisible();
  });

  it('is unavailable under a malformed id', async () => {
    await renderApp('/rooms/a.b', { member: ana });

    expect(await screen.findByText('This conversation is unavailable')).toBeVisible();
  });
});

describe('a direct chat', () => {
  it('opens from a profile', async () => {
    const app = await renderApp('/members/joy', { member: ana });

    await press('Message');

    await screen.findByText('You can send 3 messages until they answer.');
    expect(app.getPathname()).toBe('/rooms/ana_joy');
  });

  it('hides the composer from the third message until the recipient answers', async () => {
    const roomId = await seedChatWithJoy(createMessageSeeds(ana.id, 2));
    await openRoom(roomId, ana);
    await submitText('Message 3');
    await screen.findByText('Waiting for an answer');

    await sendText(joy, roomId, 'Hello');

    expect(await screen.findByLabelText('Message')).toBeVisible();
  });

  it('deletes an own message for both sides', async () => {
    const roomId = await seedChatWithJoy([JOYS_GREETING, { senderId: ana.id, text: 'Amen' }]);
    await openRoom(roomId, ana);

    await press('You: Amen');
    await press('Delete message');
    await press('Delete');

    await waitForTextRemoval('Amen');
    expect(await listMessageTexts(roomId)).toEqual(['Welcome']);
  });

  it('becomes unavailable after a block', async () => {
    await openRoom(await seedChatWithJoy([JOYS_GREETING]), ana);

    await hideJoy();

    expect(await screen.findByText('This conversation is unavailable')).toBeVisible();
  });
});
