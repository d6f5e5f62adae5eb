import { MINUTE_MS } from '@emmaus/contracts/time';

import { createReminder, findObsoleteNotificationIds } from '../reminders';

const talk = { id: 'talk', roomId: 'gospel', startsAt: 60 * MINUTE_MS };

describe('createReminder', () => {
  it('is due 10 minutes before the talk', () => {
    expect(createReminder(talk, 0).remindAt).toBe(50 * MINUTE_MS);
  });

  it('is due at the start of a talk that is 5 minutes away', () => {
    expect(createReminder(talk, 55 * MINUTE_MS).remindAt).toBe(60 * MINUTE_MS);
  });
});

describe('findObsoleteNotificationIds', () => {
  it('selects only live-talk notifications that have no reminder', () => {
    const scheduledIds = ['liveTalk-talk', 'liveTalk-other', 'dailyPrayer'];

    expect(findObsoleteNotificationIds(scheduledIds, [createReminder(talk, 0)])).toEqual([
      'liveTalk-other',
    ]);
  });
});
