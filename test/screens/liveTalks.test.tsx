import { HOUR_MS, MINUTE_MS } from '@emmaus/contracts/time';
import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { seedLiveTalk } from '../../dev/demo/seedPost';
import { seedDiscussion } from '../../dev/demo/seedRoom';
import { admin, createMember } from '../support/admin';
import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press, waitForTextRemoval } from '../support/interactions';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { submitTalkForm } from '../support/scheduleTalk';
import { waitUntil } from '../support/waitUntil';

const TOMORROW_EVENING = new Date().setHours(24 + 19, 30, 0, 0);
const TALK = {
  id: 'talk',
  roomId: 'gospel',
  hostId: 'joy',
  topic: 'The road to Emmaus',
  startsAt: TOMORROW_EVENING,
};
const ANA = { id: 'ana' };

beforeEach(() =>
  Promise.all([
    createMember(ANA),
    createMember({ id: 'joy', displayName: 'Joy' }),
    seedDiscussion(admin, {
      id: 'gospel',
      title: 'Sunday homily',
      topic: 'Luke',
      memberIds: ['ana', 'joy'],
    }),
    seedLiveTalk(admin, TALK),
  ]),
);

function waitForNotificationCount({ device }: RenderedApp, expectedCount: number) {
  return waitFor(() => expect(device.notifications.listScheduled()).toHaveLength(expectedCount));
}

async function setReminder(openExactAlarmSettings: (() => Promise<void>) | null = null) {
  const device = createFakeDevice();
  device.notifications.openExactAlarmSettings = openExactAlarmSettings;
  const app = await renderApp('/', { member: ANA, device });
  await press('Remind me');
  await waitForNotificationCount(app, 1);
  return app;
}

describe('the room banner', () => {
  it('opens the announcement', async () => {
    const app = await renderApp('/rooms/gospel', { member: ANA });

    await press(/Hosted by Joy/);

    await waitFor(() => expect(app.getPathname()).toBe('/posts/talk'));
  });

  it('disappears when the talk ends', async () => {
    const { device } = await renderApp('/rooms/gospel', { member: ANA });
    await screen.findByText(TALK.topic);

    device.clock.setTime(TALK.startsAt + HOUR_MS);

    await waitForTextRemoval(TALK.topic);
  });

  it('disappears when the host is blocked', async () => {
    await renderApp('/rooms/gospel', { member: ANA });
    await screen.findByText(TALK.topic);

    await admin.firestore.doc('privateProfiles/ana').update({ hiddenUserIds: ['joy'] });

    await waitForTextRemoval(TALK.topic);
  });
});

describe('the announcement', () => {
  it('lets the host cancel the talk', async () => {
    await renderApp('/posts/talk', { member: { id: 'joy' } });

    await press('Cancel live talk');
    await press('Cancel the talk');

    expect(await screen.findByText('Canceled')).toBeVisible();
  });
});

describe('a reminder', () => {
  it('is due 10 minutes early, and gives the start time but not the topic', async () => {
    const { device } = await setReminder();

    expect(device.notifications.listScheduled()).toEqual([
      {
        id: 'liveTalk-talk',
        title: 'Reminder',
        body: 'Your event starts at 7:30 PM.',
        path: '/rooms/gospel',
        trigger: { type: 'date', time: TALK.startsAt - 10 * MINUTE_MS },
      },
    ]);
  });

  it.each<[string, (app: RenderedApp) => Promise<unknown>]>([
    ['the member removes it', () => press('Remove reminder')],
    [
      'the talk is cancelled',
      () => admin.firestore.doc('liveTalks/talk').update({ state: 'cancelled' }),
    ],
    ['the talk is deleted', () => admin.firestore.doc('liveTalks/talk').delete()],
    [
      'the host is blocked',
      () => admin.firestore.doc('privateProfiles/ana').update({ hiddenUserIds: ['joy'] }),
    ],
    ['the session ends', ({ backend }) => signOut(backend.auth)],
  ])('is withdrawn when %s', async (_description, causeWithdrawal) => {
    const app = await setReminder();

    await causeWithdrawal(app);

    await waitForNotificationCount(app, 0);
  });

  it('is withdrawn at the next start on a screen that shows no talk', async () => {
    const app = await setReminder();
    app.device.network.setOnline(false);
    await admin.firestore.doc('liveTalks/talk').update({ state: 'cancelled' });

    await app.restart('/profile');
    app.device.network.setOnline(true);

    await waitForNotificationCount(app, 0);
  });

  it('is cancelled and restored by the switch in Profile', async () => {
    const app = await setReminder();
    await press('Profile', 'tab');

    await press(/Live talks/, 'switch');
    await waitForNotificationCount(app, 0);

    await press(/Live talks/, 'switch');
    await waitForNotificationCount(app, 1);
  });

  it('links to the exact-alarm setting on a system that has one', async () => {
    const openExactAlarmSettings = jest.fn(async () => {});
    await setReminder(openExactAlarmSettings);

    await press('Open settings');

    expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });

  it('links to the system settings when the permission is denied', async () => {
    const { device } = await renderApp('/', { member: ANA });
    device.notifications.setPermissionGranted(false);

    await press('Remind me');
    await press('Open settings');

    expect(device.notifications.openSettings).toHaveBeenCalledTimes(1);
    expect(device.notifications.listScheduled()).toEqual([]);
  });

  it('opens the room when its tap starts the app', async () => {
    const device = createFakeDevice();
    device.notifications.tapNotification({ path: '/rooms/gospel' });

    await renderApp('/', { member: ANA, device });

    expect(await screen.findByText(/^Hosted by Joy/)).toBeVisible();
  });
});

describe('a start after the change to daylight saving time', () => {
  const MARCH_10_AT_19_IN_NEW_YORK = Date.parse('2027-03-10T19:00-05:00');
  const START_TIME = Date.parse('2027-03-14T23:00Z');
  const defaultTimeZone = process.env.TZ;

  afterEach(() => {
    nodeHost!.environment.TZ = defaultTimeZone;
  });

  // The server's clock cannot be set to March 2027, so the request is inspected.
  it('is sent as 23:00 UTC for 19:00 on 14 March 2027 in New York', async () => {
    const device = createFakeDevice();
    device.clock.setTime(MARCH_10_AT_19_IN_NEW_YORK);
    await renderApp('/schedule-talk?roomId=gospel', { member: ANA, device });
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await submitTalkForm(device, {
      topic: 'Lent',
      date: Date.parse('2027-03-14T00:00-05:00'),
      time: MARCH_10_AT_19_IN_NEW_YORK,
    });

    const [, request] = await waitUntil(() =>
      fetchSpy.mock.calls.find(([url]) => String(url).endsWith('/scheduleLiveTalk')),
    );
    expect(JSON.parse(String(request?.body)).data.startsAt).toBe(START_TIME);
  });

  it('is shown as 4:00 PM in Los Angeles', async () => {
    nodeHost!.environment.TZ = 'America/Los_Angeles';
    await seedLiveTalk(admin, { ...TALK, startsAt: START_TIME });

    await renderApp('/posts/talk', { member: ANA });

    expect(await screen.findByText(/^4:00 PM/)).toBeVisible();
  });
});
